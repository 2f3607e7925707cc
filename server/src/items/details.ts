import { type DataItem, type ItemDetails, type ServiceConfig, rightsOn } from '@pindocket/contract';
import { noParts } from '../parts/parts.store';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { borrowedLocations } from './borrowedLocations';
import { presentItems } from './presentItems';
import { teamOf } from './team';

/** All that Details shows, for stored items that the actor is already known to be able to read. */
export async function detailsOf(
  work: Work,
  service: ServiceConfig,
  stored: readonly DataItem[],
): Promise<ItemDetails[]> {
  const { actor, stores } = work;
  const items = await presentItems(work, service, stored);
  const parts = await stores.parts.ofItems(items.map(({ id }) => id));
  const borrowed = await borrowedLocations(work, items);
  return items.map((item) => {
    const { workers, ...ownParts } = parts.get(item.id) ?? noParts();
    return {
      item,
      rights: rightsOn(service, item, actor),
      ...ownParts,
      team: teamOf(actor.installation, service, item, workers),
      borrowedLocation: borrowed.get(item.id),
    };
  });
}

export const detailsOfOne = async (
  work: Work,
  service: ServiceConfig,
  item: DataItem,
): Promise<ItemDetails> => (await detailsOf(work, service, [item]))[0] as ItemDetails;

export async function readDetails(work: Work, itemId: string): Promise<ItemDetails> {
  const { service, item } = await openItem(work, itemId);
  return detailsOfOne(work, service, item);
}
