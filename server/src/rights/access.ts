import {
  type DataItem,
  type ItemRights,
  Problem,
  type ServiceConfig,
  isInScope,
  rightsOn,
  toTests,
} from '@pindocket/contract';
import { readItemId } from '../items/itemIds';
import type { ItemQuery } from '../items/items.store';
import type { Actor, Work } from './actor';

/** An item as stored, not yet cut to what the actor may see: answers go through `presentItems`. */
export interface OpenItem {
  service: ServiceConfig;
  item: DataItem;
  rights: ItemRights;
}

export function openService(actor: Actor, serviceId: string): ServiceConfig {
  const service = actor.services.get(serviceId);
  if (!service) throw new Problem('service_unavailable');
  return service;
}

/** Where every query on a user's behalf starts: the service, within their right to read. */
export const readableIn = (actor: Actor, service: ServiceConfig): ItemQuery => ({
  service,
  anyOf: service.grants.read.map((conditions) => toTests(service, conditions, actor)),
});

export function mayRead(actor: Actor, item: DataItem): boolean {
  const service = actor.services.get(item.serviceId);
  return !!service && !item.deletedAt && isInScope(service, item, service.grants.read, actor);
}

/** The service that an item's ID belongs to, where the actor may use it. */
function serviceOfItem(actor: Actor, itemId: string): ServiceConfig | undefined {
  const prefix = readItemId(itemId)?.prefix;
  return [...actor.services.values()].find((service) => service.idPrefix === prefix);
}

/** A forbidden or deleted item answers like a missing one. Every write locks its item first. */
export async function openItem(
  { stores, actor }: Work,
  itemId: string,
  lock?: 'update',
): Promise<OpenItem> {
  const service = serviceOfItem(actor, itemId);
  const [item] = service ? await stores.items.find(service, [itemId], lock) : [];
  if (!service || !item || !mayRead(actor, item)) throw new Problem('item_unavailable');
  return { service, item, rights: rightsOn(service, item, actor) };
}
