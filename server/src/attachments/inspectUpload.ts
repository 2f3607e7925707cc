import { type AttachmentType, Problem, minutesExceeded, type routes } from '@pindocket/contract';
import type { z } from 'zod';
import { type Format, readFormat } from '../media/formats';
import { type ImageSize, makeThumbnail, measureImage } from '../media/images';
import type { Upload } from '../media/receiveUpload';
import type { StagedFile, Staging } from '../media/staging';

export type AttachmentUpload = Upload<z.output<typeof routes.uploadAttachment.multipart>>;

export interface Content extends Format {
  size?: ImageSize;
  thumbnail?: StagedFile;
}

const PICTURES = ['jpg', 'png', 'webp'];

/** No format here can carry a script that a browser would run. */
const ACCEPTED: Record<AttachmentType, string[]> = {
  photo: PICTURES,
  signature: ['png'],
  video: ['mp4', 'mov', 'm4v', '3gp', 'webm'],
  audio: ['m4a', 'mp4', 'aac', 'mp3', 'wav', 'ogg', 'opus', '3gp', 'webm'],
  document: ['pdf', ...PICTURES, 'tif', 'docx', 'xlsx', 'pptx', 'odt', 'ods', 'rtf', 'dwg'],
};

/** Reads what an uploaded file really is, and refuses one that is not what its type says. */
export async function inspectUpload(
  { fields: { type, durationMs }, file }: AttachmentUpload,
  staging: Staging,
): Promise<Content> {
  const minutes = minutesExceeded(type, durationMs);
  if (minutes) throw Problem.inFields('too_large', { durationMs: `At most ${minutes} minutes` });

  const format = await readFormat(file.path, ACCEPTED[type]);
  // Recorders put sound in the same containers as film, under the same header.
  if (type === 'audio') return { ...format, mimeType: format.mimeType.replace(/^video/, 'audio') };
  if (!PICTURES.includes(format.extension)) return format;
  const size = await measureImage(file.path);
  return { ...format, size, thumbnail: await staging.receive([await makeThumbnail(file.path)]) };
}
