import { hash } from 'node:crypto';
import { type Forward, type ParsedInput, Problem, type routes } from '@pindocket/contract';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { deliver } from './deliver';
import { refTo } from './wording';

/** A forward grants nothing: it holds the item's ID and the sender's own words. */
export async function forwardItem(
  work: Work,
  itemId: string,
  { id, toUserId, message }: ParsedInput<typeof routes.forwardItem>['body'],
): Promise<Forward> {
  const { stores, actor } = work;
  const { item } = await openItem(work, itemId);
  if (!actor.installation.activeUser(toUserId)) {
    throw Problem.inFields('invalid_values', { toUserId: 'No such user' });
  }
  const messageId = hash('sha256', `${actor.userId} ${id}`, 'base64url');
  const title = `${item.id} forwarded`;
  await deliver(work, [
    {
      id: messageId,
      userId: toUserId,
      wording: { kind: 'forward', title, body: message, itemRef: refTo(item) },
    },
  ]);

  const first = await stores.messages.find(messageId);
  if (
    first?.userId !== toUserId ||
    first.content.body !== message ||
    first.content.itemRef?.itemId !== item.id
  ) {
    throw new Problem('key_reused');
  }
  const sentAt = first.content.receivedAt;
  return { id, itemId: item.id, fromUserId: actor.userId, toUserId, message, sentAt };
}
