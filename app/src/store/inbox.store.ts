import { DEFAULT_PAGE_SIZE, type InboxMessage, LIMITS } from '@pindocket/contract';
import { fetchInbox, sendReadMarks } from '@/api/inbox.api';
import { needNetwork } from '@/offline/queryClient';
import { createRecordStore } from '@/offline/recordStore';
import { createTurns } from '@/offline/storage/inTurn';
import {
  EMPTY_INBOX,
  type InboxState,
  type Listing,
  inboxStateSchema,
  newsAmong,
  withAllRead,
  withListing,
  withOneRead,
  withPushed,
} from '@/utils/inboxState';
import { currentWorkspace } from './workspace.store';

const RECORD = 'messages';

const store = createRecordStore('inbox', inboxStateSchema);
const changeInTurn = createTurns();
const arriveInTurn = createTurns();
// Older messages that the user has asked for stay in view until the app restarts.
const shownCounts = new WeakMap<AbortSignal, number>();

export const currentInbox = ({ records } = store.useStore.getState()): InboxState =>
  records[RECORD] ?? EMPTY_INBOX;

export const useInboxStore = <Part>(select: (inbox: InboxState) => Part): Part =>
  store.useStore((state) => select(currentInbox(state)));

/** False until storage or the server has said what the inbox holds. */
export const useIsInboxKnown = (): boolean => useInboxStore((inbox) => inbox !== EMPTY_INBOX);

/** `closed` is that of the user who asked, so that an answer never lands in the next user's inbox. */
const change = (closed: AbortSignal, edit: (inbox: InboxState) => InboxState) =>
  changeInTurn(async () => {
    await store.whenLoaded();
    if (!closed.aborted) await store.put(RECORD, edit(currentInbox()));
  });

async function sendMarks(closed: AbortSignal) {
  const { readIds, readThroughId: throughId } = currentInbox();
  const ids = readIds.slice(0, LIMITS.pageSize);
  if (ids.length === 0 && !throughId) return;
  needNetwork();
  await sendReadMarks({ ids, throughId }, closed);
  await change(closed, (inbox) => ({
    ...inbox,
    readIds: inbox.readIds.filter((id) => !ids.includes(id)),
    readThroughId: inbox.readThroughId === throughId ? undefined : inbox.readThroughId,
  }));
}

async function fetchNewest(count: number, closed: AbortSignal): Promise<Listing> {
  const limit = Math.min(count, LIMITS.pageSize);
  let listing = await fetchInbox({ limit }, closed);
  while (listing.nextCursor && listing.messages.length < count) {
    const page = await fetchInbox({ limit, cursor: listing.nextCursor }, closed);
    listing = { ...page, messages: [...listing.messages, ...page.messages] };
  }
  return listing;
}

/** Reads the newest messages again, and gives those that are news. On a new phone, none is. */
export function syncInbox(count?: number): Promise<InboxMessage[]> {
  const { closed } = currentWorkspace();
  if (count) shownCounts.set(closed, count);
  return arriveInTurn(async () => {
    await store.whenLoaded();
    needNetwork();
    await sendMarks(closed);
    const listing = await fetchNewest(shownCounts.get(closed) ?? DEFAULT_PAGE_SIZE, closed);
    const before = currentInbox();
    await change(closed, (inbox) => withListing(inbox, listing));
    if (before === EMPTY_INBOX) return [];
    return newsAmong(before, listing.messages.slice(0, DEFAULT_PAGE_SIZE));
  });
}

/** Keeps what the push channel brought, and gives the part that is news. */
export function keepPushed(messages: readonly InboxMessage[]): Promise<InboxMessage[]> {
  const { closed } = currentWorkspace();
  return arriveInTurn(async () => {
    await store.whenLoaded();
    const news = closed.aborted ? [] : newsAmong(currentInbox(), messages);
    if (news.length > 0) await change(closed, (inbox) => withPushed(inbox, news));
    return news;
  });
}

async function mark(edit: (inbox: InboxState) => InboxState) {
  const { closed } = currentWorkspace();
  await change(closed, edit);
  // Marks that cannot go now go with the next sync.
  await sendMarks(closed).catch(() => undefined);
}

export const markRead = (messageId: string) => mark((inbox) => withOneRead(inbox, messageId));
export const markAllRead = () => mark(withAllRead);
