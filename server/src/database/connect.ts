import { hash } from 'node:crypto';
import { Kysely, PostgresDialect, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from './tables';

const PREPARED_MARK = '/* prepared */';

/**
 * Ends a frequent query whose best plan is the same for any values, so that each connection plans
 * it once. Other queries are planned each time, with their values in sight.
 */
export const PREPARED = sql.raw(PREPARED_MARK);

/** A value as a `jsonb` parameter. */
export const jsonb = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}::jsonb`;

function preparing(client: pg.PoolClient): PostgresPoolClient {
  async function query(text: string, values: unknown[]) {
    const name = text.endsWith(PREPARED_MARK) ? hash('sha1', text) : undefined;
    // Several statements in one text give a list of results.
    return [await client.query({ text, values, name })].flat().at(-1);
  }
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}

export function connect(connectionString: string): { db: Database; pool: pg.Pool } {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000 });
  // A cut connection fails its own query and is then replaced. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const dialect = new PostgresDialect({
    pool: { connect: async () => preparing(await pool.connect()), end: () => pool.end() },
  });
  return { db: new Kysely<Tables>({ dialect }), pool };
}
