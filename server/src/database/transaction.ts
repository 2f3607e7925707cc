import { type RawBuilder, sql } from 'kysely';
import type pg from 'pg';
import { senderOn } from './connect';
import { Pipeline } from './pipeline';
import type { Database } from './tables';

export interface Opening {
  /** They take no parameters, and travel with `begin` and the work's first query. */
  statements: RawBuilder<unknown>[];
  /** Gets the rows of the last of them. What it throws ends the transaction. */
  check(rows: unknown[]): void;
}

export async function inTransaction<Result>(
  pool: pg.Pool,
  opening: Opening,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const pipeline = new Pipeline(senderOn(client));
  try {
    const begun = pipeline.start(sql.join([sql`begin`, ...opening.statements], sql`; `));
    const checked = pipeline.inTurn(begun.then(({ rows }) => opening.check(rows)));
    const result = await work(pipeline.db);
    // PostgreSQL turns a commit behind a failed write into a rollback, but cannot know of this check.
    await checked;
    await pipeline.inTurn(client.query('commit'));
    return result;
  } catch (error) {
    // A connection that was cut has rolled back by itself.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}
