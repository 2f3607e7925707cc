import type { UploadPayload } from '@pindocket/contract';
import { uploadAttachment } from '@/api/attachments.api';
import { getAdapters } from '@/device/adapters';
import { setUploadHandler } from '../outbox/uploadHandler';
import { shelf } from './heldFiles';
import { posterKey, shareFile, sourceAt } from './sources';

type Paths = Pick<UploadPayload, 'file' | 'thumbFile'>;

export const pathsIn = ({ file, thumbFile }: Paths): string[] =>
  thumbFile ? [file, thumbFile] : [file];

export async function removeFiles(paths: Paths): Promise<void> {
  for (const path of pathsIn(paths)) await getAdapters().files.remove(path);
}

setUploadHandler({
  async send(op, attempt) {
    await sourceAt(op.payload.file);
    return uploadAttachment(op, attempt);
  },

  // The server holds the same bytes, so the phone's file becomes its offline copy.
  async release({ payload }, sent) {
    try {
      if (sent?.thumbUrl) await shelf().adopt(sent.url, payload.file);
      if (sent && payload.thumbFile) await shelf().adopt(posterKey(sent.url), payload.thumbFile);
    } finally {
      await removeFiles(payload);
    }
  },

  share: ({ itemId, payload }) => shareFile({ ...payload, itemId }),
});
