import { type DataItem, type HistoryEntry, Problem } from '@pindocket/contract';
import type { StoredChange } from '../history/history.store';
import { type OpenItem, openItem } from '../rights/access';
import type { Work } from '../rights/actor';

/** Opens an item for a comment, a tick, a pin or an upload. */
export async function openForContribution(
  work: Work,
  itemId: string,
  lock?: 'update',
): Promise<OpenItem> {
  const opened = await openItem(work, itemId, lock);
  if (!opened.rights.contribute) throw new Problem('not_allowed');
  return opened;
}

/** When work arrived and when it was captured, both by the server's clock. */
export function timesOf(ageMs = 0, now = Date.now()): { receivedAt: string; capturedAt: string } {
  return {
    receivedAt: new Date(now).toISOString(),
    capturedAt: new Date(now - ageMs).toISOString(),
  };
}

/** A closed item's record changes only by work that was done before it closed. */
export function checkMadeWhileOpen({ closedAt }: DataItem, capturedAt: string): void {
  if (closedAt && capturedAt >= closedAt) throw new Problem('item_closed');
}

/** Raises the item's revision and writes the history entry for a part that was just stored. */
export async function recordContribution(
  { stores, actor }: Work,
  { service, item }: OpenItem,
  entry: Pick<HistoryEntry, 'kind' | 'label'> & { changes?: StoredChange[] },
): Promise<void> {
  await stores.items.raiseRevision(service, item);
  await stores.history.add([
    { changes: [], ...entry, itemId: item.id, userId: actor.userId, at: new Date().toISOString() },
  ]);
}
