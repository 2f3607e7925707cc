import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getAdapters } from '@/device/adapters';
import type { Fix } from '@/device/place.adapters';
import { useTrackingStore } from '@/store/tracking.store';
import { useIsForeground } from './useIsForeground';
import { useLocationWatch } from './useLocationWatch';

/** After this the screen says that there is no position, though it goes on listening. */
const PATIENCE_MS = 10_000;

export type OwnPosition =
  { status: 'found'; fix: Fix } | { status: 'searching' | 'notFound' | 'refused'; fix?: undefined };

/** Asks once, then notices a change made in system settings or by turning tracking on. */
function useLocationAllowed(): boolean | undefined {
  const [isAllowed, setAllowed] = useState<boolean>();
  const isForeground = useIsForeground();
  const trackingAccess = useTrackingStore((state) => state.access);
  const hasAsked = isAllowed !== undefined;

  useEffect(() => {
    getAdapters()
      .location.ask('foreground')
      .then(setAllowed, () => setAllowed(false));
  }, []);

  useEffect(() => {
    if (!hasAsked || !isForeground) return;
    getAdapters()
      .location.readAccess()
      .then((access) => setAllowed(access !== 'none'))
      .catch(() => undefined);
  }, [hasAsked, isForeground, trackingAccess]);

  return isAllowed;
}

export function useOwnPosition(): OwnPosition {
  const isAllowed = useLocationAllowed();
  const [fix, setFix] = useState<Fix>();
  const [isOverdue, setOverdue] = useState(false);

  useLocationWatch(useIsFocused() && isAllowed === true, setFix);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [isAllowed]);

  if (isAllowed === false) return { status: 'refused' };
  if (fix) return { status: 'found', fix };
  return { status: isOverdue ? 'notFound' : 'searching' };
}
