import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { keepTrying } from '@/offline/storage/keepTrying';
import { restoreSession, useSessionStore } from '@/store/session.store';
import { fontFiles } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

const REFUSALS_BEFORE_TELLING = 2;

/** Holds the splash screen until the fonts and the stored session are read. Neither needs a network. */
export function useStartUp(): 'starting' | 'locked' | 'ready' {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isRestored = useSessionStore((state) => state.isRestored);
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    const unmounted = new AbortController();
    let refusals = 0;
    void keepTrying(() => {
      if (refusals++ === REFUSALS_BEFORE_TELLING) setIsLocked(true);
      return restoreSession();
    }, unmounted.signal);
    return () => unmounted.abort();
  }, []);

  const canDraw = (hasFonts || fontError !== null) && (isRestored || isLocked);
  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  if (!canDraw) return 'starting';
  return isRestored ? 'ready' : 'locked';
}
