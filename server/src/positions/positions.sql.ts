import type { Database } from '../database/tables';
import type { PositionStore } from './positions.store';

export const positionsSql = (db: Database): PositionStore => ({
  async keepLatest({ userId, sessionId, lat, lng, accuracy, at }) {
    const row = { user_id: userId, session_id: sessionId, lat, lng, accuracy, at };
    await db
      .insertInto('positions')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('user_id').doUpdateSet(row).where('positions.at', '<=', at),
      )
      .execute();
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
