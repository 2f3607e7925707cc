import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { ItemQuery, ItemSort, PageRequest } from '../items.store';
import { type Sql, inService } from './expressions';
import type { ItemRow } from './rows';
import { sortKey } from './sortKey';
import { allOf, whereFor } from './where';

const PROBED_ROWS = 2000;

async function select(db: Database, from: Sql, where: Sql[], order: Sql, limit: number) {
  const query = sql<ItemRow>`
    select record, revision from ${from} where ${allOf(where)} order by ${order} limit ${limit}`;
  return (await query.execute(db)).rows;
}

/**
 * The planner cannot tell a word that is common from one that was common long ago, and would walk a
 * million rows for the second. So the newest rows are tried first, and then the index is forced.
 */
async function search(db: Database, query: ItemQuery, older: Sql[], limit: number) {
  const newest = sql`(
    select * from items where ${allOf([inService(query.service), ...older])}
    order by sequence desc limit ${PROBED_ROWS}) as items`;
  const probed = await select(db, newest, [whereFor(query)], sql`sequence desc`, limit);
  if (probed.length === limit) return probed;
  return select(db, sql`items`, [whereFor(query), ...older], sql`sequence + 0 desc`, limit);
}

/** The rows that have a key, then the blank ones: two walks that one index serves in either direction. */
async function sorted(
  db: Database,
  query: ItemQuery,
  sort: ItemSort,
  { limit, after }: PageRequest,
) {
  const key = sortKey(sort);
  const keyed = [whereFor(query), sql`${key} is not null`];
  const blank = [whereFor(query), sql`${key} is null`];
  if (after?.key === null) blank.push(sql`sequence < ${after.sequence}`);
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

export function listRows(db: Database, query: ItemQuery, page: PageRequest): Promise<ItemRow[]> {
  if (page.sort) return sorted(db, query, page.sort, page);
  const older = page.after ? [sql`sequence < ${page.after.sequence}`] : [];
  if (query.needles?.length || query.tests?.some(({ op }) => op === 'contains')) {
    return search(db, query, older, page.limit);
  }
  return select(db, sql`items`, [whereFor(query), ...older], sql`sequence desc`, page.limit);
}
