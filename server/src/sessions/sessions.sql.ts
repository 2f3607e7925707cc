import { sql } from 'kysely';
import { PREPARED } from '../database/connect';
import type { Database } from '../database/tables';
import type { LiveSession, SessionStore } from './sessions.store';

export const sessionsSql = (db: Database): SessionStore => ({
  async add(session, tokenHash) {
    await db
      .insertInto('sessions')
      .values({
        id: session.id,
        token_hash: tokenHash,
        user_id: session.userId,
        kind: session.kind,
        device_id: session.deviceId,
        device_name: session.deviceName,
        created_at: session.createdAt,
        seen_at: session.seenAt,
        expires_at: session.expiresAt,
      })
      .execute();
  },

  async findLive(tokenHash) {
    const { rows } = await sql<LiveSession>`
      select id, kind, user_id as "userId", seen_at as "seenAt",
        (select version from configuration) as "configurationVersion"
      from sessions
      where token_hash = ${tokenHash} and (expires_at is null or expires_at > now())
      ${PREPARED}`.execute(db);
    return rows[0];
  },

  async markSeen(id) {
    await db.updateTable('sessions').set({ seen_at: new Date() }).where('id', '=', id).execute();
  },

  list: (kind) =>
    db
      .selectFrom('sessions')
      .select(['id', 'kind', 'user_id as userId', 'device_id as deviceId'])
      .select(['device_name as deviceName', 'created_at as createdAt', 'seen_at as seenAt'])
      .select('expires_at as expiresAt')
      .where('kind', '=', kind)
      .orderBy('seen_at', 'desc')
      .execute(),

  async remove(match) {
    const columns = 'id' in match ? { id: match.id } : { user_id: match.userId };
    const removed = await db
      .deleteFrom('sessions')
      .where((where) => where.and(columns))
      .returning('id')
      .execute();
    return removed.map(({ id }) => id);
  },
});
