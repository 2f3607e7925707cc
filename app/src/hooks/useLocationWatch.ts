import { useEffect, useEffectEvent } from 'react';
import { getAdapters } from '@/device/adapters';
import type { Fix } from '@/device/place.adapters';
import { useIsForeground } from './useIsForeground';

/** Keeps GPS on only while it is wanted and the app is in front. A watch that fails stays silent. */
export function useLocationWatch(isWanted: boolean, onFix: (fix: Fix) => void): void {
  const isWatching = useIsForeground() && isWanted;
  const hear = useEffectEvent(onFix);

  useEffect(() => {
    if (!isWatching) return;
    const started = getAdapters()
      .location.watch((fix) => hear(fix))
      .catch(() => undefined);
    return () => void started.then((stop) => stop?.());
  }, [isWatching]);
}
