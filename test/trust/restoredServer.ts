import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@pindocket/dev/database/databases';
import { buildServer } from '@pindocket/server/buildServer';
import { openBackend } from '@pindocket/server/openBackend';
import { parseSettings } from '@pindocket/server/settings';
import { onTestFinished } from 'vitest';

/** Has `restore` fill an empty database and media folder, then serves them until the test ends. */
export async function startRestoredServer(restore) {
  const database = await scratchDatabase();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'pindocket-restored-'));
  onTestFinished(() => Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true })]));
  const settings = {
    DATABASE_URL: database.url,
    MEDIA_DIR,
    DOMAIN_ID: 'plant-a',
    LOG_LEVEL: 'error',
  };
  await restore(settings);

  const backend = await openBackend(parseSettings(settings));
  const app = await buildServer(backend);
  onTestFinished(() => app.close().then(backend.close));
  return app.listen({ host: '127.0.0.1', port: 0 });
}
