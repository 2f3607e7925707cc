import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { PositionStore } from './positions.store';

export const positionsSql = (db: Database): PositionStore => ({
  // Through the session's row, so that a report that races with unregistering stores nothing.
  async keepLatest({ userId, sessionId, lat, lng, accuracy, at }) {
    await sql`
      insert into positions (user_id, session_id, lat, lng, accuracy, at)
      select ${userId}, id, ${lat}, ${lng}, ${accuracy}, ${at}
      from sessions where id = ${sessionId} for key share
      on conflict (user_id) do update
      set (session_id, lat, lng, accuracy, at) =
        (excluded.session_id, excluded.lat, excluded.lng, excluded.accuracy, excluded.at)
      where positions.at <= excluded.at`.execute(db);
  },

  async erase(userId) {
    await db.deleteFrom('positions').where('user_id', '=', userId).execute();
  },

  list: () =>
    db
      .selectFrom('positions')
      .select(['user_id as userId', 'session_id as sessionId', 'lat', 'lng', 'accuracy', 'at'])
      .execute(),
});
