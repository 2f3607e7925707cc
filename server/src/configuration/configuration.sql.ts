import { sql } from 'kysely';
import { jsonb } from '../database/connect';
import type { Database } from '../database/tables';
import { type ConfigurationStore, EMPTY_CONFIGURATION } from './configuration.store';

const SERVICES_LOCK = sql`hashtext('pindocket services')`;

/** Keeps the services as they are until the transaction ends, then reads the version in force. */
export const HOLD_SERVICES = [
  sql`select pg_advisory_xact_lock_shared(${SERVICES_LOCK})`,
  sql`select version from configuration`,
];

export const configurationSql = (db: Database): ConfigurationStore => ({
  async version() {
    const row = await db.selectFrom('configuration').select('version').executeTakeFirstOrThrow();
    return row.version;
  },

  async load(lock) {
    const { version, document } = await db
      .selectFrom('configuration')
      .select(['version', 'document'])
      .$if(lock === 'update', (query) => query.forUpdate())
      .$if(lock === 'share', (query) => query.forShare())
      .executeTakeFirstOrThrow();
    return { version, configuration: { ...EMPTY_CONFIGURATION, ...document } };
  },

  async holdWritersOff() {
    await sql`select pg_advisory_xact_lock(${SERVICES_LOCK})`.execute(db);
  },

  async save({ version, configuration }) {
    await db
      .updateTable('configuration')
      .set({ version, document: jsonb(configuration) })
      .execute();
  },
});
