import { sql } from 'kysely';
import { PREPARED, jsonb } from '../database/connect';
import type { Database } from '../database/tables';
import { oneOf } from '../database/oneOf';
import { writeAhead } from '../database/pipeline';
import {
  CLERICAL_KINDS,
  type ItemParts,
  type Part,
  type PartKind,
  type PartStore,
  noParts,
} from './parts.store';

export const partsSql = (db: Database): PartStore => ({
  async put(kind, parts) {
    if (parts.length === 0) return;
    await writeAhead(
      db,
      sql`
      insert into item_parts (item_id, kind, id, record, internal)
      select record ->> 'itemId', ${kind}, record ->> 'id', record, internal
      from jsonb_to_recordset(${jsonb(parts)}) as part (record jsonb, internal jsonb)
      on conflict (item_id, kind, id)
        do update set record = excluded.record, internal = excluded.internal
      ${PREPARED}`,
    );
  },

  find: <Kind extends PartKind>(kind: Kind, itemId: string, id: string) =>
    db
      .selectFrom('item_parts')
      .select(['record', 'internal'])
      .where((where) => where.and({ item_id: itemId, kind, id }))
      .modifyEnd(PREPARED)
      .executeTakeFirst() as Promise<Part<Kind> | undefined>,

  async ofItems(itemIds) {
    const { rows } = await sql<{ item_id: string; kind: keyof ItemParts; record: never }>`
      select item_id, kind, record, arrival from item_parts where item_id ${oneOf(itemIds)}
      union all
      select item_id, 'workers', to_jsonb(user_id), min(id) from history
      where item_id ${oneOf(itemIds)} and user_id is not null and kind <> all (${CLERICAL_KINDS})
      group by item_id, user_id
      order by arrival
      ${PREPARED}`.execute(db);
    const parts = new Map(itemIds.map((id) => [id, noParts()]));
    for (const row of rows) parts.get(row.item_id)?.[row.kind].push(row.record);
    return parts;
  },
});
