import type { HistoryStore, StoredHistoryEntry } from '@pindocket/server/history/history.store';
import type { OpenTable } from './tables';

export function historyInMemory(open: OpenTable): HistoryStore {
  const byItem = open<StoredHistoryEntry[]>('history');
  return {
    async add(entries) {
      for (const entry of entries) {
        const earlier = byItem.get(entry.itemId) ?? [];
        byItem.set(entry.itemId, [{ ...entry, id: earlier.length + 1 }, ...earlier]);
      }
    },
    list: async (itemId, limit, beforeId = Infinity) =>
      (byItem.get(itemId) ?? []).filter(({ id }) => id < beforeId).slice(0, limit),
  };
}
