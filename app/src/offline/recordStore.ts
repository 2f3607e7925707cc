import type { z } from '@pindocket/contract';
import { create } from 'zustand';
import { currentWorkspace, useWorkspaceStore } from '@/store/workspace.store';
import { explainNotStored } from './notStored';
import type { Folder } from './storage/folder';
import { createTurns } from './storage/inTurn';
import { keepTrying } from './storage/keepTrying';
import { type Unreadable, readRecords } from './storage/storedJson';
import type { Workspace } from './workspace';

interface RecordsState<Value> {
  records: Record<string, Value>;
  unreadable: readonly Unreadable[];
  isLoaded: boolean;
}

/** The registered user's own records, one key each. Like the outbox, they outlive the cache and a 401. */
export function createRecordStore<Value>(name: string, schema: z.ZodType<Value>) {
  const useStore = create<RecordsState<Value>>(() => ({
    records: {},
    unreadable: [],
    isLoaded: false,
  }));
  const inTurn = createTurns();
  let loaded = Promise.resolve();

  function change(
    workspace: Workspace,
    task: (folder: Folder) => Promise<Partial<RecordsState<Value>>>,
  ) {
    return inTurn(async () => {
      const changed = await task(workspace.recordsFolder(name));
      if (!workspace.closed.aborted) useStore.setState(changed);
    });
  }

  function follow({ workspace }: { workspace?: Workspace }) {
    if (!workspace) return;
    workspace.closed.addEventListener('abort', () => useStore.setState(useStore.getInitialState()));
    const load = (failures: number) =>
      change(workspace, async (folder) => {
        const { records, unreadable } = await readRecords(folder, schema, failures);
        return { records: Object.fromEntries(records), unreadable, isLoaded: true };
      });
    loaded = keepTrying(load, workspace.closed);
  }

  const putMany = async (values: Record<string, Value>) =>
    change(currentWorkspace(), async (folder) => {
      let { unreadable } = useStore.getState();
      for (const [id, value] of Object.entries(values)) {
        const inTheWay = unreadable.find((record) => record.name === id);
        if (inTheWay) {
          const aside = { ...inTheWay, name: `${id} (unreadable)` };
          await folder.write(aside.name, aside.text);
          unreadable = unreadable.map((record) => (record === inTheWay ? aside : record));
        }
        await folder.write(id, JSON.stringify(value));
      }
      return { records: { ...useStore.getState().records, ...values }, unreadable };
    }).catch(explainNotStored);

  follow(useWorkspaceStore.getState());
  useWorkspaceStore.subscribe(follow);

  return {
    useStore,
    whenLoaded: () => loaded,
    putMany,
    put: (id: string, value: Value) => putMany({ [id]: value }),
    remove: async (...ids: string[]) =>
      change(currentWorkspace(), async (folder) => {
        await folder.remove(ids);
        const kept = Object.entries(useStore.getState().records).filter(
          ([id]) => !ids.includes(id),
        );
        const unreadable = useStore.getState().unreadable.filter(({ name }) => !ids.includes(name));
        return { records: Object.fromEntries(kept), unreadable };
      }),
  };
}
