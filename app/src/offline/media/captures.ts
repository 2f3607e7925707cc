import { LIMITS, type UploadPayload, minutesExceeded } from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getAdapters } from '@/device/adapters';
import type { Picture } from '@/device/media/pictures';
import { t } from '@/i18n';
import { ExplainedError } from '@/utils/describeError';
import { explainNotStored } from '../notStored';
import { outbox } from '../outbox/outbox';
import { draftPhotos } from './draftPhotos';
import { unsentPath } from './folders';
import { sourceAt } from './sources';
import { removeFiles } from './uploads';

export const destinationSchema = z.union([
  z.object({ itemId: z.string() }),
  z.object({ draftId: z.string() }),
]);
/** What a capture is for: an item, or the draft of a new one. */
export type Destination = z.infer<typeof destinationSchema>;

const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  m4a: 'audio/mp4',
};

interface Capture extends Omit<UploadPayload, 'file' | 'thumbFile' | 'mimeType' | 'sizeBytes'> {
  uri: string;
  extension: keyof typeof MIME_TYPES;
}

async function keepPoster(clip: string, path: string): Promise<string> {
  const { files, video } = getAdapters();
  await files.adopt(await video.posterOf(await sourceAt(clip)), path);
  return path;
}

/** Moves the file out of the cache, which the system may empty, and only then records it. */
async function save(destination: Destination, { uri, extension, ...described }: Capture) {
  const minutes = minutesExceeded(described.type, described.durationMs);
  if (minutes) throw new ExplainedError(t('media.tooLong', { minutes }));

  const id = randomUUID();
  const moment = outbox.captureMoment();
  const [file, poster] = [unsentPath(id, extension), unsentPath(id, 'poster.jpg')];
  try {
    const sizeBytes = await getAdapters().files.adopt(uri, file);
    if (sizeBytes > LIMITS.uploadBytes) {
      throw new ExplainedError(t('media.tooLarge', { megabytes: LIMITS.uploadBytes / 2 ** 20 }));
    }
    // A clip with no picture for the grid is still evidence.
    const thumbFile =
      described.type === 'video'
        ? await keepPoster(file, poster).catch(() => undefined)
        : undefined;
    const payload = { ...described, file, thumbFile, sizeBytes, mimeType: MIME_TYPES[extension] };
    if ('itemId' in destination)
      await outbox.queueUpload(destination.itemId, payload, { id, moment });
    else await draftPhotos.put(id, { id, draftId: destination.draftId, payload, moment });
    return id;
  } catch (error) {
    await removeFiles({ file, thumbFile: poster });
    if (error instanceof ExplainedError) throw error;
    return explainNotStored(error);
  }
}

const sized = ({ uri, width, height }: Picture) => ({ uri, widthPx: width, heightPx: height });

/** Each resolves with the attachment's ID, once its file and its record are safe on the phone. */
export const capturesFor = (destination: Destination) => ({
  savePhoto: (photo: Picture, annotatedFrom?: string) =>
    save(destination, { ...sized(photo), type: 'photo', extension: 'jpg', annotatedFrom }),

  saveSignature: (picture: Picture, signerName?: string) =>
    save(destination, { ...sized(picture), type: 'signature', extension: 'png', signerName }),

  saveVideo: (uri: string, durationMs: number) =>
    save(destination, {
      uri,
      durationMs,
      type: 'video',
      extension: /\.mov$/i.test(uri) ? 'mov' : 'mp4',
    }),

  saveVoice: (uri: string, durationMs: number) =>
    save(destination, { uri, durationMs, type: 'audio', extension: 'm4a' }),
});
