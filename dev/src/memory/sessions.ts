import type { StoredPosition } from '@pindocket/server/positions/positions.store';
import type { Session, SessionStore } from '@pindocket/server/sessions/sessions.store';
import { configurationInMemory } from './configuration';
import type { OpenTable } from './tables';

export function sessionsInMemory(open: OpenTable): SessionStore {
  const sessions = open<Session & { tokenHash: string }>('sessions');
  return {
    add: async (session, tokenHash) => sessions.set(session.id, { ...session, tokenHash }),
    async findLive(tokenHash) {
      const session = sessions.rows().find((row) => row.tokenHash === tokenHash);
      if (!session || (session.expiresAt && session.expiresAt <= new Date())) return undefined;
      return { ...session, configurationVersion: await configurationInMemory(open).version() };
    },
    async markSeen(id) {
      const session = sessions.get(id);
      if (session) sessions.set(id, { ...session, seenAt: new Date() });
    },
    list: async (kind) => sessions.rows().filter((session) => session.kind === kind),
    async remove(match) {
      const ids = sessions
        .removeWhere((session) =>
          'id' in match ? session.id === match.id : session.userId === match.userId,
        )
        .map(({ id }) => id);
      open<StoredPosition>('positions').removeWhere(({ sessionId }) => ids.includes(sessionId));
      return ids;
    },
  };
}
