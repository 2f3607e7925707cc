import { readFile } from 'node:fs/promises';
import type { Backend } from '@pindocket/server/backend';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { answerWithProblem } from '@pindocket/server/http/problems';
import { sendAnnouncement } from '@pindocket/server/inbox/sendAnnouncement';
import { systemActor } from '@pindocket/server/rights/actor';
import Fastify from 'fastify';
import type { DevOptions } from '../devOptions';
import type { Mailbox } from '../standIns/mailbox';
import { invite } from './invite';
import { newestWorkOrder, sampleLabels } from './labels';

const FILES = [
  { url: '/', file: 'index.html', type: 'text/html' },
  { url: '/desk.css', file: 'desk.css', type: 'text/css' },
  { url: '/desk.js', file: 'desk.js', type: 'text/javascript' },
];

interface ForUser {
  Params: { userId: string };
}

type DeskOptions = Pick<DevOptions, 'deskPort' | 'apiUrl' | 'previewUrl'>;

/** The desk hands out sign-in codes, so it stays on loopback even when the API does not. */
export async function startDesk(options: DeskOptions, backend: Backend, mailbox: Mailbox) {
  const { stores } = backend;
  const desk = Fastify({ forceCloseConnections: true });
  desk.setErrorHandler(answerWithProblem);
  // No route takes a body, so whatever a script sends as one is let through.
  desk.removeAllContentTypeParsers();
  desk.addContentTypeParser('*', (_request, _body, done) => done(null));

  for (const { url, file, type } of FILES) {
    desk.get(url, async (_, reply) =>
      reply.type(type).send(await readFile(new URL(`page/${file}`, import.meta.url), 'utf8')),
    );
  }

  desk.get('/overview', async () => {
    const installation = await loadInstallation(stores);
    const job = await newestWorkOrder(stores, installation);
    return {
      consoleUrl: options.apiUrl,
      previewUrl: options.previewUrl,
      people: installation.configuration.users.map(({ id }) => installation.person(id)),
      labels: await sampleLabels(job),
      itemRef: job && { serviceId: job.serviceId, itemId: job.id },
    };
  });

  desk.get('/mail', () => mailbox.messages);

  desk.post<ForUser>('/invite/:userId', async ({ params }) => ({
    link: await invite(backend, mailbox, params.userId),
  }));

  desk.post<ForUser>('/push/:userId', async ({ params: { userId } }) => {
    const installation = await loadInstallation(stores);
    const message = {
      to: { userId },
      title: 'Test message',
      body: 'Sent from the dev desk through the server.',
      itemId: (await newestWorkOrder(stores, installation))?.id,
    };
    await stores.transaction((transaction) =>
      sendAnnouncement({ stores: transaction, actor: systemActor(installation) }, message),
    );
    return { ok: true };
  });

  const origin = await desk.listen({ host: '127.0.0.1', port: options.deskPort });
  return { origin, stop: () => desk.close() };
}
