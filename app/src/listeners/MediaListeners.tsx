import { useEffect } from 'react';
import { onOwnWork } from '@/offline/items';
import { finishInterruptedPick } from '@/offline/media/gallery';
import { holdAttachments } from '@/offline/media/heldFiles';
import { sweepUnsentFiles } from '@/offline/media/sweep';
import '@/offline/media/uploads';
import { showError } from '@/utils/toast';

export function MediaListeners() {
  useEffect(() => {
    finishInterruptedPick().catch(showError);
    // Where the outbox cannot be read in full, no file is known to be an orphan.
    sweepUnsentFiles().catch(() => undefined);
    return onOwnWork((work) => void holdAttachments(work));
  }, []);
  return null;
}
