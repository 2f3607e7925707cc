import { useEffect } from 'react';
import { getAdapters } from '@/device/adapters';
import { onOwnWork } from '@/offline/items';
import { finishInterruptedPick } from '@/offline/media/gallery';
import { sweepUnsentFiles } from '@/offline/media/sweep';
import '@/offline/media/uploads';
import { holdFilesOf } from '@/offline/media/workFiles';
import { onUnregister } from '@/store/session.store';
import { showError } from '@/utils/toast';

// The system empties the cache by itself, but only once the phone is nearly full.
const dropLeftovers = () =>
  getAdapters()
    .files.dropLeftovers()
    .catch(() => undefined);

onUnregister(dropLeftovers);

export function MediaListeners() {
  useEffect(() => {
    finishInterruptedPick().then(dropLeftovers, showError);
    // Where the outbox cannot be read in full, no file is known to be an orphan.
    sweepUnsentFiles().catch(() => undefined);
    return onOwnWork((work) => void holdFilesOf(work));
  }, []);
  return null;
}
