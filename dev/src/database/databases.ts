import { randomBytes } from 'node:crypto';
import pg from 'pg';

const LOCAL_POSTGRES = 'postgres://postgres@localhost:5432/postgres';

/** `file_copy` is slower for a small template, but leaves no writing behind to disturb a timing. */
type CopyStrategy = 'wal_log' | 'file_copy';

/** The address of a database on the PostgreSQL that development and tests use. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || LOCAL_POSTGRES);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} cannot be used: ${error.message || 'it does not answer'}.\n` +
        'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME, for a role that may create databases.',
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

/** Creates the database unless it exists, and tells whether it did. */
export async function createDatabase(
  name: string,
  template = 'template0',
  strategy: CopyStrategy = 'wal_log',
): Promise<boolean> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount) return false;
  const [quoted, quotedTemplate] = [name, template].map((id) => pg.escapeIdentifier(id));
  await administer(
    `create database ${quoted} template ${quotedTemplate} encoding 'UTF8' strategy ${strategy}`,
  );
  return true;
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** A database of its own for one test or benchmark. */
export async function scratchDatabase(template?: string, strategy?: CopyStrategy) {
  const name = `pindocket_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template, strategy);
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}
