import { useCallback, useSyncExternalStore } from 'react';
import type { Workspace } from '@/offline/workspace';
import { useWorkspace } from '@/store/workspace.store';

const PATIENCE_MS = 4000;

function patienceLeftMs({ queue, clock }: Workspace): number {
  const oldest = queue.ops().find((op) => op.state !== 'failed');
  return oldest ? oldest.order + PATIENCE_MS - clock.now() : Infinity;
}

/** Whether work has been on its way for longer than on a good link, where it needs no mention. */
export function useIsSendingSlowly(): boolean {
  const workspace = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function check() {
        clearTimeout(timer);
        const left = patienceLeftMs(workspace);
        if (left > 0 && left < Infinity) timer = setTimeout(check, left);
        onChange();
      }
      check();
      const stop = workspace.queue.state.subscribe(check);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [workspace],
  );
  return useSyncExternalStore(subscribe, () => patienceLeftMs(workspace) <= 0);
}
