import { useEffect } from 'react';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useConnectionStore } from '@/store/connection.store';
import { settleRevocations } from '@/store/revocations';

// A network that leads nowhere gives no sign when it starts to work.
const RETRY_MS = 60_000;

/** Finishes an Unregister that had no signal, whether or not anyone has registered since. */
export function RevocationListener() {
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const maySend = useIsForeground() && hasNetwork;

  useEffect(() => {
    if (!maySend) return;
    void settleRevocations();
    const timer = setInterval(() => void settleRevocations(), RETRY_MS);
    return () => clearInterval(timer);
  }, [maySend]);
  return null;
}
