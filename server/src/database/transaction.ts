import { type RawBuilder, sql } from 'kysely';
import type { Database } from './tables';

/**
 * A transaction whose opening statements, which take no parameters, travel with `begin` in one round
 * trip. The work gets the rows of the last of them.
 */
export const inTransaction = <Result>(
  pool: Database,
  opening: RawBuilder<unknown>[],
  work: (transaction: Database, openingRows: unknown[]) => Promise<Result>,
): Promise<Result> =>
  pool.connection().execute(async (db) => {
    try {
      const { rows } = await sql.join([sql`begin`, ...opening], sql`; `).execute(db);
      const result = await work(db, rows);
      await sql`commit`.execute(db);
      return result;
    } catch (error) {
      // A connection that was cut has rolled back by itself.
      await sql`rollback`.execute(db).catch(() => undefined);
      throw error;
    }
  });
