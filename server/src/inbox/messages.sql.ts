import { sql } from 'kysely';
import { PREPARED, jsonb } from '../database/connect';
import type { Database } from '../database/tables';
import type { MessageStore } from './messages.store';

const selectFrom = (db: Database) =>
  db.selectFrom('messages').select(['id', 'user_id as userId', 'sequence', 'read', 'content']);

export const messagesSql = (db: Database): MessageStore => ({
  async add(messages) {
    await sql`
      insert into messages (id, user_id, content)
      select * from jsonb_to_recordset(${jsonb(messages)}) as message (id text, "userId" text, content jsonb)
      on conflict (id) do nothing
      ${PREPARED}`.execute(db);
  },

  find: (id) => selectFrom(db).where('id', '=', id).executeTakeFirst(),

  list: (userId, limit, beforeSequence = Number.MAX_SAFE_INTEGER) =>
    selectFrom(db)
      .where('user_id', '=', userId)
      .where('sequence', '<', beforeSequence)
      .orderBy('sequence', 'desc')
      .limit(limit)
      .execute(),

  async countUnread(userId) {
    const { rows } = await sql<{ count: number }>`
      select count(*) from messages where user_id = ${userId} and not read
      ${PREPARED}`.execute(db);
    return rows[0]?.count ?? 0;
  },

  async markRead(userId, ids, throughSequence) {
    await sql`
      update messages set read = true
      where user_id = ${userId} and not read and (id = any (${ids}) or sequence <= ${throughSequence})
    `.execute(db);
  },
});
