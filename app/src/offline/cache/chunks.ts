import { bytesOf } from '../storage/storedJson';
import { type Entry, TIERS, type Tier } from './entry';

/** Small enough to parse or rewrite between two frames, and large enough to need few keys. */
const CHUNK_BYTES = 96 * 1024;

/** Entries of one service and tier that are stored as one value. */
export interface Chunk {
  serviceId: string;
  tier: Tier;
  /** Grows with each chunk made, so the lowest is the oldest. */
  number: number;
  entries: Map<string, Entry>;
  bytes: number;
  isLoaded: boolean;
}

export const nameOf = ({ serviceId, tier, number }: Chunk) => `${serviceId}/${tier}/${number}`;

/** Which chunk each entry is in, and which chunks differ from what is stored. */
export function createChunks() {
  let all: Chunk[] = [];
  const places = new Map<string, { chunk: Chunk; bytes: number }>();
  const changed = new Set<Chunk>();

  function add(serviceId: string, tier: Tier, number: number, isLoaded: boolean): Chunk {
    const chunk = { serviceId, tier, number, isLoaded, entries: new Map(), bytes: 0 };
    all = [...all, chunk].sort((a, b) => a.number - b.number);
    return chunk;
  }

  function roomFor(serviceId: string, tier: Tier, bytes: number, previous?: Chunk): Chunk {
    const own = all.filter((c) => c.isLoaded && c.tier === tier && c.serviceId === serviceId);
    // What was seen leaves by whole chunks, oldest first, so it must enter at the young end.
    const open = tier === 'seen' ? own.slice(-1) : own;
    const fitting = open.filter((chunk) => chunk.bytes + bytes <= CHUNK_BYTES);
    const next = Math.max(Date.now(), (all.at(-1)?.number ?? 0) + 1);
    return (
      fitting.find((c) => c === previous) ?? fitting.at(-1) ?? add(serviceId, tier, next, true)
    );
  }

  function seat(entry: Entry, chunk: Chunk, bytes: number) {
    chunk.entries.set(entry.item.id, entry);
    chunk.bytes += bytes;
    places.set(entry.item.id, { chunk, bytes });
  }

  function remove(itemId: string): Chunk | undefined {
    const place = places.get(itemId);
    if (!place) return undefined;
    places.delete(itemId);
    place.chunk.entries.delete(itemId);
    place.chunk.bytes -= place.bytes;
    changed.add(place.chunk);
    return place.chunk;
  }

  return {
    /** Oldest first. */
    all: (): readonly Chunk[] => all,
    changed,
    placeOf: (itemId: string) => places.get(itemId),
    get: (itemId: string) => places.get(itemId)?.chunk.entries.get(itemId),
    seat,
    remove,

    put(entry: Entry, tier: Tier) {
      const bytes = bytesOf(JSON.stringify(entry));
      const chunk = roomFor(entry.item.serviceId, tier, bytes, remove(entry.item.id));
      seat(entry, chunk, bytes);
      changed.add(chunk);
    },

    /** Notes a chunk that is in storage and has yet to be read. */
    expect(name: string) {
      const [serviceId = '', tierName, number] = name.split('/');
      const tier = TIERS.find((known) => known === tierName);
      const isNew = !all.some((chunk) => nameOf(chunk) === name);
      if (tier && isNew) add(serviceId, tier, Number(number), false);
    },

    discard(chunk: Chunk) {
      for (const itemId of chunk.entries.keys()) places.delete(itemId);
      changed.delete(chunk);
      all = all.filter((other) => other !== chunk);
    },
  };
}

export type Chunks = ReturnType<typeof createChunks>;
