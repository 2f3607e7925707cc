import type { Backend } from './backend';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { postgresStores } from './database/postgresStores';
import { openJobQueue } from './jobs/jobQueue';
import { shareSockets } from './live/shareSockets';
import { sendersFor } from './messaging/senders';
import type { Settings } from './settings';

/** Connects to what the settings name, and brings the database up to date. */
export async function openBackend(settings: Settings): Promise<Backend> {
  const { db, pool } = connect(settings.databaseUrl);
  try {
    await migrate(db);
    const queue = await openJobQueue(pool);
    return {
      settings,
      stores: postgresStores(db, pool, queue),
      ...sendersFor(settings),
      runJobs: queue.run,
      shareSockets: (sockets) => shareSockets(sockets, pool),
      close: () => db.destroy(),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
