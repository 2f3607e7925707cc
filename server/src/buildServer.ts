import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { LIMITS } from '@pindocket/contract';
import { serveAttachments } from './attachments/attachments.routes';
import type { Backend } from './backend';
import { serveChecklist } from './checklist/checklist.routes';
import { serveComments } from './comments/comments.routes';
import { serveConfiguration } from './configuration/configuration.routes';
import { serveConsole } from './console/console.routes';
import { serveHistory } from './history/history.routes';
import { type Api, createApi } from './http/api';
import { loggerOptions, logRequests } from './http/logging';
import { serveOpenApi } from './http/openApi';
import { answerNotFound, answerWithProblem } from './http/problems';
import { serveInbox } from './inbox/inbox.routes';
import { serveItems } from './items/items.routes';
import { serveJobs } from './jobs/serveJobs';
import { serveLayouts } from './layouts/layouts.routes';
import { serveLive } from './live/serveLive';
import { serveOffline } from './offline/offline.routes';
import { servePositions } from './positions/positions.routes';
import { serveRecords } from './records/records.routes';
import { serveScan } from './scan/scan.routes';
import { serveSessions } from './sessions/sessions.routes';
import { serveTransfer } from './transfer/transfer.routes';

const FEATURES: ((api: Api) => void | Promise<void>)[] = [
  serveOpenApi,
  serveSessions,
  serveConfiguration,
  serveItems,
  serveHistory,
  serveComments,
  serveChecklist,
  serveAttachments,
  serveLayouts,
  servePositions,
  serveScan,
  serveInbox,
  serveOffline,
  serveRecords,
  serveTransfer,
  serveConsole,
  serveLive,
  serveJobs,
];

/** The whole server on the given backend, not yet listening. Closing it leaves the backend open. */
export async function buildServer(backend: Backend): Promise<FastifyInstance> {
  const { settings } = backend;
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: LIMITS.jsonBytes,
    return503OnClosing: false,
    frameworkErrors: answerWithProblem,
  });
  app.setErrorHandler(answerWithProblem);
  app.setNotFoundHandler(answerNotFound);
  if (settings.logLevel === 'debug') logRequests(app);
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 20 } });

  const api = await createApi(app, backend);
  for (const serve of FEATURES) await serve(api);
  return app;
}
