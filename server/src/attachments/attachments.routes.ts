import { Problem, routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { keepIncomingSwept } from '../media/incoming';
import { receiveUpload } from '../media/receiveUpload';
import { sendMedia } from '../media/sendMedia';
import { withStaging } from '../media/staging';
import { openForContribution } from '../parts/contributions';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { addAttachment } from './addAttachment';

async function openAttachment(work: Work, params: { id: string; attachmentId: string }) {
  const { item } = await openItem(work, params.id);
  const attachment = await work.stores.parts.find('attachments', item.id, params.attachmentId);
  if (!attachment) throw new Problem('not_found');
  return attachment;
}

export async function serveAttachments(api: Api): Promise<void> {
  const { mediaDir } = api.backend.settings;
  await keepIncomingSwept(api.app, mediaDir);

  api.handle(routes.uploadAttachment, async ({ params }, call) => {
    const sentAt = Date.now();
    // Refuses before any byte reaches the disk. The right is checked again when the file is whole.
    await openForContribution(call, params.id);
    return withStaging(mediaDir, async (staging) => {
      const upload = await receiveUpload(call.request, routes.uploadAttachment.multipart, staging);
      return addAttachment(call, params.id, upload, staging, sentAt);
    });
  });

  api.handle(routes.getAttachmentFile, async ({ params }, call) => {
    const { record, internal } = await openAttachment(call, params);
    const { mimeType, fileName: downloadName } = record;
    return sendMedia(call.reply, mediaDir, { file: internal.file, mimeType, downloadName });
  });

  api.handle(routes.getAttachmentThumbnail, async ({ params }, call) => {
    const { thumbFile } = (await openAttachment(call, params)).internal;
    if (!thumbFile) throw new Problem('not_found');
    return sendMedia(call.reply, mediaDir, { file: thumbFile, mimeType: 'image/jpeg' });
  });
}
