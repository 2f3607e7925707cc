import { type DataItem, meetsConditions } from '@pindocket/contract';
import { announceNewItems } from '../inbox/itemNews';
import type { Part } from '../parts/parts.store';
import type { Actor, Work } from '../rights/actor';
import { withDerivedParts } from './derivedParts';
import { itemIdOf } from './itemIds';
import type { ItemService } from './items.store';
import { withLookupTitles } from './lookupTitles';

export type NewItem = Pick<DataItem, 'values'> &
  Partial<Pick<DataItem, 'status' | 'location' | 'layoutPin'>>;

function checklistFor(actor: Actor, item: DataItem): Part<'checklist'>[] {
  const service = actor.installation.service(item.serviceId);
  const template = service?.checklists.find(({ when }) =>
    meetsConditions(service, item, when, actor),
  );
  return (template?.entries ?? []).map((entry, order) => ({
    record: {
      ...entry,
      id: `${item.id}.${order + 1}`,
      itemId: item.id,
      order,
      done: false,
      late: false,
    },
    internal: {},
  }));
}

/**
 * Stores new items with their checklists and history, within the caller's transaction. Every item
 * is made here. The caller has checked the values and the right to create.
 */
export async function insertItems(
  work: Work,
  service: ItemService,
  newItems: readonly NewItem[],
  { kind, label }: { kind: 'created' | 'imported'; label?: string },
): Promise<DataItem[]> {
  const { stores, actor } = work;
  const at = new Date().toISOString();
  const userId = actor.userId || undefined;
  const sequences = await stores.items.nextSequences(newItems.length);
  const made = newItems.map(
    ({ status = service.statuses[0].name, values, location, layoutPin }, index) => {
      const sequence = sequences[index] as number;
      return withDerivedParts(service, {
        id: itemIdOf(service, sequence),
        serviceId: service.id,
        sequence,
        status,
        values,
        location,
        layoutPin,
        lookupTitles: {},
        version: 1,
        revision: 1,
        createdBy: userId,
        createdAt: at,
        updatedAt: at,
      });
    },
  );
  const items = await withLookupTitles(work, service.fields, made);

  await stores.items.insert(service, items);
  await stores.parts.put(
    'checklist',
    items.flatMap((item) => checklistFor(actor, item)),
  );
  await stores.history.add(
    items.map(({ id }) => ({ itemId: id, kind, label, at, userId, changes: [] })),
  );
  await announceNewItems(work, service, items, kind);
  return items;
}
