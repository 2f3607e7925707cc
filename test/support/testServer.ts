import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { configurationChangeSchema } from '@pindocket/contract';
import { databaseUrl, scratchDatabase } from '@pindocket/dev/database/databases';
import { memoryBackend } from '@pindocket/dev/memory/memoryBackend';
import { buildServer } from '@pindocket/server/buildServer';
import { applyConfiguration } from '@pindocket/server/configuration/changeConfiguration';
import { parseConfiguration } from '@pindocket/server/configuration/checks/faults';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { openBackend } from '@pindocket/server/openBackend';
import { CONSOLE_COOKIE } from '@pindocket/server/sessions/authenticate';
import { sendInvitation } from '@pindocket/server/sessions/invitations';
import { startSession } from '@pindocket/server/sessions/sessions';
import { parseSettings } from '@pindocket/server/settings';
import { apiClient } from './apiClient';
import { site } from './site';

export const BACKENDS = ['postgres', 'memory'];

export const codeIn = (text) => /\b\w{4}-\w{4}-\w{4}\b/.exec(text)[0];

/** The real server on a loopback port, with a database and a media folder of its own. */
export async function startTestServer(kind = 'postgres', { configuration = site(), env } = {}) {
  const database = kind === 'postgres' ? await scratchDatabase() : undefined;
  const settings = parseSettings({
    DATABASE_URL: database?.url ?? databaseUrl('unused'),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'pindocket-media-')),
    DOMAIN_ID: 'plant-a',
    LOG_LEVEL: 'error',
    ...env,
  });
  const mailbox = [];
  const sender = { send: async (message) => void mailbox.unshift(message) };
  const opened = database ? await openBackend(settings) : memoryBackend(settings);
  const backend = { ...opened, mail: sender, sms: sender };
  const { stores } = backend;

  const configure = async (change) =>
    applyConfiguration(stores, parseConfiguration(configurationChangeSchema, change));
  await configure(configuration);
  const app = await buildServer(backend);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const tokenFor = (kind, userId) => startSession(stores, { kind, userId, deviceId: randomUUID() });

  return {
    origin,
    backend,
    /** Mail and SMS, newest first. */
    mailbox,
    configure,
    stranger: apiClient(origin),
    phoneOf: async (userId) =>
      apiClient(origin, { authorization: `Bearer ${await tokenFor('phone', userId)}` }),
    consoleOf: async (userId) =>
      apiClient(origin, { cookie: `${CONSOLE_COOKIE}=${await tokenFor('console', userId)}` }),
    /** Sends an invitation, and gives the code that arrived. */
    async invite(userId, channel) {
      await sendInvitation(backend, await loadInstallation(stores), userId, channel);
      return codeIn(mailbox[0].text);
    },
    async stop() {
      await app.close();
      await backend.close();
      await database?.drop();
      await rm(settings.mediaDir, { recursive: true, force: true });
    },
  };
}
