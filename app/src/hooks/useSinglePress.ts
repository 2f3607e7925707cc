import { useRef } from 'react';
import { showError } from '@/utils/toast';

export type PressHandler = () => unknown;

/** Ignores further presses until the promise that the handler returns has settled. */
export function useSinglePress(onPress: PressHandler | undefined): () => void {
  const isRunning = useRef(false);
  return () => {
    if (isRunning.current) return;
    const outcome = onPress?.();
    if (!(outcome instanceof Promise)) return;
    isRunning.current = true;
    void outcome.catch(showError).finally(() => {
      isRunning.current = false;
    });
  };
}
