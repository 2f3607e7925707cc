import type { Backend } from './backend';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { postgresStores } from './database/postgresStores';
import { sendersFor } from './messaging/senders';
import type { Settings } from './settings';

/** Connects to what the settings name, and brings the database up to date. */
export async function openBackend(settings: Settings): Promise<Backend> {
  const { db } = connect(settings.databaseUrl);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {
    settings,
    stores: postgresStores(db),
    ...sendersFor(settings),
    close: () => db.destroy(),
  };
}
