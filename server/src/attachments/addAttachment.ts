import { type Attachment, Problem, isFinalStatus, pathOf, routes } from '@pindocket/contract';
import type { Staging } from '../media/staging';
import { openForContribution, recordContribution, timesOf } from '../parts/contributions';
import type { Work } from '../rights/actor';
import { type AttachmentUpload, inspectUpload } from './inspectUpload';

/** The attachment that this same upload made before. Other content under its ID is refused. */
async function findRepeat(
  { stores, actor }: Work,
  itemId: string,
  { fields, file }: AttachmentUpload,
): Promise<Attachment | undefined> {
  const first = await stores.parts.find('attachments', itemId, fields.id);
  if (!first) return undefined;
  const { record, internal } = first;
  const isSame =
    internal.sha256 === file.sha256 &&
    record.createdBy === actor.userId &&
    record.type === fields.type &&
    record.signerName === (fields.signerName || undefined) &&
    record.annotatedFrom === fields.annotatedFrom;
  if (!isSame) throw new Problem('key_reused');
  return record;
}

/**
 * Stores a staged file as an item's attachment, once for each ID. The slow picture work comes before
 * the item is locked, and the bytes are safe on disk before the record that names them commits.
 */
export async function addAttachment(
  { stores, actor }: Work,
  itemId: string,
  upload: AttachmentUpload,
  staging: Staging,
  sentAt = Date.now(),
): Promise<Attachment> {
  const { fields, file, fileName } = upload;
  const { ageMs, signerName, ...label } = fields;
  const { extension, mimeType, size, thumbnail } = await inspectUpload(upload, staging);

  return stores.transaction(async (transaction) => {
    const work = { stores: transaction, actor };
    const opened = await openForContribution(work, itemId, 'update');
    const { service, item } = opened;
    const repeat = await findRepeat(work, item.id, upload);
    if (repeat) return repeat;

    const params = { id: item.id, attachmentId: label.id };
    const record: Attachment = {
      ...label,
      ...size,
      itemId: item.id,
      url: pathOf(routes.getAttachmentFile, params),
      thumbUrl: thumbnail && pathOf(routes.getAttachmentThumbnail, params),
      mimeType,
      sizeBytes: file.sizeBytes,
      fileName: fileName && `${fileName.replace(/\.[a-z]\w{1,4}$/i, '')}.${extension}`,
      signerName: signerName || undefined,
      createdBy: actor.userId,
      createdByName: actor.installation.nameOf(actor.userId),
      createdAt: new Date().toISOString(),
      // The age was true when sending began, which on a slow link is minutes ago.
      capturedAt: timesOf(ageMs, sentAt).capturedAt,
      late: isFinalStatus(service, item.status),
      uploadState: 'done',
    };
    const internal = {
      sha256: file.sha256,
      file: await staging.keep(file, extension),
      thumbFile: thumbnail && (await staging.keep(thumbnail, 'jpg')),
    };
    await transaction.parts.put('attachments', [{ record, internal }]);
    await recordContribution(work, opened, { kind: 'attachment', label: label.type });
    return record;
  });
}
