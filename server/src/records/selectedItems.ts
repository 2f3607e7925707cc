import { type DataItem, Problem, type ServiceConfig } from '@pindocket/contract';
import { mayRead } from '../rights/access';
import type { Work } from '../rights/actor';

/** The selected items as stored, in the order given. One that is missing or forbidden fails them all. */
export async function openSelected(
  { stores, actor }: Work,
  service: ServiceConfig,
  ids: readonly string[],
  { lock, deletedToo }: { lock?: 'update'; deletedToo?: boolean } = {},
): Promise<DataItem[]> {
  const found = new Map(
    (await stores.items.find(service, ids, lock)).map((item) => [item.id, item]),
  );
  return [...new Set(ids)].map((id) => {
    const item = found.get(id);
    if (item && mayRead(actor, deletedToo ? { ...item, deletedAt: undefined } : item)) return item;
    throw new Problem('item_unavailable', { message: `${id} is unavailable` });
  });
}
