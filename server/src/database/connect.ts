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

const preparedNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!text.endsWith(PREPARED_MARK)) return undefined;
  if (!preparedNames.has(text)) preparedNames.set(text, `prepared ${preparedNames.size}`);
  return preparedNames.get(text);
}

export type Send = (text: string, values: readonly unknown[]) => Promise<pg.QueryResult>;

export const senderOn =
  (client: pg.PoolClient): Send =>
  async (text, values) => {
    const result = await client.query({ text, values: values as unknown[], name: nameOf(text) });
    // Several statements in one text give a list of results.
    return Array.isArray(result) ? (result.at(-1) as pg.QueryResult) : result;
  };

interface Connections {
  connect(): Promise<{ query: Send; release(): void }>;
  end(): Promise<void>;
}

export const databaseOn = (pool: Connections): Database =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: pool as Connections & { connect(): Promise<PostgresPoolClient> },
    }),
  });

export function connect(connectionString: string): { db: Database; pool: pg.Pool } {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
  // A cut connection fails its own query and is then replaced. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = databaseOn({
    async connect() {
      const client = await pool.connect();
      return { query: senderOn(client), release: () => client.release() };
    },
    end: () => pool.end(),
  });
  return { db, pool };
}
