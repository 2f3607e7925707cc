import { type Comment, type ParsedInput, Problem, type routes } from '@pindocket/contract';
import { announceComment } from '../inbox/itemNews';
import { openForContribution, recordContribution, timesOf } from '../parts/contributions';
import type { Work } from '../rights/actor';

type Posting = ParsedInput<typeof routes.postComment>['body'];

export async function postComment(
  work: Work,
  itemId: string,
  { id, text, ageMs }: Posting,
): Promise<Comment> {
  const { stores, actor } = work;
  const opened = await openForContribution(work, itemId, 'update');
  const first = (await stores.parts.find('comments', itemId, id))?.record;
  if (first) {
    if (first.authorId !== actor.userId || first.text !== text) throw new Problem('key_reused');
    return first;
  }

  const { receivedAt, capturedAt } = timesOf(ageMs);
  const comment: Comment = {
    id,
    itemId,
    authorId: actor.userId,
    authorName: actor.installation.nameOf(actor.userId),
    text,
    createdAt: receivedAt,
    capturedAt,
    late: !!opened.item.closedAt,
    pending: false,
  };
  await stores.parts.put('comments', [{ record: comment, internal: {} }]);
  await recordContribution(work, opened, { kind: 'comment' });
  await announceComment(work, opened, text);
  return comment;
}
