import type { ItemDetails } from '@pindocket/contract';
import { refreshConfig, useConfigStore } from '@/store/config.store';
import { currentWorkspace } from '@/store/workspace.store';
import { peopleQuery } from '../people';
import { COUNTS_KEY, needNetwork, queryClient } from '../queryClient';
import type { Workspace } from '../workspace';

type OwnWorkListener = (work: ItemDetails[]) => void;

const ownWorkListeners = new Set<OwnWorkListener>();

/** Hears the user's own work after each refresh, so that its files and plans can be held too. */
export function onOwnWork(listener: OwnWorkListener): () => void {
  ownWorkListeners.add(listener);
  return () => void ownWorkListeners.delete(listener);
}

async function bringUpToDate({ held, items, answers, closed }: Workspace) {
  needNetwork();
  const { before, after } = await held.refresh();
  if (closed.aborted) return;
  // The configuration names the plans, so it comes before the files.
  if (after.configVersion !== useConfigStore.getState().config?.version) await refreshConfig();
  if (closed.aborted) return;
  const work = items
    .entries(undefined, 'work')
    .flatMap(({ item, parts }) => (parts ? { ...parts, item } : []));
  for (const listener of ownWorkListeners) listener(work);
  if (before && after.holdings.some(({ tag }, index) => tag !== before.holdings[index]?.tag)) {
    void queryClient.invalidateQueries({ queryKey: COUNTS_KEY });
  }

  const { key, schema, fetch } = peopleQuery;
  if (after.configVersion !== before?.configVersion || !(await answers.read(key, schema))) {
    await answers.write(key, await fetch(closed));
  }
}

async function prepareSearches({ search }: Workspace) {
  for (const service of useConfigStore.getState().config?.services ?? [])
    await search.prepare(service);
}

/** Never rejects: Home shows when a refresh last finished, and the banner that the server is away. */
export async function refreshHeld(): Promise<void> {
  const workspace = currentWorkspace();
  await bringUpToDate(workspace).catch(() => undefined);
  if (!workspace.closed.aborted) void prepareSearches(workspace);
}
