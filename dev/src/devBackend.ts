import { join } from 'node:path';
import type { Backend } from '@pindocket/server/backend';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { openBackend } from '@pindocket/server/openBackend';
import { parseSettings } from '@pindocket/server/settings';
import { createDatabase, databaseUrl } from './database/databases';
import { DEMO_DOMAIN } from './demo/configuration';
import { seedDemo } from './demo/seedDemo';
import type { DevOptions } from './devOptions';
import { memoryBackend } from './memory/memoryBackend';
import type { Mailbox } from './standIns/mailbox';
import { PROJECT_ROOT } from './tools';

/** Opens the backend that the options ask for, and gives an empty one the demo installation. */
export async function openDevBackend(options: DevOptions, mailbox: Mailbox): Promise<Backend> {
  const { inMemory, database, apiUrl, previewUrl } = options;
  const settings = {
    ...parseSettings({
      LOG_LEVEL: 'warn',
      MEDIA_DIR: join(PROJECT_ROOT, '.data/media'),
      ...process.env,
      ...mailbox.environment,
      DATABASE_URL: databaseUrl(database),
      DOMAIN_ID: DEMO_DOMAIN,
      HOST: options.onLan ? '0.0.0.0' : '127.0.0.1',
    }),
    invitationAddress: `${previewUrl}/?api=${apiUrl}`,
  };
  if (!inMemory) await createDatabase(database);
  const backend = inMemory ? memoryBackend(settings) : await openBackend(settings);
  const { services, users } = (await loadInstallation(backend.stores)).configuration;
  if (services.length === 0 && users.length === 0) await seedDemo(backend);
  return backend;
}
