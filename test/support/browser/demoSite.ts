import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type ConfigurationFile, configurationChangeSchema } from '@pindocket/contract';
import { scratchDatabase } from '@pindocket/dev/database/databases';
import { DEMO_DOMAIN } from '@pindocket/dev/demo/configuration';
import { invite } from '@pindocket/dev/desk/invite';
import { startPreviewServer } from '@pindocket/dev/previewServer';
import { startMailbox } from '@pindocket/dev/standIns/mailbox';
import { applyConfiguration } from '@pindocket/server/configuration/changeConfiguration';
import { parseConfiguration } from '@pindocket/server/configuration/checks/faults';
import { openBackend } from '@pindocket/server/openBackend';
import { CONSOLE_COOKIE } from '@pindocket/server/sessions/authenticate';
import { startSession } from '@pindocket/server/sessions/sessions';
import type { SessionKind } from '@pindocket/server/sessions/sessions.store';
import { parseSettings } from '@pindocket/server/settings';
import { execaNode } from 'execa';
import { apiClient } from '../apiClient';
import { codeIn } from '../testServer';

export type Site = Awaited<ReturnType<typeof startDemoSite>>;

/** The real server on its own copy of the demo installation, sending to its own mailbox. */
export async function startDemoSite() {
  const database = await scratchDatabase(process.env.DEMO_DATABASE);
  const mailbox = await startMailbox();
  const environment = {
    ...mailbox.environment,
    DATABASE_URL: database.url,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'pindocket-media-')),
    DOMAIN_ID: DEMO_DOMAIN,
    LOG_LEVEL: 'error',
    PORT: '0',
  };
  await cp(process.env.DEMO_MEDIA as string, environment.MEDIA_DIR, { recursive: true });
  const backend = await openBackend(parseSettings(environment));
  const processes = new AbortController();

  // A server has its own connections, so that the test's `backend` outlives a restart.
  async function serve(PORT: string) {
    const own = await openBackend(parseSettings({ ...environment, PORT }));
    const { origin, stop } = await startPreviewServer(own);
    return { origin, stop: () => stop().then(() => own.close()) };
  }
  let server: Awaited<ReturnType<typeof serve>> | undefined = await serve('0');
  const { origin } = server;

  async function stopServer() {
    await server?.stop();
    server = undefined;
  }
  const tokenFor = (kind: SessionKind, userId: string) =>
    startSession(backend.stores, { kind, userId, deviceId: randomUUID() });

  return {
    origin,
    backend,
    /** The settings of this installation, for a command that the test runs. */
    environment,
    /** Mail and SMS, newest first. */
    mailbox: mailbox.messages,
    /** Sends an invitation, and gives the code that arrived by SMTP. */
    invite: async (userId: string): Promise<string> =>
      codeIn(await invite(backend, mailbox, userId)),
    configure: (change: ConfigurationFile) =>
      applyConfiguration(backend.stores, parseConfiguration(configurationChangeSchema, change)),
    phoneOf: async (userId: string) =>
      apiClient(origin, { authorization: `Bearer ${await tokenFor('phone', userId)}` }),
    consoleOf: async (userId: string) =>
      apiClient(origin, { cookie: `${CONSOLE_COOKIE}=${await tokenFor('console', userId)}` }),
    stopServer,
    /** Starts the server again, on the same port. */
    startServer: async () => void (server = await serve(new URL(origin).port)),
    /** Starts another server of this installation as a process of its own, and gives its origin. */
    async startProcess() {
      const child = execaNode(new URL('serverEntry.ts', import.meta.url), {
        nodeOptions: ['--import', 'tsx'],
        env: environment,
        cancelSignal: processes.signal,
        stderr: 'inherit',
        reject: false,
      });
      return (await child.getOneMessage()) as string;
    },
    async stop() {
      processes.abort();
      await stopServer();
      await Promise.all([backend.close(), mailbox.stop()]);
      await database.drop();
      await rm(environment.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
