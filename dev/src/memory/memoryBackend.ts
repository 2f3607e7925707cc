import type { Backend } from '@pindocket/server/backend';
import { sendersFor } from '@pindocket/server/messaging/senders';
import type { Settings } from '@pindocket/server/settings';
import { jobsInMemory } from './jobs';
import { memoryStores } from './memoryStores';

/** The backend that needs no database. It serves the phone's routes, and forgets all on exit. */
export function memoryBackend(settings: Settings): Backend {
  const queue = jobsInMemory();
  return {
    settings,
    stores: memoryStores(queue),
    ...sendersFor(settings),
    runJobs: queue.run,
    shareSockets: async () => undefined,
    close: async () => undefined,
  };
}
