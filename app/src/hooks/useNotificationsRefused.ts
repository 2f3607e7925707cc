import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getAdapters } from '@/device/adapters';

/** Asks again on each return to the app, since the user changes it in system settings. */
export function useNotificationsRefused(): boolean {
  const [isRefused, setIsRefused] = useState(false);
  useEffect(() => {
    const { notifier } = getAdapters();
    const ask = () => void notifier.isRefused().then(setIsRefused, () => undefined);
    ask();
    const appState = AppState.addEventListener('change', ask);
    return () => appState.remove();
  }, []);
  return isRefused;
}
