import { type DataItem, isFinalStatus } from '@pindocket/contract';
import type { ItemService } from './items.store';

/** Sets what follows from an item's values and status, as of its `updatedAt`. */
export function withDerivedParts(
  service: ItemService,
  item: Omit<DataItem, 'title' | 'kind'>,
): DataItem {
  const isClosed = isFinalStatus(service, item.status);
  return {
    ...item,
    kind: service.kind,
    title: String(item.values[service.titleField] ?? item.id),
    closedAt: isClosed ? (item.closedAt ?? item.updatedAt) : undefined,
    reopenedAt: item.closedAt && !isClosed ? item.updatedAt : item.reopenedAt,
  };
}
