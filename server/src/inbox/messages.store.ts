import type { InboxMessage } from '@pindocket/contract';

export type MessageContent = Omit<InboxMessage, 'id' | 'read' | 'fromName' | 'itemTitle'> & {
  fromUserId?: string;
};

interface NewMessage {
  id: string;
  userId: string;
  content: MessageContent;
}

/** As written, not yet cut to what its reader may see: answers go through `presentMessages`. */
export interface StoredMessage extends NewMessage {
  sequence: number;
  read: boolean;
}

export interface MessageStore {
  /** A message whose ID is taken is left out. */
  add(messages: readonly NewMessage[]): Promise<void>;
  find(id: string): Promise<StoredMessage | undefined>;
  /** Newest first. */
  list(userId: string, limit: number, beforeSequence?: number): Promise<StoredMessage[]>;
  countUnread(userId: string): Promise<number>;
  markRead(userId: string, ids: readonly string[], throughSequence: number): Promise<void>;
}
