import type { Backend } from '@pindocket/server/backend';
import { sendersFor } from '@pindocket/server/messaging/senders';
import type { Settings } from '@pindocket/server/settings';
import { memoryStores } from './memoryStores';

/** The backend that needs no database. It serves the phone's routes, and forgets all on exit. */
export const memoryBackend = (settings: Settings): Backend => ({
  settings,
  stores: memoryStores(),
  ...sendersFor(settings),
  close: async () => undefined,
});
