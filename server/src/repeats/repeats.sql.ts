import { sql } from 'kysely';
import { PREPARED } from '../database/connect';
import type { Database } from '../database/tables';
import type { RepeatStore } from './repeats.store';

export const repeatsSql = (db: Database): RepeatStore => ({
  async record(userId, key, { fingerprint, answer }) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('repeats')
      .values({ user_id: userId, key, fingerprint, answer: JSON.stringify(answer ?? null) })
      .onConflict((conflict) => conflict.doNothing())
      .modifyEnd(PREPARED)
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  },

  find: (userId, key) =>
    db
      .selectFrom('repeats')
      .select(['fingerprint', 'answer'])
      .where('user_id', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst(),

  async forgetBefore(moment) {
    await db
      .deleteFrom('repeats')
      .where('created_at', '<', moment)
      .where(sql<boolean>`answer #>> '{item,version}' is distinct from '1'`)
      .execute();
  },
});
