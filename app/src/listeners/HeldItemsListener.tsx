import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshHeld } from '@/offline/items';
import { useConfigStore } from '@/store/config.store';
import { isOnline, useConnectionStore } from '@/store/connection.store';
import { onClearCache } from '@/store/session.store';
import { useWorkspace } from '@/store/workspace.store';

/** Home draws and settles before any held item is read. */
const AFTER_START_MS = 800;
const EVERY_MS = 10 * 60_000;
const FRESH_FOR_MS = 60_000;

/** Keeps the phone ready for the basement without being asked. */
export function HeldItemsListener() {
  const { held } = useWorkspace();

  useEffect(() => {
    const refresh = () => void refreshHeld();
    const record = () => held.state.getState().record;
    const first = setTimeout(refresh, AFTER_START_MS);
    const regular = setInterval(refresh, EVERY_MS);

    const returning = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      const isFresh = Math.abs(Date.now() - Date.parse(record()?.refreshedAt ?? '')) < FRESH_FOR_MS;
      if (state === 'active' && !isFresh) refresh();
    });
    const stops = [
      useConnectionStore.subscribe((connection, before) => {
        // A refresh that itself found the server again needs no second one.
        if (isOnline(connection) && !isOnline(before) && !held.state.getState().isRefreshing)
          refresh();
      }),
      useConfigStore.subscribe(({ config }) => {
        if (config && config.version !== record()?.configVersion) refresh();
      }),
      onClearCache(refresh),
    ];

    return () => {
      clearTimeout(first);
      clearInterval(regular);
      returning.remove();
      for (const stop of stops) stop();
    };
  }, [held]);

  return null;
}
