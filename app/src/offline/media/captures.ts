import { LIMITS, Problem, type UploadPayload, minutesExceeded, z } from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import { getAdapters } from '@/device/adapters';
import type { Picture } from '@/device/media/pictures';
import { t } from '@/i18n';
import { currentWorkspace } from '@/store/workspace.store';
import { ExplainedError } from '@/utils/describeError';
import { explainNotStored } from '../notStored';
import { outbox } from '../outbox/outbox';
import { type Extension, MIME_TYPES, clipPath, posterPath } from './captureFiles';
import { type DraftPhoto, draftPhotos } from './draftPhotos';
import { unsentPath } from './folders';
import { sourceAt } from './sources';
import { removeFiles } from './uploads';

export const destinationSchema = z.union([
  z.object({ itemId: z.string() }),
  z.object({ draftId: z.string() }),
]);
/** What a capture is for: an item, or the draft of a new one. */
export type Destination = z.infer<typeof destinationSchema>;

interface Capture extends Omit<UploadPayload, 'file' | 'thumbFile' | 'mimeType' | 'sizeBytes'> {
  uri: string;
  extension: Extension;
}

type KeptCapture = Omit<DraftPhoto, 'draftId'>;

async function keepPoster(clip: string, path: string): Promise<string> {
  const { files, video } = getAdapters();
  await files.adopt(await video.posterOf(await sourceAt(clip)), path);
  return path;
}

/** Moves the file out of the cache, which the system may empty. */
async function keepFile(
  destination: Destination,
  { uri, extension, ...described }: Capture,
): Promise<KeptCapture> {
  const minutes = minutesExceeded(described.type, described.durationMs);
  if (minutes) throw new ExplainedError(t('media.tooLong', { minutes }));

  const id = randomUUID();
  const moment = outbox.captureMoment();
  const { durationMs } = described;
  const file =
    durationMs !== undefined && 'itemId' in destination
      ? clipPath({ id, itemId: destination.itemId, durationMs, moment }, extension)
      : unsentPath(id, extension);
  try {
    const sizeBytes = await getAdapters().files.adopt(uri, file).catch(explainNotStored);
    if (sizeBytes > LIMITS.uploadBytes) {
      throw new ExplainedError(t('media.tooLarge', { megabytes: LIMITS.uploadBytes / 2 ** 20 }));
    }
    // A clip with no picture for the grid is still evidence.
    const thumbFile =
      described.type === 'video'
        ? await keepPoster(file, posterPath(id)).catch(() => undefined)
        : undefined;
    const payload = { ...described, file, thumbFile, sizeBytes, mimeType: MIME_TYPES[extension] };
    return { id, moment, payload };
  } catch (error) {
    await removeFiles({ file });
    throw error;
  }
}

const record = (destination: Destination, { id, moment, payload }: KeptCapture) =>
  'itemId' in destination
    ? outbox.queueUpload(destination.itemId, payload, { id, moment })
    : draftPhotos.put(id, { id, draftId: destination.draftId, payload, moment });

const sized = ({ uri, width, height }: Picture) => ({ uri, widthPx: width, heightPx: height });

/**
 * Each `save…` resolves with the attachment's ID, once its file and its record are safe on the phone.
 * A file whose record finds no room is kept, so that saving the same capture again finds it.
 */
export function capturesFor(destination: Destination) {
  const { closed } = currentWorkspace();
  const unrecorded = new Map<string, KeptCapture>();

  async function save(capture: Capture): Promise<string> {
    // What was still being prepared when its user left must not become the next user's work.
    if (closed.aborted) throw new Problem('session_ended');
    // A recorder may write its next clip to the same address.
    const key = `${capture.uri} ${capture.durationMs}`;
    const kept = unrecorded.get(key) ?? (await keepFile(destination, capture));
    unrecorded.delete(key);
    try {
      await record(destination, kept);
      return kept.id;
    } catch (error) {
      unrecorded.set(key, kept);
      throw error;
    }
  }

  return {
    /** The user has given up on whatever could not be recorded. */
    async dropUnrecorded() {
      const dropped = [...unrecorded.values()];
      unrecorded.clear();
      await Promise.allSettled(dropped.map(({ payload }) => removeFiles(payload)));
    },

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
