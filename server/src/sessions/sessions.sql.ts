import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { PREPARED } from '../database/connect';
import type { Database } from '../database/tables';
import type { LiveSession, SessionStore } from './sessions.store';

/** Requests that arrive in one turn of the event loop share a query. Nothing is remembered after it. */
function liveSessionFinder(db: Database): SessionStore['findLive'] {
  async function findAll(tokenHashes: readonly string[]) {
    const { rows } = await sql<LiveSession & { token_hash: string }>`
      select token_hash, id, kind, user_id as "userId", seen_at as "seenAt",
        (select version from configuration) as "configurationVersion"
      from sessions
      where token_hash = any (${tokenHashes}) and (expires_at is null or expires_at > now())
      ${PREPARED}`.execute(db);
    return tokenHashes.map((tokenHash) => rows.find((row) => row.token_hash === tokenHash));
  }
  const loader = new DataLoader(findAll, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: (run) => setImmediate(run),
  });
  return (tokenHash) => loader.load(tokenHash);
}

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

  findLive: liveSessionFinder(db),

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
