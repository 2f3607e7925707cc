import type { Attachment, UploadPayload } from '@pindocket/contract';
import { serverSource } from '@/api/attachments.api';
import { getAdapters } from '@/device/adapters';
import type { MediaSource } from '@/device/media/fileStore';
import { t } from '@/i18n';
import { ExplainedError } from '@/utils/describeError';
import { needNetwork } from '../queryClient';
import { obtainFile, shelf } from './heldFiles';

/** Where an attachment's bytes are: in `file` until the server confirms them, and then at `url`. */
export type Whereabouts = Pick<Attachment, 'type'> &
  Partial<Pick<Attachment, 'url' | 'thumbUrl'> & Pick<UploadPayload, 'file' | 'thumbFile'>>;

/** The server makes no picture of a video, so the phone keeps its own. */
export const posterKey = (url: string): string => `${url}/poster`;

export async function sourceAt(path: string): Promise<MediaSource> {
  const uri = await getAdapters().files.uriOf(path);
  if (!uri) throw new ExplainedError(t('media.fileMissing'));
  return { uri };
}

export const wholeFile = async ({ file, url = '' }: Omit<Whereabouts, 'type'>) =>
  sourceAt(file ?? (await obtainFile(url)));

export async function playable({ file, url = '' }: Whereabouts): Promise<MediaSource> {
  if (file) return sourceAt(file);
  needNetwork();
  return getAdapters().files.stream(serverSource(url));
}

const obtainPoster = (url: string) =>
  shelf().obtain(posterKey(url), async (path) => {
    const { files, video } = getAdapters();
    needNetwork();
    await files.adopt(await video.posterOf(serverSource(url)), path);
  });

async function thumbnailPath({ type, file, thumbFile, url = '', thumbUrl }: Whereabouts) {
  if (type === 'audio') return undefined;
  if (type === 'video') return file ? thumbFile : obtainPoster(url);
  if (file || !thumbUrl) return file;
  // A photo that was taken on this phone is its own thumbnail.
  return (await shelf().find(thumbUrl)) ?? (await shelf().find(url)) ?? obtainFile(thumbUrl);
}

export async function thumbnail(media: Whereabouts): Promise<MediaSource | null> {
  const path = await thumbnailPath(media);
  return path ? sourceAt(path) : null;
}

export async function shareFile(
  media: Whereabouts & Pick<Attachment, 'mimeType' | 'fileName' | 'itemId'>,
): Promise<void> {
  const { type, file, url = '', mimeType, itemId } = media;
  const path = file ?? (await obtainFile(url));
  await sourceAt(path);
  // A capture's own name is a random ID.
  const extension = (media.fileName ?? file ?? mimeType).split(/[./]/).at(-1);
  const fileName = (type === 'document' && media.fileName) || `${itemId}-${type}.${extension}`;
  await getAdapters().files.share(path, { fileName, mimeType });
}
