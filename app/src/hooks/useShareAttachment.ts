import { useState } from 'react';
import { shareFile } from '@/offline/media/sources';
import type { ShownAttachment } from '@/offline/outbox/overlay';
import { whereaboutsOf } from './useMediaSource';

/** Hands an attachment to another app, downloading it first unless it is on the phone. */
export function useShareAttachment(attachment: ShownAttachment) {
  const [isSharing, setIsSharing] = useState(false);

  function share(): Promise<void> {
    setIsSharing(true);
    return shareFile({ ...attachment, ...whereaboutsOf(attachment) }).finally(() =>
      setIsSharing(false),
    );
  }

  return { share, isSharing };
}
