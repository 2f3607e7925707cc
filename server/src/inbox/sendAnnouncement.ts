import { type ParsedInput, Problem, type routes } from '@pindocket/contract';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { membersOf } from './audience';
import { type Wording, deliver } from './deliver';
import { refTo } from './wording';

/** Sends an administrator's message, and gives the number of people who got it. */
export async function sendAnnouncement(
  work: Work,
  { to, title, body, itemId }: ParsedInput<typeof routes.sendAnnouncement>['body'],
): Promise<number> {
  const { installation } = work.actor;
  const named = 'userId' in to ? [to.userId] : membersOf(installation, to.roleId);
  const userIds = named.filter((id) => installation.activeUser(id));
  if (userIds.length === 0) {
    throw Problem.inFields('invalid_values', {
      to: 'userId' in to ? 'No such user' : 'Nobody has this role',
    });
  }
  const itemRef = itemId ? refTo((await openItem(work, itemId)).item) : undefined;
  const wording: Wording = { kind: 'announcement', title, body, itemRef };
  await deliver(
    work,
    userIds.map((userId) => ({ userId, wording })),
  );
  return userIds.length;
}
