export type SessionKind = 'phone' | 'console';

export interface Session {
  id: string;
  userId: string;
  kind: SessionKind;
  deviceId: string;
  deviceName: string | null;
  createdAt: Date;
  seenAt: Date;
  /** A phone's session lasts until it is revoked. */
  expiresAt: Date | null;
}

export type LiveSession = Pick<Session, 'id' | 'userId' | 'kind' | 'seenAt'> & {
  /** Read with the session, so that one query tells a server when its configuration is stale. */
  configurationVersion: number;
};

export type SessionMatch = { id: string } | { userId: string };

export interface SessionStore {
  add(session: Session, tokenHash: string): Promise<void>;
  findLive(tokenHash: string): Promise<LiveSession | undefined>;
  markSeen(id: string): Promise<void>;
  list(kind: SessionKind): Promise<Session[]>;
  /** Removes the sessions with the positions that they reported, and gives their IDs. */
  remove(match: SessionMatch): Promise<string[]>;
}
