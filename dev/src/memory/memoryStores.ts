import type { Stores } from '@pindocket/server/stores';
import { codesInMemory } from './codes';
import { configurationInMemory } from './configuration';
import { historyInMemory } from './history';
import { itemsInMemory } from './items';
import { partsInMemory } from './parts';
import { positionsInMemory } from './positions';
import { repeatsInMemory } from './repeats';
import { sessionsInMemory } from './sessions';
import { type MemoryData, type OpenTable, tablesOver } from './tables';

const storesOn = (open: OpenTable) => ({
  configuration: configurationInMemory(open),
  codes: codesInMemory(open),
  sessions: sessionsInMemory(open),
  items: itemsInMemory(open),
  parts: partsInMemory(open),
  history: historyInMemory(open),
  repeats: repeatsInMemory(open),
  positions: positionsInMemory(open),
});

async function transact<Result>(data: MemoryData, work: (stores: Stores) => Promise<Result>) {
  const undoSteps: (() => void)[] = [];
  const effects: (() => void)[] = [];
  const stores: Stores = {
    ...storesOn(tablesOver(data, (undo) => undoSteps.push(undo))),
    transaction: (inner) => inner(stores),
    afterCommit: (effect) => effects.push(effect),
  };
  const result = await work(stores).catch((error: unknown) => {
    for (const undo of undoSteps.reverse()) undo();
    throw error;
  });
  for (const effect of effects) effect();
  return result;
}

/** The server's stores without a database. Transactions take turns, which stands in for locks. */
export function memoryStores(): Stores {
  const data: MemoryData = new Map();
  let lastTurn: Promise<unknown> = Promise.resolve();
  return {
    ...storesOn(tablesOver(data, () => undefined)),
    transaction(work) {
      const turn = lastTurn.then(() => transact(data, work));
      lastTurn = turn.catch(() => undefined);
      return turn;
    },
    afterCommit: (effect) => effect(),
  };
}
