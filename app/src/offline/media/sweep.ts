import { getAdapters } from '@/device/adapters';
import { readDetails } from '../items';
import { outbox } from '../outbox/outbox';
import { clipIn } from './captureFiles';
import { draftPhotos } from './draftPhotos';
import { unsentFolder } from './folders';
import { pathsIn } from './uploads';

/** Far longer than the moment between a file's arrival and its record's. */
const GRACE_MS = 86_400_000;

async function hasArrived({ id, itemId }: { id: string; itemId: string }): Promise<boolean> {
  return (await readDetails(itemId))?.attachments.some((known) => known.id === id) ?? false;
}

/** Of the files that a kill left with no operation or draft to name them, queues clips and deletes the rest. */
export async function sweepUnsentFiles(): Promise<void> {
  const { files } = getAdapters();
  const folder = unsentFolder();
  const stored = await files.list(folder);
  await draftPhotos.whenLoaded();
  // Drafts are read first, since a photo moves from there to the outbox.
  const { records, unreadable } = draftPhotos.useStore.getState();
  const drafted = Object.values(records);
  const queued = await outbox.queuedUploads();
  // A record that cannot be read may name a file too.
  if (unreadable.length > 0 || folder !== unsentFolder()) return;

  const named = new Set([...drafted, ...queued].flatMap(({ payload }) => pathsIn(payload)));
  for (const clip of stored.flatMap((file) => clipIn(file, stored) ?? [])) {
    if (named.has(clip.payload.file) || (await hasArrived(clip))) continue;
    // Where there is still no room this rejects, and nothing is deleted.
    await outbox.queueUpload(clip.itemId, clip.payload, clip);
    for (const path of pathsIn(clip.payload)) named.add(path);
  }
  for (const { name, savedAt } of stored) {
    const path = `${folder}/${name}`;
    if (!named.has(path) && savedAt < Date.now() - GRACE_MS) await files.remove(path);
  }
}
