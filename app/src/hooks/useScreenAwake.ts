import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Nobody touches the screen while recording, and a phone that locks itself cuts the recording short. */
export function useScreenAwake(isNeeded: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isNeeded) return;
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [isNeeded, tag]);
}
