import { createStore } from 'zustand/vanilla';
import type { Folder } from '../storage/folder';
import { createChunkReader } from './chunkReader';
import { bytesIn, createChunkWriter } from './chunkWriter';
import { type Chunk, createChunks } from './chunks';
import { type Confirmed, createConfirmations } from './confirmations';
import { type Entry, type Tier, mergeEntries } from './entry';

const REMEMBERED_CHANGES = 200;

interface Source {
  /** When the answer was asked for, by `now()`. */
  askedAt: number;
  /** The answer to a write may be a repeat of an old one, so only its revision dates it. */
  mayBeOld?: boolean;
  /** By default an item stays in its tier, or enters as seen. */
  tier?: Tier;
}

/** Every item on the phone, once: screens draw from here, and the network only updates it. */
export function createItemCache(folder: Folder, now: () => number) {
  /** A number for each service, which grows whenever its items change. */
  const versions = createStore<Record<string, number>>(() => ({}));
  const chunks = createChunks();
  const confirmations = createConfirmations();
  const learntAt = new WeakMap<Entry, number>();
  const onScreen: string[] = [];
  let changes: { itemId: string; isGone: boolean; at: number }[] = [];

  const announce = ({ serviceId }: Pick<Chunk, 'serviceId'>) =>
    versions.setState((known) => ({ [serviceId]: (known[serviceId] ?? 0) + 1 }));
  const reader = createChunkReader(folder, chunks, announce);
  const writer = createChunkWriter(folder, chunks, (evicted) => {
    for (const entry of onScreen.flatMap((id) => evicted.entries.get(id) ?? [])) {
      chunks.put(entry, 'seen');
    }
    announce(evicted);
  });
  const chunksOf = (serviceId?: string, tier?: Tier) =>
    chunks
      .all()
      .filter((c) => c.serviceId === (serviceId ?? c.serviceId) && c.tier === (tier ?? c.tier));

  function publish() {
    new Map([...chunks.changed].map((chunk) => [chunk.serviceId, chunk])).forEach(announce);
    return writer.flush();
  }

  function learnOne(incoming: Entry, { askedAt, mayBeOld, tier }: Source) {
    const known = chunks.get(incoming.item.id);
    const knownTier = chunks.placeOf(incoming.item.id)?.chunk.tier;
    const isLater = !mayBeOld && !!known && askedAt > (learntAt.get(known) ?? -Infinity);
    const merged = known ? mergeEntries(known, incoming, isLater) : incoming;
    const entry = confirmations.applySince(askedAt, merged);
    const isSame = !!known && JSON.stringify(known) === JSON.stringify(entry);
    const target = tier ?? knownTier ?? 'seen';
    if (isSame && target === knownTier && target !== 'seen') return;
    chunks.put(isSame ? known : entry, target);
    learntAt.set(entry, now());
  }

  /** Shows at once. The promise is for callers that must know that the change is stored. */
  function learn(entries: readonly Entry[], source: Source): Promise<void> {
    for (const entry of entries) learnOne(entry, source);
    return publish();
  }

  async function find(itemId: string, serviceId?: string): Promise<Entry | undefined> {
    const mayHoldIt = (chunk: Chunk) => chunk.serviceId === (serviceId ?? chunk.serviceId);
    await reader.load((chunk) => mayHoldIt(chunk) && !chunks.get(itemId)?.parts);
    return chunks.get(itemId);
  }

  return {
    versions,
    now,
    learn,
    find,
    /** Only what is in memory already. */
    peek: chunks.get,
    bytesOf: (itemId: string) => chunks.placeOf(itemId)?.bytes ?? 0,
    load: (serviceId?: string) => reader.load((c) => c.serviceId === (serviceId ?? c.serviceId)),
    entries: (serviceId?: string, tier?: Tier): Entry[] =>
      chunksOf(serviceId, tier).flatMap(({ entries }) => [...entries.values()]),
    bytesIn: (serviceId: string, tier: Tier) => bytesIn(chunksOf(serviceId, tier)),
    isSaved: (serviceId: string, tier: Tier) => chunksOf(serviceId, tier).every(writer.isSaved),
    isFull: (serviceId: string, tier: Tier) => chunksOf(serviceId, tier).some(writer.lacksRoom),

    async confirm(confirmed: Confirmed) {
      const askedAt = now();
      confirmations.note(confirmed, askedAt);
      const entry = await find(confirmed.record.itemId);
      if (entry) await learn([entry], { askedAt, mayBeOld: true });
    },

    /** Tells open lists of an item that was saved or opened, or that has gone. */
    noteChange(itemId: string, { isGone = false } = {}) {
      const others = changes.filter((change) => change.itemId !== itemId);
      changes = [...others.slice(-REMEMBERED_CHANGES), { itemId, isGone, at: now() }];
    },
    changesSince: (askedAt: number) => changes.filter(({ at }) => at >= askedAt),

    forget(itemIds: readonly string[]): Promise<void> {
      for (const itemId of itemIds) chunks.remove(itemId);
      return publish();
    },

    /** Keeps an item in memory for as long as a screen shows it. */
    show(itemId: string): () => void {
      onScreen.push(itemId);
      return () => void onScreen.splice(onScreen.indexOf(itemId), 1);
    },
    isShown: (itemId: string) => onScreen.includes(itemId),

    async yieldRoom(): Promise<boolean> {
      await reader.list();
      if (await writer.evictOne(['seen', 'items', 'work'])) return true;
      // Chunks that are about to be written can give way only afterwards.
      await writer.flush();
      return writer.evictOne(['items', 'work']);
    },

    async clear() {
      await reader.list();
      await writer.evict(...chunks.all());
    },
  };
}

export type ItemCache = ReturnType<typeof createItemCache>;
