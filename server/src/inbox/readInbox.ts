import {
  type InboxMessage,
  PROBLEMS,
  type ParsedInput,
  type RouteAnswer,
  type routes,
} from '@pindocket/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/cursor';
import { findReadable } from '../items/findReadable';
import type { Work } from '../rights/actor';
import type { StoredMessage } from './messages.store';

/** Cuts messages to what their reader may see today. Every message that leaves the server passes here. */
export async function presentMessages(
  work: Work,
  messages: readonly StoredMessage[],
): Promise<InboxMessage[]> {
  const itemIds = messages.flatMap(({ content }) => content.itemRef?.itemId ?? []);
  const readable = await findReadable(work, itemIds);
  return messages.map(({ id, read, content: { fromUserId, ...content } }) => {
    const { kind, itemRef, receivedAt } = content;
    const item = itemRef && readable.get(itemRef.itemId);
    // These two hold what someone wrote to the reader. The others repeat what the item says.
    const isPersonal = kind === 'forward' || kind === 'announcement';
    if (itemRef && !item && !isPersonal) {
      const body = PROBLEMS.item_unavailable[1];
      return { id, read, kind, itemRef, receivedAt, title: itemRef.itemId, body };
    }
    const fromName = fromUserId && work.actor.installation.nameOf(fromUserId);
    return { id, read, ...content, fromName, itemTitle: item?.title };
  });
}

export async function listInbox(
  work: Work,
  { cursor, limit }: ParsedInput<typeof routes.listInbox>['query'],
): Promise<RouteAnswer<typeof routes.listInbox>> {
  const { stores, actor } = work;
  const fetched = await stores.messages.list(actor.userId, limit + 1, readCursor(z.int(), cursor));
  const { rows, nextCursor } = toPage(fetched, limit, ({ sequence }) => sequence);
  return {
    messages: await presentMessages(work, rows),
    nextCursor,
    unread: await stores.messages.countUnread(actor.userId),
  };
}

/** "All read" names the newest message that the user saw, so one that arrives meanwhile stays unread. */
export async function markRead(
  { stores, actor }: Work,
  { ids, throughId }: ParsedInput<typeof routes.markRead>['body'],
): Promise<RouteAnswer<typeof routes.markRead>> {
  const last = throughId ? await stores.messages.find(throughId) : undefined;
  const throughSequence = last?.userId === actor.userId ? last.sequence : 0;
  await stores.messages.markRead(actor.userId, ids, throughSequence);
  return { unread: await stores.messages.countUnread(actor.userId) };
}
