import { LIMITS, Problem, type UploadPayload, minutesExceeded } from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getAdapters } from '@/device/adapters';
import type { Picture } from '@/device/media/pictures';
import { t } from '@/i18n';
import { currentWorkspace } from '@/store/workspace.store';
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

/** Where a recording went whose record could not be written, so that saving it again finds it. */
const unrecorded = new Map<string, string>();

/** Moves the file out of the cache, which the system may empty, and only then records it. */
async function store(destination: Destination, { uri, extension, ...described }: Capture) {
  const minutes = minutesExceeded(described.type, described.durationMs);
  if (minutes) throw new ExplainedError(t('media.tooLong', { minutes }));

  const id = randomUUID();
  const moment = outbox.captureMoment();
  const [file, poster] = [unsentPath(id, extension), unsentPath(id, 'poster.jpg')];
  const { files } = getAdapters();
  try {
    const movedTo = unrecorded.get(uri);
    const sizeBytes = await (movedTo ? files.move(movedTo, file) : files.adopt(uri, file));
    if (described.type === 'audio') unrecorded.set(uri, file);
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
    unrecorded.delete(uri);
    return id;
  } catch (error) {
    if (!unrecorded.has(uri)) await removeFiles({ file, thumbFile: poster });
    if (error instanceof ExplainedError) throw error;
    return explainNotStored(error);
  }
}

const sized = ({ uri, width, height }: Picture) => ({ uri, widthPx: width, heightPx: height });

/** Each resolves with the attachment's ID, once its file and its record are safe on the phone. */
export function capturesFor(destination: Destination) {
  const { closed } = currentWorkspace();
  // What was still being prepared when its session ended must not become the next user's work.
  const save = (capture: Capture) =>
    closed.aborted ? Promise.reject(new Problem('session_ended')) : store(destination, capture);

  return {
    savePhoto: (photo: Picture, annotatedFrom?: string) =>
      save({ ...sized(photo), type: 'photo', extension: 'jpg', annotatedFrom }),

    saveSignature: (picture: Picture, signerName?: string) =>
      save({ ...sized(picture), type: 'signature', extension: 'png', signerName }),

    saveVideo: (uri: string, durationMs: number) =>
      save({
        uri,
        durationMs,
        type: 'video',
        extension: /\.mov$/i.test(uri) ? 'mov' : 'mp4',
      }),

    saveVoice: (uri: string, durationMs: number) =>
      save({ uri, durationMs, type: 'audio', extension: 'm4a' }),
  };
}
