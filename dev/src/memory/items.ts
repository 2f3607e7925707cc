import type { DataItem } from '@pindocket/contract';
import type { ItemService, ItemStore } from '@pindocket/server/items/items.store';
import { tagKeyOf, tagTaken } from '@pindocket/server/items/tags';
import { selectItems } from './itemQueries';
import type { OpenTable } from './tables';

export function itemsInMemory(open: OpenTable): ItemStore {
  const items = open<DataItem>('items');
  const counters = open<number>('counters');
  const inService = ({ id }: ItemService) => items.rows().filter((item) => item.serviceId === id);
  const revise = (item: DataItem) => items.set(item.id, { ...item, revision: item.revision + 1 });

  async function write(service: ItemService, written: readonly DataItem[]) {
    for (const item of written) items.set(item.id, item);
    const tags = inService(service).flatMap((item) =>
      item.deletedAt ? [] : (tagKeyOf(service, item) ?? []),
    );
    if (new Set(tags).size < tags.length) throw tagTaken(service);
  }

  return {
    find: async (service, ids) => inService(service).filter(({ id }) => ids.includes(id)),
    list: async (query, page) => selectItems(items, query, page),
    count: async (query, limit) => selectItems(items, query, { limit }).length,
    async revisions(query, limit) {
      const newest = selectItems(items, query, { limit });
      return {
        sequences: Float64Array.from(newest, ({ sequence }) => sequence),
        revisions: Float64Array.from(newest, ({ revision }) => revision),
      };
    },
    async nextSequences(count) {
      const last = counters.get('items') ?? 1000;
      counters.set('items', last + count);
      return Array.from({ length: count }, (_, index) => last + 1 + index);
    },
    insert: write,
    update: write,
    raiseRevision: async (_service, item) => revise(items.get(item.id) ?? item),
    async retitle(service, { key }, targets) {
      for (const item of inService(service)) {
        const target = targets.find(({ id }) => id === item.values[key]);
        if (!target) continue;
        const { [key]: _old, ...others } = item.lookupTitles;
        revise({
          ...item,
          lookupTitles: target.title === null ? others : { ...others, [key]: target.title },
        });
      }
    },
    // Memory has neither partitions nor indexes to keep up.
    addService: async () => undefined,
    tune: async () => undefined,
  };
}
