import type { DataItem, Test } from '@pindocket/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { ItemQuery, ItemSort, PageRequest } from '../items.store';
import { type Sql, allOf, inService, isFoundBySearch, isWalkedByValue } from './expressions';
import { type ItemRow, itemFrom } from './rows';
import { sortKey } from './sortKey';
import { whereFor } from './where';

// Looking for a word in a row costs far less than taking a field out of it.
const PROBED_ROWS = { forWords: 5000, forFields: 600 };
const WALKED_ROWS = 50_000;

async function select(db: Database, from: Sql, where: Sql[], order: Sql, limit: number) {
  // One array of like objects is parsed faster than a row for each item, or than nested ones.
  const { rows } = await sql<{ records: ItemRow['record'][] | null; revisions: number[] | null }>`
    select json_agg(record) as records, json_agg(revision) as revisions from (
      select record, revision from ${from} where ${allOf(where)} order by ${order} limit ${limit}
    ) as page`.execute(db);
  const [page] = rows;
  return (page?.records ?? []).map((record, index) =>
    itemFrom({ record, revision: page?.revisions?.[index] as number }),
  );
}

const olderThan = (sequence?: number) =>
  sequence === undefined ? [] : [sql`sequence < ${sequence}`];

/** Looks through a bounded run of rows in list order. */
function walk(db: Database, query: ItemQuery, rows: number, limit: number, before?: number) {
  const run = sql`(
    select * from items where ${allOf([inService(query.service), ...olderThan(before)])}
    order by sequence desc limit ${sql.lit(rows)}) as items`;
  return select(db, run, [whereFor(query)], sql`sequence desc`, limit);
}

/**
 * The planner cannot tell a word that is common from one that was common long ago, and would walk a
 * million rows for the second. So the newest rows are probed, the walk goes on only where they hold
 * a match, and what is still missing is gathered by index, which `+ 0` forces.
 */
async function probeThenGather(db: Database, query: ItemQuery, { limit, after }: PageRequest) {
  const probed = query.needles?.length ? PROBED_ROWS.forWords : PROBED_ROWS.forFields;
  const rows = await walk(db, query, probed, limit, after?.sequence);
  const missing = () => limit - rows.length;
  const reached = () => rows.at(-1)?.sequence ?? after?.sequence;
  if (rows.length > 0 && missing() > 0)
    rows.push(...(await walk(db, query, WALKED_ROWS, missing(), reached())));
  if (missing() === 0) return rows;
  const rest = [whereFor(query), ...olderThan(reached())];
  return [...rows, ...(await select(db, sql`items`, rest, sql`sequence + 0 desc`, missing()))];
}

const isServedInOrder = ({ field, op, value }: Test) =>
  op === 'neq' ? value === null && isWalkedByValue(field) : value !== null;

/** Whether some index gives the query's rows already in list order. */
function hasOrderedIndex({ needles = [], tests = [] }: ItemQuery): boolean {
  if (
    needles.length > 0 ||
    tests.some(({ op, field }) => op === 'contains' || isFoundBySearch(field))
  )
    return false;
  return tests.length === 0 || tests.some(isServedInOrder);
}

/**
 * A filter often follows a status or a name: no job that is due next week is closed yet. The planner
 * cannot know, and would walk that column's index past every closed job. `coalesce` hides it.
 */
function keyWithin({ needles = [], tests = [] }: ItemQuery, sort: ItemSort): Sql {
  const isFiltered = needles.length + tests.length > 0;
  const isNamed = sort.field.type === 'choice' || sort.field.type === 'lookup';
  return isFiltered && isNamed ? sql`coalesce(${sortKey(sort)})` : sortKey(sort);
}

/** The rows that have a key, then the blank ones: two walks that one index serves in either direction. */
async function sorted(
  db: Database,
  query: ItemQuery,
  sort: ItemSort,
  { limit, after }: PageRequest,
) {
  const key = keyWithin(query, sort);
  const keyed = [whereFor(query), sql`${key} is not null`];
  const blank = [whereFor(query), sql`${key} is null`];
  if (after?.key === null) blank.push(...olderThan(after.sequence));
  else if (after) {
    keyed.push(
      sort.descending
        ? sql`${key} <= ${after.key} and (${key} < ${after.key} or sequence > ${after.sequence})`
        : sql`${key} >= ${after.key} and (${key} > ${after.key} or sequence < ${after.sequence})`,
    );
  }
  const order = sort.descending ? sql`${key} desc, sequence` : sql`${key}, sequence desc`;
  const rows = after?.key === null ? [] : await select(db, sql`items`, keyed, order, limit);
  if (rows.length === limit) return rows;
  return [
    ...rows,
    ...(await select(db, sql`items`, blank, sql`sequence desc`, limit - rows.length)),
  ];
}

export function listRows(db: Database, query: ItemQuery, page: PageRequest): Promise<DataItem[]> {
  if (page.sort) return sorted(db, query, page.sort, page);
  if (!hasOrderedIndex(query)) return probeThenGather(db, query, page);
  const where = [whereFor(query), ...olderThan(page.after?.sequence)];
  return select(db, sql`items`, where, sql`sequence desc`, page.limit);
}
