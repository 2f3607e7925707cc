import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fetchTime } from '@/api/offline.api';
import { useConnectionStore } from '@/store/connection.store';

const PROBE_PAUSES_MS = [2_000, 5_000, 10_000];
const LONGEST_PAUSE_MS = 20_000;

// Left on, this pings a Google host. What matters here is whether the installation answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any request tells the connection store how it fared. */
const probe = () => fetchTime().catch(() => undefined);

// Before any screen mounts, so that a start with no network spends no attempt.
NetInfo.addEventListener(({ isConnected }) => {
  const hasNetwork = isConnected !== false;
  useConnectionStore.setState({ hasNetwork });
  if (hasNetwork && !useConnectionStore.getState().isReachable) void probe();
});

/** On a network that leads nowhere, keeps asking until the installation answers. */
export function ConnectionListener() {
  const isCutOff = useConnectionStore(({ hasNetwork, isReachable }) => hasNetwork && !isReachable);

  useEffect(() => {
    if (!isCutOff) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const probeLater = (tries: number) => {
      const again = () => timer !== undefined && probeLater(tries + 1);
      timer = setTimeout(
        () => void probe().then(again),
        PROBE_PAUSES_MS[tries] ?? LONGEST_PAUSE_MS,
      );
    };
    probeLater(0);
    // The user may be coming back from a Wi-Fi sign-in page.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void probe();
    });
    return () => {
      clearTimeout(timer);
      timer = undefined;
      returning.remove();
    };
  }, [isCutOff]);

  return null;
}
