import { Problem } from '@pindocket/contract';
import { sql } from 'kysely';
import { PREPARED } from '../database/connect';
import type { Database } from '../database/tables';
import { writeAhead } from '../database/pipeline';
import type { RepeatStore } from './repeats.store';

export const repeatsSql = (db: Database): RepeatStore => ({
  record: (userId, key, { fingerprint, answer }) =>
    writeAhead(
      db,
      sql`
      insert into repeats (user_id, key, fingerprint, answer)
      values (${userId}, ${key}, ${fingerprint}, ${JSON.stringify(answer ?? null)}) ${PREPARED}`,
      () => new Problem('key_reused'),
    ),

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
