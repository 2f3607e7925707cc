import {
  type ImagePickerAsset,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  VideoExportPreset,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { getAdapters } from '@/device/adapters';
import { toPhoto } from '@/device/media/pictures';
import { t } from '@/i18n';
import { holdingSession } from '@/store/session.store';
import { ExplainedError, describeError } from '@/utils/describeError';
import { showToast } from '@/utils/toast';
import { createRecordStore } from '../recordStore';
import { type Destination, capturesFor, destinationSchema } from './captures';
import { whileAddingPhotos } from './draftPhotos';

const MOST_AT_ONCE = 30;
const OPEN = 'open';

/** What the open picker is for. Android may kill the app while the picker is in front. */
const picks = createRecordStore('picks', destinationSchema);

async function addAsset(
  { savePhoto, saveVideo }: ReturnType<typeof capturesFor>,
  asset: ImagePickerAsset,
): Promise<string> {
  if (asset.type === 'video') return saveVideo(asset.uri, getAdapters().video.durationMsOf(asset));
  const photo = await toPhoto(asset.uri).catch(() => {
    throw new ExplainedError(t('media.unreadablePicture'));
  });
  return savePhoto(photo);
}

/** One at a time, since a decoded photo is large. A refused file does not hold back the others. */
async function addAll(destination: Destination, assets: readonly ImagePickerAsset[]) {
  const refusals: string[] = [];
  const captures = capturesFor(destination);
  await whileAddingPhotos(async () => {
    for (const asset of assets) {
      await addAsset(captures, asset).catch((error: unknown) =>
        refusals.push([asset.fileName, describeError(error)].filter(Boolean).join(': ')),
      );
    }
  });
  // The originals are still in the gallery.
  await captures.dropUnrecorded();
  const count = assets.length - refusals.length;
  if (refusals.length === 0) return showToast(t('media.added', { count }));
  const summary = assets.length > 1 ? t('media.addedSome', { count, total: assets.length }) : '';
  showToast(`${summary} ${refusals[0]}`.trim(), { tone: 'danger' });
}

async function pickAndAdd(destination: Destination): Promise<void> {
  await picks.put(OPEN, destination);
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'itemId' in destination ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: true,
      selectionLimit: MOST_AT_ONCE,
      orderedSelection: true,
      // An iPhone's own HEIC and HEVC do not open in every browser.
      preferredAssetRepresentationMode: Representation.Compatible,
      videoExportPreset: VideoExportPreset.H264_960x540,
    });
    if (assets?.length) await addAll(destination, assets);
  } finally {
    await picks.remove(OPEN);
  }
}

async function addPending(destination: Destination): Promise<void> {
  const result = await getPendingResultAsync().catch(() => null);
  if (result && 'assets' in result) {
    if (result.assets) await addAll(destination, result.assets);
  } else {
    const item = 'itemId' in destination ? destination.itemId : t('media.yourDraft');
    showToast(t('media.pickAgain', { item }), { tone: 'danger' });
  }
  await picks.remove(OPEN);
}

export const addFromGallery = (destination: Destination): Promise<void> =>
  holdingSession(() => pickAndAdd(destination));

/** After a kill during a pick: adds what was chosen, or else asks for it again. */
export async function finishInterruptedPick(): Promise<void> {
  await picks.whenLoaded();
  const destination = picks.useStore.getState().records[OPEN];
  if (destination) await holdingSession(() => addPending(destination));
}
