import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import proxy from '@fastify/http-proxy';
import { API_PREFIX } from '@pindocket/contract';
import { scratchDatabase } from '@pindocket/dev/database/databases';
import { startMailbox } from '@pindocket/dev/standIns/mailbox';
import { PROJECT_ROOT } from '@pindocket/dev/tools';
import { type ResultPromise, execa } from 'execa';
import Fastify from 'fastify';

export type ProductionSite = Awaited<ReturnType<typeof startProductionSite>>;

/** The production server allows no other origin, so the preview and the API are put behind one. */
async function joinToPreview(upstream: string) {
  const front = Fastify({ forceCloseConnections: true });
  await front.register(proxy, { upstream: process.env.PREVIEW_URL as string });
  await front.register(proxy, {
    upstream,
    prefix: API_PREFIX,
    rewritePrefix: API_PREFIX,
    websocket: true,
  });
  return { origin: await front.listen({ host: '127.0.0.1', port: 0 }), stop: () => front.close() };
}

/** The server is npm's grandchild, so its process ID comes from its log, as its port does. */
const whenListening = (server: ResultPromise) =>
  new Promise<{ origin: string; pid: number }>((resolve, reject) => {
    server.catch(reject);
    createInterface(server.stdout as Readable).on('line', (line) => {
      const origin = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (origin) resolve({ origin, pid: JSON.parse(line).pid });
    });
  });

/** `npm start` on an empty database, sending to its own mailbox. */
export async function startProductionSite() {
  const [database, mailbox] = await Promise.all([scratchDatabase(), startMailbox()]);
  const env = {
    ...mailbox.environment,
    DATABASE_URL: database.url,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'pindocket-media-')),
    DOMAIN_ID: 'estates.northgate.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const npm = (...words: string[]) => execa('npm', words, { cwd: PROJECT_ROOT, env });
  const server = npm('start');
  const { origin, pid } = await whenListening(server);
  const front = await joinToPreview(origin);

  return {
    origin,
    /** The preview, as an app that talks to this server. */
    appAddress: `${front.origin}/?api=${front.origin}`,
    /** Mail and SMS, newest first. */
    mailbox: mailbox.messages,
    admin: (...words: string[]) => npm('run', 'admin', '--', ...words),
    async stop() {
      await front.stop();
      process.kill(pid);
      await Promise.all([server, mailbox.stop()]);
      await database.drop();
      await rm(env.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
