import { jsonb } from '../database/connect';
import type { Database } from '../database/tables';
import { type ConfigurationStore, EMPTY_CONFIGURATION } from './configuration.store';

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

  async save({ version, configuration }) {
    await db
      .updateTable('configuration')
      .set({ version, document: jsonb(configuration) })
      .execute();
  },
});
