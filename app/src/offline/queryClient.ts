import { QueryClient, onlineManager } from '@tanstack/react-query';
import { UnreachableError } from '@/api/client';
import { isOnline, useConnectionStore } from '@/store/connection.store';
import { onClearCache, useSessionStore } from '@/store/session.store';

export const COUNTS_KEY = ['counts'];

/** Requests in flight and their outcomes. What must outlive the app is in the workspace. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Fails at once where a request could only fail, and spares the radio. */
export function needNetwork(): void {
  if (!useConnectionStore.getState().hasNetwork) throw new UnreachableError();
}

onlineManager.setEventListener((setOnline) =>
  useConnectionStore.subscribe((connection) => setOnline(isOnline(connection))),
);

useSessionStore.subscribe((session, before) => {
  if (session.registration !== before.registration) queryClient.clear();
});

onClearCache(() => queryClient.removeQueries({ type: 'inactive' }));
