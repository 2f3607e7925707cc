import { sql } from 'kysely';
import { PREPARED, jsonb } from '../database/connect';
import type { Database } from '../database/tables';
import { writeAhead } from '../database/pipeline';
import type { HistoryStore } from './history.store';

export const historySql = (db: Database): HistoryStore => ({
  async add(entries) {
    await writeAhead(
      db,
      sql`
      insert into history (item_id, at, kind, user_id, label, changes)
      select * from jsonb_to_recordset(${jsonb(entries)})
        as entry ("itemId" text, at timestamptz, kind text, "userId" text, label text, changes jsonb)
      ${PREPARED}`,
    );
  },

  async list(itemId, limit, beforeId = Number.MAX_SAFE_INTEGER) {
    const rows = await db
      .selectFrom('history')
      .select(['id', 'at', 'kind', 'user_id', 'label', 'changes'])
      .where('item_id', '=', itemId)
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(limit)
      .execute();
    return rows.map(({ at, user_id, label, ...row }) => ({
      ...row,
      itemId,
      at: at.toISOString(),
      userId: user_id ?? undefined,
      label: label ?? undefined,
    }));
  },
});
