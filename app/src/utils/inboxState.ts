import { type InboxMessage, LIMITS, inboxMessageSchema, z } from '@pindocket/contract';

export const inboxStateSchema = z.object({
  /** The server's newest messages, as last read from it. */
  listed: z.array(inboxMessageSchema),
  /** What the push channel brought, and no list has shown yet. */
  pushed: z.array(inboxMessageSchema),
  hasOlder: z.boolean(),
  olderUnread: z.int(),
  /** What was read here, and the server has yet to hear of. */
  readIds: z.array(z.string()),
  readThroughId: z.string().optional(),
});
export type InboxState = z.infer<typeof inboxStateSchema>;

export const EMPTY_INBOX: InboxState = {
  listed: [],
  pushed: [],
  hasOlder: false,
  olderUnread: 0,
  readIds: [],
};

export interface Listing {
  messages: InboxMessage[];
  unread: number;
  nextCursor: string | null;
}

const unreadIn = (messages: readonly InboxMessage[]) => messages.filter(({ read }) => !read);

function without(messages: readonly InboxMessage[], others: readonly InboxMessage[]) {
  const seen = new Set(others.map(({ id }) => id));
  return messages.filter(({ id }) => !seen.has(id) && seen.add(id));
}

export const messagesOf = ({ pushed, listed }: InboxState): InboxMessage[] =>
  [...pushed, ...listed].sort((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt));

export const unreadCountOf = ({ pushed, listed, olderUnread }: InboxState): number =>
  unreadIn([...pushed, ...listed]).length + olderUnread;

/** Those of the messages that are unread and that this phone has not had before. */
export const newsAmong = (inbox: InboxState, messages: readonly InboxMessage[]): InboxMessage[] =>
  without(unreadIn(messages), messagesOf(inbox));

export const withPushed = (inbox: InboxState, news: readonly InboxMessage[]): InboxState => ({
  ...inbox,
  pushed: [...news, ...inbox.pushed].slice(0, LIMITS.pageSize),
});

function marked(inbox: InboxState, isRead: (id: string) => boolean): InboxState {
  const mark = (message: InboxMessage) =>
    !message.read && isRead(message.id) ? { ...message, read: true } : message;
  return { ...inbox, listed: inbox.listed.map(mark), pushed: inbox.pushed.map(mark) };
}

/** The server's words replace the phone's, since rights may have changed. What was read here stays read. */
export function withListing(
  inbox: InboxState,
  { messages, unread, nextCursor }: Listing,
): InboxState {
  const readHere = new Set(messagesOf(inbox).flatMap(({ id, read }) => (read ? id : [])));
  // A pushed message from before then is among the older ones, and counted with them.
  const listedSince = (nextCursor && messages.at(-1)?.receivedAt) ?? '';
  const listed = {
    ...inbox,
    listed: messages,
    pushed: without(inbox.pushed, messages).filter(({ receivedAt }) => receivedAt > listedSince),
    hasOlder: nextCursor !== null,
    olderUnread:
      nextCursor && !inbox.readThroughId ? Math.max(0, unread - unreadIn(messages).length) : 0,
  };
  return marked(listed, (id) => readHere.has(id));
}

export const withOneRead = (inbox: InboxState, messageId: string): InboxState => ({
  ...marked(inbox, (id) => id === messageId),
  readIds: [...inbox.readIds, messageId],
});

export const withAllRead = (inbox: InboxState): InboxState => ({
  ...marked(inbox, () => true),
  olderUnread: 0,
  readIds: [...inbox.readIds, ...unreadIn(inbox.pushed).map(({ id }) => id)],
  readThroughId: inbox.listed[0]?.id,
});
