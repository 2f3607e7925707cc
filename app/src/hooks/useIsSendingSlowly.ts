import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/store/workspace.store';

const PATIENCE_MS = 4000;

/** Whether work has been on its way for longer than on a good link, where it needs no mention. */
export function useIsSendingSlowly(): boolean {
  const { queue, clock } = useWorkspace();
  const since = useStore(queue.state, ({ ops }) => ops.find((op) => op.state !== 'failed')?.order);
  const isSending = since !== undefined;
  const [overdueUpTo, setOverdueUpTo] = useState(() => clock.now() - PATIENCE_MS);

  useEffect(() => {
    if (!isSending) return;
    const timer = setInterval(() => setOverdueUpTo(clock.now() - PATIENCE_MS), PATIENCE_MS / 2);
    return () => clearInterval(timer);
  }, [clock, isSending]);

  return isSending && since <= overdueUpTo;
}
