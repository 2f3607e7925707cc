import { useStore } from 'zustand';
import { useDraftCount } from '@/store/drafts.store';
import { useWorkspace } from '@/store/workspace.store';
import { useUnreadableWork } from './useUnreadableWork';

/** Work that is on its way changes with every tick, so a caller that will not show it leaves it at 0. */
export function useUnsentCounts({ withWaiting = true } = {}) {
  const { state } = useWorkspace().queue;
  const failed = useStore(state, ({ ops }) => ops.filter((op) => op.state === 'failed').length);
  const waiting = useStore(state, ({ ops }) =>
    withWaiting ? ops.filter((op) => op.state !== 'failed').length : 0,
  );
  return { waiting, failed: failed + useUnreadableWork().length, drafts: useDraftCount() };
}

export function useUnsentCount(): number {
  const { waiting, failed, drafts } = useUnsentCounts();
  return waiting + failed + drafts;
}
