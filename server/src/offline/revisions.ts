import type { ItemQuery } from '../items/items.store';
import type { Stores } from '../stores';

/** Newest first. Typed arrays, because each request cuts and digests up to 20,000 of them. */
export interface Revisions {
  sequences: Float64Array;
  revisions: Float64Array;
}

interface Turn {
  answer: Promise<Revisions>;
  hasStarted: boolean;
}

const turnsByStores = new WeakMap<Stores, Map<string, Turn>>();

async function readRevisions(stores: Stores, query: ItemQuery, limit: number): Promise<Revisions> {
  const rows = await stores.items.revisions(query, limit);
  return {
    sequences: new Float64Array(rows.map(([sequence]) => sequence)),
    revisions: new Float64Array(rows.map(([, revision]) => revision)),
  };
}

/**
 * Most phones hold the same registers, so those that ask together share one read. None joins a read
 * that has started, which could miss a change committed before it asked.
 */
export function newestRevisions(
  stores: Stores,
  query: ItemQuery,
  limit: number,
): Promise<Revisions> {
  const turns = turnsByStores.get(stores) ?? new Map<string, Turn>();
  turnsByStores.set(stores, turns);
  const key = JSON.stringify([query.service.id, query.anyOf, limit]);
  const last = turns.get(key);
  if (last && !last.hasStarted) return last.answer;

  const turn: Turn = {
    hasStarted: false,
    answer: Promise.allSettled([last?.answer])
      .then(() => {
        turn.hasStarted = true;
        return readRevisions(stores, query, limit);
      })
      .finally(() => turns.get(key) === turn && turns.delete(key)),
  };
  turns.set(key, turn);
  return turn.answer;
}

export function without({ sequences, revisions }: Revisions, taken: Revisions): Revisions {
  const takenSequences = new Set<number | undefined>(taken.sequences);
  const isFree = (_: number, index: number) => !takenSequences.has(sequences[index]);
  return { sequences: sequences.filter(isFree), revisions: revisions.filter(isFree) };
}
