import type { Folder } from '../storage/folder';
import { createTurns } from '../storage/inTurn';
import { type HeldRecord, createHeldStatus } from './heldStatus';
import { type RefreshTools, createRefresh } from './refresh';

const signatureOf = ({ configVersion, holdings }: HeldRecord) =>
  [configVersion, ...holdings.map(({ tag }) => tag)].join();

/** Any change may name a new file, so the files count as missing until they have been checked. */
const withFiles = (after: HeldRecord, before?: HeldRecord): HeldRecord => ({
  ...after,
  files: before && signatureOf(before) === signatureOf(after) ? before.files : 'missing',
});

/** Keeps the marked items on the phone, one refresh at a time. */
export function createHeld(folder: Folder, tools: RefreshTools, closed: AbortSignal) {
  const status = createHeldStatus(folder);
  const refreshOnce = createRefresh(tools);
  const inTurn = createTurns();
  let running = new AbortController();
  let next: ReturnType<typeof run> | undefined;
  let fileCalls = 0;
  closed.addEventListener('abort', () => running.abort());

  async function run() {
    await status.loaded;
    next = undefined;
    if (!closed.aborted) running = new AbortController();
    status.state.setState({ isRefreshing: true, error: undefined });
    try {
      const before = status.state.getState().record;
      const after = withFiles(await refreshOnce(before, running.signal), before);
      await status.save(after);
      return { before, after };
    } catch (error) {
      status.state.setState({ error });
      throw error;
    } finally {
      status.state.setState({ isRefreshing: false });
    }
  }

  /** Records how the files of the latest refresh stand, until another call, refresh or clearing. */
  async function trackFiles(fetchFiles: (onMissing: () => void) => Promise<HeldRecord['files']>) {
    const call = ++fileCalls;
    const { refreshedAt } = status.state.getState().record ?? {};
    const note = (files: HeldRecord['files']) =>
      inTurn(async () => {
        const { record } = status.state.getState();
        const isLatest = call === fileCalls && record?.refreshedAt === refreshedAt;
        if (record && isLatest && record.files !== files) await status.save({ ...record, files });
      });
    status.state.setState({ isFetchingFiles: true });
    await note(await fetchFiles(() => void note('missing')).catch(() => 'missing' as const));
    if (call === fileCalls) status.state.setState({ isFetchingFiles: false });
  }

  return {
    state: status.state,
    /** A refresh under way may have missed the change that prompts this call, so one more follows it. */
    refresh: () => (next ??= inTurn(run)),
    trackFiles,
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
