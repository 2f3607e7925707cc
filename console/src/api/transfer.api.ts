import {
  type ImportEvent,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  Problem,
  importEventSchema,
  routes,
} from '@pindocket/contract';
import { request } from './client';

export interface Upload {
  serviceId: string;
  file: File;
  options: ImportOptions;
}

const inputOf = ({ serviceId, file, options }: Upload) => ({
  params: { id: serviceId },
  parts: { options: JSON.stringify(options), file },
});

/** What follows the last line break has not all arrived. */
const latestEvent = (lines: string): ImportEvent =>
  importEventSchema.parse(JSON.parse(lines.split('\n').at(-2) ?? '{}'));

export const previewImport = (upload: Upload, signal: AbortSignal): Promise<ImportReport> =>
  request(routes.previewImport, { ...inputOf(upload), signal });

export async function runImport(
  upload: Upload,
  idempotencyKey: string,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const answer = await request(routes.importItems, {
    ...inputOf(upload),
    idempotencyKey,
    onDownloadProgress({ event }) {
      const { responseText } = (event as ProgressEvent<XMLHttpRequest>).target ?? {};
      const { progress } = latestEvent(responseText?.startsWith('{') ? responseText : '');
      if (progress) onProgress(progress);
    },
  });
  const { report, problem } = latestEvent(String(answer));
  if (report) return report;
  throw new Problem(problem?.code ?? 'server_error', problem);
}
