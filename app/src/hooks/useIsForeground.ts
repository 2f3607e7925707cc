import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Still true while iOS lays a system dialog over the app. */
const isForeground = (): boolean => AppState.currentState !== 'background';

export const useIsForeground = (): boolean => useSyncExternalStore(subscribe, isForeground);
