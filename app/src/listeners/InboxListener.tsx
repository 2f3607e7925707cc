import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getAdapters } from '@/device/adapters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { checkInbox, receivePush } from '@/store/inboxNews';

// No socket tells of what the administrator's command line writes.
const QUIET_CHECK_MS = 5 * 60_000;

// The banner says that the server is away, and the Inbox says why when the user refreshes it.
const check = () => void checkInbox().catch(() => undefined);

export function InboxListener() {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    check();
    const timer = setInterval(check, QUIET_CHECK_MS);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [isOnline]);

  useEffect(() => {
    const { push } = getAdapters();
    const unsubscribe = push.subscribe(receivePush);
    void push.registerDevice();
    return unsubscribe;
  }, []);

  return null;
}
