import { HELD_BATCH, type Holding, LIMITS, type ListedHolding } from '@pindocket/contract';
import { fetchManifest } from '@/api/offline.api';
import type { ItemCache } from '../cache/itemCache';
import type { SteadyClock } from '../outbox/steadyClock';
import type { HeldRecord } from './heldStatus';
import { fetchHolding, overflowOf } from './syncHolding';

/** How many of the items that were only seen one refresh checks, which keeps an idle one small. */
const SEEN_A_REFRESH = 200;

export interface RefreshTools {
  items: ItemCache;
  clock: SteadyClock;
  forget: (itemIds: string[]) => Promise<void>;
}

const countOf = (items: ItemCache, { serviceId, depth }: Holding) =>
  items.entries(serviceId, depth).length;

/** Takes off the phone what is no longer listed, unless it is on screen or listed at the other depth. */
async function releaseUnlisted({ items, forget }: RefreshTools, holdings: ListedHolding[]) {
  const listedAnywhere = new Set(holdings.flatMap(({ contents }) => contents?.sequences ?? []));
  for (const depth of ['work', 'items'] as const) {
    const atDepth = holdings.filter((holding) => holding.depth === depth);
    const unchanged = atDepth.filter(({ contents }) => !contents).map(({ serviceId }) => serviceId);
    const listed = new Set(atDepth.flatMap(({ contents }) => contents?.sequences ?? []));
    const unlisted = items
      .entries(undefined, depth)
      .filter(({ item }) => !unchanged.includes(item.serviceId) && !listed.has(item.sequence));
    const staying = new Set(
      unlisted.filter(({ item }) => items.isShown(item.id) || listedAnywhere.has(item.sequence)),
    );
    await items.learn([...staying], { askedAt: items.now(), mayBeOld: true, tier: 'seen' });
    await forget(unlisted.filter((entry) => !staying.has(entry)).map(({ item }) => item.id));
  }
}

/** Brings what the phone holds into line with the server's manifest. */
export function createRefresh(tools: RefreshTools) {
  const { items, clock, forget } = tools;
  let unchecked: string[] = [];
  const allSeen = () => items.entries(undefined, 'seen').map(({ item }) => item.id);

  async function askServer(tags: string[], seenCount: number, signal: AbortSignal) {
    if (unchecked.length === 0) unchecked = allSeen().reverse();
    const seen = unchecked.splice(0, seenCount);
    const manifest = await clock.compareWithServer(() => fetchManifest({ tags, seen }, signal));
    await forget(manifest.unavailable);
    return manifest;
  }

  return async (last: HeldRecord | undefined, signal: AbortSignal): Promise<HeldRecord> => {
    await items.load();
    // A holding that lost a chunk, to damage or to the outbox, is asked for afresh.
    const intact = last?.holdings.filter((holding) => holding.count === countOf(items, holding));
    const manifest = await askServer(intact?.map(({ tag }) => tag) ?? [], SEEN_A_REFRESH, signal);
    await releaseUnlisted(tools, manifest.holdings);

    const holdings: HeldRecord['holdings'] = [];
    let roomBytes: number = LIMITS.heldBytes;
    for (const { contents, ...holding } of manifest.holdings) {
      const { serviceId, depth } = holding;
      const isFetched = contents
        ? await fetchHolding(items, holding, contents, { roomBytes, signal })
        : !intact?.find(({ tag }) => tag === holding.tag)?.isCut;
      const overflow = overflowOf(items, holding, roomBytes);
      await forget(overflow);
      roomBytes -= items.bytesIn(serviceId, depth);
      const fits = isFetched && overflow.length === 0 && items.isSaved(serviceId, depth);
      holdings.push({ ...holding, isCut: holding.isCut || !fits, count: countOf(items, holding) });
    }

    // Rights may have changed, so nothing that was seen waits for its turn.
    if (
      last &&
      last.configVersion !== manifest.configVersion &&
      allSeen().length > SEEN_A_REFRESH
    ) {
      unchecked = allSeen();
      const tags = holdings.map(({ tag }) => tag);
      while (unchecked.length > 0) await askServer(tags, HELD_BATCH.seen, signal);
    }
    const { configVersion } = manifest;
    return { refreshedAt: new Date().toISOString(), configVersion, holdings };
  };
}
