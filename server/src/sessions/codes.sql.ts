import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { CodeStore } from './codes.store';

export const codesSql = (db: Database): CodeStore => ({
  async add({ codeHash, userId, kind }, expiresAt) {
    await db
      .insertInto('codes')
      .values({ code_hash: codeHash, user_id: userId, kind, expires_at: expiresAt })
      .execute();
  },

  async spend({ codeHash, userId, kind }) {
    const { numDeletedRows } = await db
      .deleteFrom('codes')
      .where('code_hash', '=', codeHash)
      .where('user_id', '=', userId)
      .where('kind', '=', kind)
      .where('expires_at', '>', new Date())
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  },

  async countAttempt(key, windowMs) {
    const isOpen = sql`attempts.expires_at > ${new Date()}`;
    const { count } = await db
      .insertInto('attempts')
      .values({ key, count: 1, expires_at: new Date(Date.now() + windowMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${isOpen} then attempts.count + 1 else 1 end`,
          expires_at: sql`case when ${isOpen} then attempts.expires_at else excluded.expires_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    return count;
  },

  async clearAttempts(key) {
    await db.deleteFrom('attempts').where('key', '=', key).execute();
  },

  async forgetExpired() {
    await db.deleteFrom('codes').where('expires_at', '<', new Date()).execute();
    await db.deleteFrom('attempts').where('expires_at', '<', new Date()).execute();
  },
});
