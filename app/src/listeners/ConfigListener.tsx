import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { refreshStaleConfig } from '@/store/config.store';

/** Picks up the administrator's changes at start, on return to the app, and once back online. */
export function ConfigListener() {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    refreshStaleConfig();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshStaleConfig();
    });
    return () => appState.remove();
  }, [isOnline]);
  return null;
}
