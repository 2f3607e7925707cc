import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { currentRouteKey } from '@/navigation/navigationRef';

export interface OpenSheet {
  id: number;
  /** The screen that it lies over. */
  routeKey: string | undefined;
  content: ReactNode;
  dismiss: () => void;
}

export const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let lastId = 0;

/**
 * Shows a `Sheet` over any that are open. Resolves with what its content hands to `close`, or with
 * `undefined` when the user dismisses it or leaves the screen.
 */
export function presentSheet<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (result?: Result) => {
      useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open.id !== id) }));
      resolve(result);
    };
    const sheet = {
      id,
      routeKey: currentRouteKey(),
      content: render(close),
      dismiss: () => close(),
    };
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}
