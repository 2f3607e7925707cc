import type { DataItem } from '@pindocket/contract';
import { sql } from 'kysely';
import { PREPARED, jsonb } from '../../database/connect';
import { oneOf } from '../../database/oneOf';
import type { Database } from '../../database/tables';
import { writeAhead, writeNow } from '../../database/pipeline';
import { sequencesIn } from '../itemIds';
import type { ItemService, ItemStore } from '../items.store';
import { tagTaken } from '../tags';
import { inService, indexed } from './expressions';
import { listRows } from './list';
import { addPartition, tunePartitions } from './partitions';
import { listRevisions } from './revisions';
import { type ItemRow, foldedUnlessAscii, itemFrom, rowFrom } from './rows';
import { whereFor } from './where';

const LOCKS = { update: sql`for no key update`, share: sql`for share` };

const asRows = (service: ItemService, items: readonly DataItem[]) =>
  sql`jsonb_populate_recordset(null::items, ${jsonb(items.map((item) => rowFrom(service, item)))})`;

export const itemsSql = (db: Database): ItemStore => ({
  async find(service, ids, lock) {
    const sequences = sequencesIn(service, ids);
    if (sequences.length === 0) return [];
    const { rows } = await sql<ItemRow>`
      select record, revision from items where ${inService(service)} and sequence ${oneOf(sequences)}
      order by sequence ${lock ? LOCKS[lock] : sql``} ${PREPARED}`.execute(db);
    return rows.map(itemFrom);
  },

  list: (query, page) => listRows(db, query, page),

  async count(query, cap) {
    const { rows } = await sql<{ count: number }>`
      select count(*) from (
        select from items where ${whereFor(query)} order by sequence desc limit ${cap}) as capped`.execute(
      db,
    );
    return rows[0]?.count ?? 0;
  },

  revisions: (query, limit) => listRevisions(db, query, limit),

  async nextSequences(count) {
    const { rows } = await sql<{ nextval: number }>`
      select nextval('item_sequence') from generate_series(1, ${count}) ${PREPARED}`.execute(db);
    return rows.map(({ nextval }) => nextval);
  },

  insert: (service, items) =>
    writeAhead(db, sql`insert into items select * from ${asRows(service, items)} ${PREPARED}`, () =>
      tagTaken(service),
    ),

  update(service, items) {
    // A taken tag is thrown at once, for a caller with many items to say which one it was.
    const write = service.tagField ? writeNow : writeAhead;
    return write(
      db,
      sql`
        update items
        set (revision, deleted, status, tag_key, search_text, folded, record) =
          (new.revision, new.deleted, new.status, new.tag_key, new.search_text, new.folded, new.record)
        from ${asRows(service, items)} as new
        where items.${inService(service)} and items.sequence = new.sequence
          and items.sequence ${oneOf(items.map(({ sequence }) => sequence))}
        ${items.length === 1 ? PREPARED : sql``}`,
      () => tagTaken(service),
    );
  },

  async raiseRevision(service, { sequence }) {
    await writeAhead(
      db,
      sql`
      update items set revision = revision + 1 where ${inService(service)} and sequence = ${sequence}
      ${PREPARED}`,
    );
  },

  async retitle(service, lookup, targets) {
    const key = sql`${sql.lit(lookup.key)}::text`;
    const titles = targets.map(({ id, title }) => ({
      id,
      title,
      fold: title && foldedUnlessAscii(title),
    }));
    await sql`
      update items set
        revision = revision + 1,
        record = jsonb_set(record, '{lookupTitles}',
          jsonb_strip_nulls((record -> 'lookupTitles') || jsonb_build_object(${key}, target.title))),
        folded = nullif(
          jsonb_strip_nulls(coalesce(folded, '{}') || jsonb_build_object(${key}, target.fold)), '{}')
      from jsonb_to_recordset(${jsonb(titles)}) as target (id text, title text, fold text)
      where ${inService(service)} and ${indexed(lookup)} = target.id
        and ${indexed(lookup)} ${oneOf(targets.map(({ id }) => id))}`.execute(db);
  },

  addService: (service) => addPartition(db, service),
  tune: () => tunePartitions(db),
});
