import { getAdapters } from '@/device/adapters';
import { outbox } from '../outbox/outbox';
import { draftPhotos } from './draftPhotos';
import { unsentFolder } from './folders';
import { pathsIn } from './uploads';

/** Far longer than the moment between a file's arrival and its record's. */
const GRACE_MS = 86_400_000;

/** Deletes the files that a kill left with no operation or draft to name them. */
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
  for (const { name, savedAt } of stored) {
    const path = `${folder}/${name}`;
    if (!named.has(path) && savedAt < Date.now() - GRACE_MS) await files.remove(path);
  }
}
