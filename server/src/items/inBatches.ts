import { type DataItem, type ListPlace, placeOf } from '@pindocket/contract';
import type { Stores } from '../stores';
import type { ItemQuery } from './items.store';

/** Walks every item that a query selects, newest first, without holding them all. */
export async function* inBatches(
  stores: Stores,
  query: ItemQuery,
  limit = 500,
): AsyncGenerator<DataItem[]> {
  let after: ListPlace | undefined;
  do {
    const batch = await stores.items.list(query, { limit, after });
    if (batch.length > 0) yield batch;
    const last = batch[limit - 1];
    after = last && placeOf(last, undefined);
  } while (after);
}
