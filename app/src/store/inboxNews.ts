import type { InboxMessage } from '@pindocket/contract';
import { getAdapters } from '@/device/adapters';
import { refreshHeld, refreshItem } from '@/offline/items';
import { unreadCountOf } from '@/utils/inboxState';
import { currentInbox, keepPushed, syncInbox } from './inbox.store';
import { restoreSession, useSessionStore } from './session.store';

// After a day in a basement, the badge tells of the rest.
const MOST_NOTIFICATIONS_AT_ONCE = 5;

/** What follows from messages that are new to this phone, given newest first. */
async function actOn(news: readonly InboxMessage[]): Promise<void> {
  const { notifier } = getAdapters();
  const shown = news.slice(0, MOST_NOTIFICATIONS_AT_ONCE).reverse();
  const itemIds = new Set(news.flatMap(({ itemRef }) => itemRef?.itemId ?? []));
  const hasNewWork = news.some(({ kind }) => kind === 'assignment');
  await Promise.allSettled([
    ...shown.map((message) => notifier.show(message)),
    ...[...itemIds].map((itemId) => refreshItem(itemId)),
    ...(hasNewWork ? [refreshHeld()] : []),
  ]);
}

/** Resolves once the inbox is up to date. Held work follows behind. */
export async function checkInbox(count?: number): Promise<void> {
  void actOn(await syncInbox(count));
}

export async function checkInboxInBackground(): Promise<void> {
  await restoreSession();
  if (!useSessionStore.getState().registration) return;
  const news = await syncInbox();
  // No listener is mounted to keep the number on the icon.
  await Promise.all([getAdapters().notifier.setUnread(unreadCountOf(currentInbox())), actOn(news)]);
}

const arriving: InboxMessage[] = [];

/** Messages that the channel hands over in one go are taken in together. */
export function receivePush(message: InboxMessage): void {
  if (arriving.push(message) > 1) return;
  Promise.resolve()
    .then(() => keepPushed(arriving.splice(0)))
    // What could not be stored is still on the server, for the next check.
    .then(actOn, () => undefined);
}
