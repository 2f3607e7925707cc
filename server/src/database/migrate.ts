import { Migrator } from 'kysely';
import * as records from './migrations/001-records';
import * as messages from './migrations/002-messages';
import * as writeCounts from './migrations/003-write-counts';
import type { Database } from './tables';

// A released migration never changes. Add the next one after the last.
const MIGRATIONS = {
  '001-records': records,
  '002-messages': messages,
  '003-write-counts': writeCounts,
};

/** Safe to run from several servers at once: the migrator holds a lock. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
