import { momentSchema, uploadPayloadSchema, z } from '@pindocket/contract';
import { outbox } from '../outbox/outbox';
import { createRecordStore } from '../recordStore';
import { createTurns } from '../storage/inTurn';
import { removeFiles } from './uploads';

const draftPhotoSchema = z.object({
  id: z.string(),
  draftId: z.string(),
  payload: uploadPayloadSchema,
  moment: momentSchema,
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** Photos of items that do not exist yet. */
export const draftPhotos = createRecordStore('draftPhotos', draftPhotoSchema);

export const photosOfDraft = (draftId: string, { records } = draftPhotos.useStore.getState()) =>
  Object.values(records)
    .filter((photo) => photo.draftId === draftId)
    .sort((a, b) => a.moment.steady - b.moment.steady);

/** Preparing a gallery's photos takes seconds, in which their draft may be sent or discarded. */
export const whileAddingPhotos = createTurns();

async function allPhotosOf(draftId: string): Promise<DraftPhoto[]> {
  await whileAddingPhotos(draftPhotos.whenLoaded);
  return photosOfDraft(draftId);
}

/** Hands a draft's photos to the outbox with the times at which they were taken. Safe to repeat. */
export async function queueDraftPhotos(draftId: string, itemId: string): Promise<void> {
  for (const { id, payload, moment } of await allPhotosOf(draftId)) {
    await outbox.queueUpload(itemId, payload, { id, moment });
    await draftPhotos.remove(id);
  }
}

export async function removeDraftPhoto({ id, payload }: DraftPhoto): Promise<void> {
  await draftPhotos.remove(id);
  await removeFiles(payload);
}

export async function discardDraftPhotos(draftId: string): Promise<void> {
  for (const photo of await allPhotosOf(draftId)) await removeDraftPhoto(photo);
}
