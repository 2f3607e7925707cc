import { hash } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import {
  type ImportEvent,
  type ImportReport,
  Problem,
  importHindrance,
  routes,
} from '@pindocket/contract';
import type { Api, Call } from '../http/api';
import { receiveUpload } from '../media/receiveUpload';
import { type Staging, withStaging } from '../media/staging';
import { repeatKeyOf, writeOnce } from '../repeats/writeOnce';
import { exportItems } from './exportItems';
import { importFile, previewImport } from './importFile';

const REFUSALS_IN_AN_ANSWER = 5000;

const shortened = (report: ImportReport): ImportReport => ({
  ...report,
  refusals: report.refusals.slice(0, REFUSALS_IN_AN_ANSWER),
});

async function receiveImport({ request }: Call, serviceId: string, staging: Staging) {
  const { fields, file, fileName } = await receiveUpload(
    request,
    routes.importItems.multipart,
    staging,
  );
  const { options = {} } = fields;
  const fingerprint = hash('sha256', JSON.stringify([serviceId, file.sha256, options]));
  return { serviceId, path: file.path, fileName, options, fingerprint };
}

/** Whoever closes the page cannot learn how the import ended, so it ends with nothing written. */
function stopIfAbandoned({ request }: Call): void {
  if (request.socket.destroyed)
    throw new Problem('invalid_request', { message: 'The import was cut off' });
}

export function serveTransfer(api: Api): void {
  const { stores, settings } = api.backend;

  api.handle(routes.previewImport, ({ params }, call) =>
    withStaging(settings.mediaDir, async (staging) => {
      const received = await receiveImport(call, params.id, staging);
      return shortened(
        await previewImport(call, { ...received, onProgress: () => stopIfAbandoned(call) }),
      );
    }),
  );

  api.handle(routes.importItems, async ({ params }, call) => {
    const { request, reply } = call;
    // Until the first line has gone out, a failure is an ordinary answer with its own status.
    let lines: PassThrough | undefined;
    const tell = (event: ImportEvent) => {
      if (!lines) {
        lines = new PassThrough();
        void reply.type('text/plain; charset=utf-8').header('x-accel-buffering', 'no').send(lines);
      }
      lines.write(`${JSON.stringify(event)}\n`);
    };

    try {
      const report = await withStaging(settings.mediaDir, async (staging) => {
        const { fingerprint, ...received } = await receiveImport(call, params.id, staging);
        const repeat = repeatKeyOf(request);
        return writeOnce(call, repeat && { ...repeat, fingerprint }, async (work) => {
          const made = await importFile(work, {
            ...received,
            onProgress(progress) {
              stopIfAbandoned(call);
              tell({ progress });
            },
          });
          const message = importHindrance(made, received.options);
          if (message) throw new Problem('invalid_file', { message });
          return shortened(made);
        });
      });
      await stores.items
        .tune()
        .catch((err: unknown) => request.log.error({ err }, 'Tuning failed after an import'));
      tell({ report });
    } catch (error) {
      if (!lines) throw error;
      if (!(error instanceof Problem)) request.log.error({ err: error }, 'An import failed');
      tell({ problem: (error instanceof Problem ? error : new Problem('server_error')).toJSON() });
    }
    lines?.end();
    return reply;
  });

  api.handle(routes.exportItems, async ({ params, query }, call) => {
    const pieces = await exportItems(call, params.id, query);
    return call.reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${params.id}-${call.actor.today}.csv"`)
      .send(Readable.from(pieces));
  });
}
