import type { Change, HistoryEntry } from '@pindocket/contract';

/** Titles are not stored: who may see one is decided when the history is read. */
export type StoredChange = Omit<Change, 'fromTitle' | 'toTitle'> & { lookupServiceId?: string };

type NewHistoryEntry = Pick<HistoryEntry, 'kind' | 'at' | 'userId' | 'label'> & {
  itemId: string;
  changes: StoredChange[];
};

export type StoredHistoryEntry = NewHistoryEntry & { id: number };

export interface HistoryStore {
  add(entries: readonly NewHistoryEntry[]): Promise<void>;
  /** Newest first. */
  list(itemId: string, limit: number, beforeId?: number): Promise<StoredHistoryEntry[]>;
}
