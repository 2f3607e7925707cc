import { randomUUID } from 'node:crypto';
import type { Stores } from '../stores';
import { hashSecret, newToken } from './secrets';
import type { SessionKind, SessionMatch } from './sessions.store';

export interface NewSession {
  kind: SessionKind;
  userId: string;
  deviceId: string;
  deviceName?: string;
  expiresAt?: Date;
}

/** Gives the new session's token, which is stored only as a hash. */
export async function startSession(stores: Stores, wanted: NewSession): Promise<string> {
  const token = newToken();
  const now = new Date();
  const { deviceName = null, expiresAt = null } = wanted;
  await stores.sessions.add(
    { ...wanted, id: randomUUID(), deviceName, expiresAt, createdAt: now, seenAt: now },
    hashSecret(token),
  );
  return token;
}

/** The one way in which sessions end before their time. */
export async function revokeSessions(stores: Stores, match: SessionMatch): Promise<void> {
  const sessionIds = await stores.sessions.remove(match);
  stores.afterCommit(() => stores.signals.emit('revoked', sessionIds));
}
