import { useEffect, useMemo } from 'react';
import { type Destination, capturesFor } from '@/offline/media/captures';

/** One screen's captures. One that could not be saved waits for another try until the screen goes. */
export function useCaptures(destination: Destination) {
  const isForItem = 'itemId' in destination;
  const id = isForItem ? destination.itemId : destination.draftId;
  const captures = useMemo(
    () => capturesFor(isForItem ? { itemId: id } : { draftId: id }),
    [isForItem, id],
  );
  useEffect(() => () => void captures.dropUnrecorded(), [captures]);
  return captures;
}
