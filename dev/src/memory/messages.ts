import type { MessageStore, StoredMessage } from '@pindocket/server/inbox/messages.store';
import type { OpenTable } from './tables';

export function messagesInMemory(open: OpenTable): MessageStore {
  const messages = open<StoredMessage>('messages');
  const inboxOf = (userId: string) => messages.rows().filter((row) => row.userId === userId);
  return {
    async add(added) {
      for (const message of added.filter(({ id }) => !messages.get(id))) {
        messages.set(message.id, { ...message, sequence: messages.rows().length + 1, read: false });
      }
    },
    find: async (id) => messages.get(id),
    list: async (userId, limit, beforeSequence = Infinity) =>
      inboxOf(userId)
        .filter(({ sequence }) => sequence < beforeSequence)
        .reverse()
        .slice(0, limit),
    countUnread: async (userId) => inboxOf(userId).filter(({ read }) => !read).length,
    async markRead(userId, ids, throughSequence) {
      for (const message of inboxOf(userId)) {
        if (ids.includes(message.id) || message.sequence <= throughSequence) {
          messages.set(message.id, { ...message, read: true });
        }
      }
    },
  };
}
