import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue } from 'react';

/** Under another screen, changes are drawn in the background, so that the screen on top paints first. */
export function DeferredWhenCovered({ children }: PropsWithChildren) {
  const deferred = useDeferredValue(children);
  return useIsFocused() ? children : deferred;
}
