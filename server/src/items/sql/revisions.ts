import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { PREPARED } from '../../database/connect';
import type { Database } from '../../database/tables';
import type { ItemQuery, Revisions } from '../items.store';
import { inService } from './expressions';
import { whereFor } from './where';

const LONG_READ_ROWS = 2500;
const REMEMBERED_READS = 32;

const longReads = new WeakMap<
  Database,
  LRUCache<string, { writes?: string; answer: Promise<Revisions> }>
>();

async function readRevisions(db: Database, query: ItemQuery, limit: number): Promise<Revisions> {
  const { rows } = await sql<Record<keyof Revisions, number[] | null>>`
    select json_agg(sequence) as sequences, json_agg(revision) as revisions from (
      select sequence, revision from items where ${whereFor(query)} order by sequence desc limit ${limit}
    ) as newest`.execute(db);
  return {
    sequences: new Float64Array(rows[0]?.sequences ?? []),
    revisions: new Float64Array(rows[0]?.revisions ?? []),
  };
}

/**
 * Many phones ask for the same 20,000 revisions, which seldom change. So a long read is repeated only
 * once its service has been written to. The count of writes commits with them, so none is missed.
 */
export async function listRevisions(
  db: Database,
  query: ItemQuery,
  limit: number,
): Promise<Revisions> {
  if (limit < LONG_READ_ROWS) return readRevisions(db, query, limit);
  const { rows } = await sql<{ sum: string }>`
    select sum(writes) from write_counts where ${inService(query.service)} ${PREPARED}`.execute(db);
  const writes = rows[0]?.sum;
  const reads = longReads.get(db) ?? new LRUCache({ max: REMEMBERED_READS });
  longReads.set(db, reads);

  const where = whereFor(query).compile(db);
  const key = JSON.stringify([where.sql, where.parameters, limit]);
  const known = reads.get(key);
  if (known && known.writes === writes) return known.answer;
  const answer = readRevisions(db, query, limit);
  reads.set(key, { writes, answer });
  answer.catch(() => reads.delete(key));
  return answer;
}
