import { z } from '@pindocket/contract';
import type { Folder } from '../storage/folder';
import { bytesOf, parseStored } from '../storage/storedJson';
import { type Chunk, type Chunks, nameOf } from './chunks';
import { TIERS, entrySchema, mergeEntries } from './entry';

const chunkSchema = z.array(entrySchema);

/** Reads stored chunks when they are first wanted, one at a time, so that screens keep drawing. */
export function createChunkReader(folder: Folder, chunks: Chunks, onRead: (chunk: Chunk) => void) {
  const reads = new WeakMap<Chunk, Promise<void>>();
  let listing: Promise<void> | undefined;

  const list = () =>
    (listing ??= folder.names().then(
      (names) => names.forEach((name) => chunks.expect(name)),
      () => (listing = undefined),
    ));

  async function read(chunk: Chunk) {
    const text = (await folder.read(nameOf(chunk)).catch(() => null)) ?? '';
    if (!chunks.all().includes(chunk)) return;
    const entries = parseStored(chunkSchema, text) ?? [];
    const bytesEach = bytesOf(text) / entries.length;
    for (const stored of entries) {
      const learnt = chunks.get(stored.item.id);
      if (learnt) chunks.remove(stored.item.id);
      chunks.seat(stored, chunk, bytesEach);
      if (learnt) chunks.put(mergeEntries(stored, learnt, false), chunk.tier);
    }
    if (entries.length === 0) chunks.changed.add(chunk);
    chunk.isLoaded = true;
    onRead(chunk);
  }

  return {
    list,
    async load(isWanted: (chunk: Chunk) => boolean) {
      await list();
      for (const tier of TIERS) {
        const inTier = chunks.all().filter((chunk) => chunk.tier === tier);
        // Held items were fetched newest first, and what was seen last is wanted first.
        for (const chunk of tier === 'seen' ? inTier.reverse() : inTier) {
          if (chunk.isLoaded || !isWanted(chunk)) continue;
          if (!reads.has(chunk)) reads.set(chunk, read(chunk));
          await reads.get(chunk);
        }
      }
    },
  };
}
