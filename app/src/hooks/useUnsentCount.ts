import { useStore } from 'zustand';
import { useDraftCount } from '@/store/drafts.store';
import { useWorkspace } from '@/store/workspace.store';
import { useUnreadableWork } from './useUnreadableWork';

export function useUnsentCounts() {
  const { state } = useWorkspace().queue;
  const all = useStore(state, ({ ops }) => ops.length) + useUnreadableWork().length;
  const waiting = useStore(state, ({ ops }) => ops.filter((op) => op.state !== 'failed').length);
  return { waiting, failed: all - waiting, drafts: useDraftCount() };
}

export function useUnsentCount(): number {
  const { waiting, failed, drafts } = useUnsentCounts();
  return waiting + failed + drafts;
}
