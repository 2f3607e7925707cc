import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { navigationRef } from '@/navigation/navigationRef';
import { type Destination, capturesFor } from '@/offline/media/captures';

/** A screen also unmounts unasked: when it crashes, or when Android closes the app's activity. */
const wasLeft = (routeKey: string) =>
  navigationRef.isReady() &&
  navigationRef.getRootState()?.routes.every(({ key }) => key !== routeKey);

/** One screen's captures. One that could not be saved waits for another try until the user leaves. */
export function useCaptures(destination: Destination) {
  const { key } = useRoute();
  const isForItem = 'itemId' in destination;
  const id = isForItem ? destination.itemId : destination.draftId;
  const captures = useMemo(
    () => capturesFor(isForItem ? { itemId: id } : { draftId: id }),
    [isForItem, id],
  );
  useEffect(
    () => () => {
      if (wasLeft(key)) void captures.dropUnrecorded();
    },
    [captures, key],
  );
  return captures;
}
