import {
  type DataItem,
  type ItemDetails,
  LIMITS,
  type OutboxOp,
  Problem,
  type UserConfig,
  rightsOn,
  routes,
} from '@pindocket/contract';
import { request } from '@/api/client';
import { ruleContextOf, useConfigStore } from '@/store/config.store';
import { currentWorkspace } from '@/store/workspace.store';
import { type Entry, entryOf } from './cache/entry';
import type { LocalSelection } from './cache/search';
import { type ShownDetails, overlay } from './outbox/overlay';
import { COUNTS_KEY, needNetwork, queryClient } from './queryClient';
import type { Workspace } from './workspace';

export { onOwnWork, refreshHeld } from './held/readiness';

export const detailsKey = (itemId: string) => ['details', itemId];

const NO_PARTS = { comments: [], checklist: [], team: [], attachments: [] };

export const serviceOfItem = (config: UserConfig | undefined, itemId: string) =>
  config?.services.find(({ idPrefix }) => itemId.startsWith(`${idPrefix}-`));

export function showDetails(config: UserConfig, entry: Entry, ops: readonly OutboxOp[]) {
  const { item, parts } = entry;
  const service = config.services.find(({ id }) => id === item.serviceId);
  if (!service) return undefined;
  // The server's word on rights holds for the revision that it was given with.
  const rights =
    parts?.revision === item.revision
      ? parts.rights
      : rightsOn(service, item, ruleContextOf(config));
  return overlay({ ...NO_PARTS, ...parts, item, rights }, ops, config.user);
}

export async function fetchDetails({ items, forget }: Workspace, id: string, signal: AbortSignal) {
  needNetwork();
  const askedAt = items.now();
  try {
    const details = await request(routes.getItem, { params: { id }, signal });
    items.noteChange(id);
    void items.learn([entryOf(details)], { askedAt });
    return details.item.revision;
  } catch (error) {
    if (error instanceof Problem && error.code === 'item_unavailable') {
      await items.find(id);
      items.noteChange(id, { isGone: true });
      void forget([id]);
    }
    throw error;
  }
}

function remember(entry: Entry) {
  const { items } = currentWorkspace();
  items.noteChange(entry.item.id);
  void items.learn([entry], { askedAt: items.now() - LIMITS.requestTimeoutMs, mayBeOld: true });
  // Home counts again when it is next in front.
  void queryClient.invalidateQueries({ queryKey: COUNTS_KEY, refetchType: 'none' });
}

/** Shows the answer to a write on Details and in every list, with no further request. */
export const rememberItem = (item: DataItem): void => remember({ item });
export const rememberDetails = (details: ItemDetails): void => remember(entryOf(details));

/** Fetches an item again if a screen is showing it. */
export const refreshItem = (itemId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: detailsKey(itemId) });

function findEntry(itemId: string) {
  const service = serviceOfItem(useConfigStore.getState().config, itemId);
  return service && currentWorkspace().items.find(itemId, service.id);
}

export const findHeldItem = async (itemId: string) => (await findEntry(itemId))?.item;

export async function readDetails(itemId: string): Promise<ShownDetails | undefined> {
  const entry = await findEntry(itemId);
  const { config } = useConfigStore.getState();
  const ops = currentWorkspace()
    .queue.ops()
    .filter((op) => op.itemId === itemId);
  return config && entry ? showDetails(config, entry, ops) : undefined;
}

export async function findHeldItems(serviceId: string, selection: LocalSelection = {}) {
  const { items, search } = currentWorkspace();
  await items.load(serviceId);
  const { config } = useConfigStore.getState();
  const service = config?.services.find(({ id }) => id === serviceId);
  return config && service ? search.select(service, selection, ruleContextOf(config)) : [];
}
