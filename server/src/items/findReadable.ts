import type { DataItem } from '@pindocket/contract';
import { mayRead } from '../rights/access';
import type { Work } from '../rights/actor';

/** Those of the items, from any services, that exist and that the actor may read. By ID, as stored. */
export async function findReadable(
  { stores, actor }: Work,
  ids: readonly string[],
): Promise<Map<string, DataItem>> {
  const wanted = [...new Set(ids)];
  const found = new Map<string, DataItem>();
  for (const service of actor.services.values()) {
    const own = wanted.filter((id) => id.startsWith(`${service.idPrefix}-`));
    if (own.length === 0) continue;
    for (const item of await stores.items.find(service, own)) {
      if (mayRead(actor, item)) found.set(item.id, item);
    }
  }
  return found;
}
