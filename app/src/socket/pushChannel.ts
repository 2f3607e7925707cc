import type { InboxMessage } from '@pindocket/contract';

export type PushHandler = (message: InboxMessage) => void;

export interface PushChannel {
  /** Hears each message at least once, until the function that it returns is called. */
  subscribe(handler: PushHandler): () => void;
  /** Starts delivery to this device, for the user who is registered on it. */
  registerDevice(): Promise<void>;
}
