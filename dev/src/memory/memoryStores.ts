import { NO_TRANSACTION, commitHooks } from '@pindocket/server/database/commitHooks';
import { newSignals } from '@pindocket/server/live/signals';
import type { Stores } from '@pindocket/server/stores';
import { codesInMemory } from './codes';
import { configurationInMemory } from './configuration';
import { historyInMemory } from './history';
import { itemsInMemory } from './items';
import type { MemoryJobs } from './jobs';
import { messagesInMemory } from './messages';
import { partsInMemory } from './parts';
import { positionsInMemory } from './positions';
import { repeatsInMemory } from './repeats';
import { schedulesInMemory } from './schedules';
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
  messages: messagesInMemory(open),
  schedules: schedulesInMemory(open),
});

/** The server's stores without a database. Transactions take turns, which stands in for locks. */
export function memoryStores(queue: MemoryJobs): Stores {
  const data: MemoryData = new Map();
  const signals = newSignals();
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function transact<Result>(work: (stores: Stores) => Promise<Result>) {
    const undoSteps: (() => void)[] = [];
    const { hooks, runLastSteps, runEffects } = commitHooks();
    const stores: Stores = {
      ...storesOn(tablesOver(data, (undo) => undoSteps.push(undo))),
      ...hooks,
      signals,
      jobs: queue.storeOn(hooks),
      transaction: (inner) => inner(stores),
    };
    let result: Result;
    try {
      result = await work(stores);
      await runLastSteps();
    } catch (error) {
      for (const undo of undoSteps.reverse()) undo();
      throw error;
    }
    runEffects();
    return result;
  }

  return {
    ...storesOn(tablesOver(data, () => undefined)),
    ...NO_TRANSACTION,
    signals,
    jobs: queue.storeOn(NO_TRANSACTION),
    transaction(work) {
      const turn = lastTurn.then(() => transact(work));
      lastTurn = turn.catch(() => undefined);
      return turn;
    },
  };
}
