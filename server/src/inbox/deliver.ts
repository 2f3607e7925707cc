import { randomUUID } from 'node:crypto';
import type { Channel } from '../messaging/sendToUser';
import type { Work } from '../rights/actor';
import type { MessageContent } from './messages.store';

export type Wording = Omit<MessageContent, 'fromUserId' | 'receivedAt'>;

export interface Outgoing {
  id?: string;
  userId: string;
  wording: Wording;
  /** The channels by which it also reaches a closed app. */
  urgent?: readonly Channel[];
}

/** Writes messages within the caller's transaction. Phones, mail and SMS hear only once it commits. */
export async function deliver({ stores, actor }: Work, outgoing: readonly Outgoing[]) {
  if (outgoing.length === 0) return;
  const origin = { fromUserId: actor.userId || undefined, receivedAt: new Date().toISOString() };
  const messages = outgoing.map(({ id = randomUUID(), ...rest }) => ({ id, ...rest }));
  await stores.messages.add(
    messages.map(({ id, userId, wording }) => ({ id, userId, content: { ...wording, ...origin } })),
  );
  await stores.jobs.add(
    messages.flatMap(({ id, urgent = [] }) => urgent.map((name) => ({ name, messageId: id }))),
  );
  const userIds = [...new Set(messages.map(({ userId }) => userId))];
  stores.afterCommit(() => stores.signals.emit('delivered', userIds));
}
