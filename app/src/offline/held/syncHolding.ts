import { HELD_BATCH, type Holding, type ListedHolding } from '@pindocket/contract';
import { fetchHeldItems, fetchHeldWork } from '@/api/offline.api';
import { type Entry, entryOf } from '../cache/entry';
import type { ItemCache } from '../cache/itemCache';

const REQUESTS_AT_ONCE = 3;

type Contents = NonNullable<ListedHolding['contents']>;

async function fetchEntries(holding: Holding, sequences: number[], signal: AbortSignal) {
  const { serviceId, depth, stamp } = holding;
  const entries: Entry[] =
    depth === 'work'
      ? (await fetchHeldWork(serviceId, sequences, signal)).map(entryOf)
      : (await fetchHeldItems(serviceId, sequences, signal)).map((item) => ({ item }));
  return entries.map((entry) => ({ ...entry, stamp }));
}

function outOfDate(items: ItemCache, holding: Holding, { sequences, revisions }: Contents) {
  const held = new Map<number, number | undefined>();
  for (const { item, parts, stamp } of items.entries(holding.serviceId, holding.depth)) {
    const revision = holding.depth === 'work' ? parts?.revision : item.revision;
    held.set(item.sequence, stamp === holding.stamp ? revision : undefined);
  }
  const wanted = sequences.filter((sequence, index) => held.get(sequence) !== revisions[index]);
  return {
    changed: wanted.filter((sequence) => held.has(sequence)),
    missing: wanted.filter((sequence) => !held.has(sequence)),
  };
}

/**
 * Fetches what has changed, then what is missing for as long as there is room. Each batch is stored
 * as it comes, so a refresh that is cut off goes on from there. Tells whether everything was fetched.
 */
export async function fetchHolding(
  items: ItemCache,
  holding: Holding,
  contents: Contents,
  { roomBytes, signal }: { roomBytes: number; signal: AbortSignal },
): Promise<boolean> {
  const { serviceId, depth } = holding;
  const { changed, missing } = outOfDate(items, holding, contents);
  const hasRoom = () =>
    items.bytesIn(serviceId, depth) < roomBytes && !items.isFull(serviceId, depth);

  async function fetchBatches() {
    while (changed.length > 0 || (missing.length > 0 && hasRoom())) {
      const batch = (changed.length > 0 ? changed : missing).splice(0, HELD_BATCH[depth]);
      const askedAt = items.now();
      await items.learn(await fetchEntries(holding, batch, signal), { askedAt, tier: depth });
    }
  }

  const fetchers = Array.from({ length: REQUESTS_AT_ONCE }, fetchBatches);
  // None may still be running when the next refresh starts.
  await Promise.allSettled(fetchers);
  await Promise.all(fetchers);
  return missing.length === 0;
}

/** The oldest items of a holding that has outgrown its room. */
export function overflowOf(items: ItemCache, holding: Holding, roomBytes: number): string[] {
  let excess = items.bytesIn(holding.serviceId, holding.depth) - roomBytes;
  if (excess <= 0) return [];
  const overflow: string[] = [];
  const held = items.entries(holding.serviceId, holding.depth).map(({ item }) => item);
  for (const { id } of held.sort((a, b) => a.sequence - b.sequence)) {
    if (excess <= 0) break;
    excess -= items.bytesOf(id);
    overflow.push(id);
  }
  return overflow;
}
