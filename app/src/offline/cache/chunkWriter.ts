import { type Folder, withPriority } from '../storage/folder';
import { createTurns } from '../storage/inTurn';
import { MAX_VALUE_BYTES } from '../storage/storedJson';
import { type Chunk, type Chunks, nameOf } from './chunks';
import type { Tier } from './entry';

const SEEN_BYTES = 4 * 1024 * 1024;

/** When storage is full: which tiers give way to a chunk of each tier, in order. */
const DISPLACES: Record<Tier, Tier[]> = { work: ['seen', 'items'], seen: ['seen'], items: [] };

export const bytesIn = (chunks: readonly Chunk[]): number =>
  chunks.reduce((total, { bytes }) => total + bytes, 0);

/** Stores changed chunks, and gives chunks up to keep the cache bounded. */
export function createChunkWriter(folder: Folder, chunks: Chunks, onEvict: (chunk: Chunk) => void) {
  const inTurn = createTurns();
  const unsaved = new WeakSet<Chunk>();
  const inTier = (tier: Tier) => chunks.all().filter((chunk) => chunk.tier === tier);

  async function evict(...evicted: Chunk[]) {
    for (const chunk of evicted) chunks.discard(chunk);
    evicted.forEach(onEvict);
    await folder.remove(evicted.map(nameOf));
  }

  /** Gives up the least wanted chunk: of those seen the oldest, and of those held the last fetched. */
  async function evictOne(tiers: readonly Tier[], spared?: Chunk): Promise<boolean> {
    const chunk = tiers
      .flatMap((tier) => (tier === 'seen' ? inTier(tier) : inTier(tier).reverse()))
      .find((chunk) => chunk !== spared && !unsaved.has(chunk) && !chunks.changed.has(chunk));
    if (chunk) await evict(chunk);
    return chunk !== undefined;
  }

  async function write(chunk: Chunk) {
    if (chunk.entries.size === 0) return evict(chunk);
    try {
      if (chunk.bytes > MAX_VALUE_BYTES) throw new RangeError('One item is too large to store');
      const text = JSON.stringify([...chunk.entries.values()]);
      const makeRoom = () => evictOne(DISPLACES[chunk.tier], chunk);
      await withPriority(folder, makeRoom).write(nameOf(chunk), text);
      unsaved.delete(chunk);
    } catch {
      // It serves from memory until the app closes. Its stored copy is out of date, and must go.
      unsaved.add(chunk);
    }
    if (unsaved.has(chunk) || !chunks.all().includes(chunk)) await folder.remove([nameOf(chunk)]);
  }

  async function writeChanged() {
    for (const chunk of [...chunks.changed]) {
      if (chunks.changed.delete(chunk)) await write(chunk);
    }
    while (bytesIn(inTier('seen')) > SEEN_BYTES) await evict(...inTier('seen').slice(0, 1));
  }

  return {
    evict,
    evictOne,
    isSaved: (chunk: Chunk) => !unsaved.has(chunk),
    lacksRoom: (chunk: Chunk) => unsaved.has(chunk) && chunk.bytes <= MAX_VALUE_BYTES,
    /** Never rejects: a cache that cannot be written is fetched again. */
    flush: () => inTurn(writeChanged).catch(() => undefined),
  };
}
