import type { Folder } from '../storage/folder';
import { createTurns } from '../storage/inTurn';
import { createHeldStatus } from './heldStatus';
import { type RefreshTools, createRefresh } from './refresh';

/** Keeps the marked items on the phone, one refresh at a time. */
export function createHeld(folder: Folder, tools: RefreshTools, closed: AbortSignal) {
  const status = createHeldStatus(folder);
  const refreshOnce = createRefresh(tools);
  const inTurn = createTurns();
  let running = new AbortController();
  let next: ReturnType<typeof run> | undefined;
  closed.addEventListener('abort', () => running.abort());

  async function run() {
    await status.loaded;
    next = undefined;
    if (!closed.aborted) running = new AbortController();
    status.state.setState({ isRefreshing: true, error: undefined });
    try {
      const before = status.state.getState().record;
      const after = await refreshOnce(before, running.signal);
      await status.save(after);
      return { before, after };
    } catch (error) {
      status.state.setState({ error });
      throw error;
    } finally {
      status.state.setState({ isRefreshing: false });
    }
  }

  return {
    state: status.state,
    /** A refresh under way may have missed the change that prompts this call, so one more follows it. */
    refresh: () => (next ??= inTurn(run)),
    /** Ends any refresh, then forgets that anything is held while `clearItems` runs. */
    clear(clearItems: () => Promise<unknown>) {
      running.abort();
      return inTurn(async () => {
        await status.clear();
        await clearItems();
      });
    },
  };
}
