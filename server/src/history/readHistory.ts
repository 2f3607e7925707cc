import { type HistoryEntry, PEOPLE } from '@pindocket/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/cursor';
import { findReadable } from '../items/findReadable';
import { openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import type { StoredChange } from './history.store';

export async function readHistory(
  work: Work,
  itemId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ entries: HistoryEntry[]; nextCursor: string | null }> {
  const { installation } = work.actor;
  const { item } = await openItem(work, itemId);
  const fetched = await work.stores.history.list(item.id, limit + 1, readCursor(z.int(), cursor));
  const { rows, nextCursor } = toPage(fetched, limit, ({ id }) => id);

  const lookups = rows.flatMap(({ changes }) => changes).filter((change) => change.lookupServiceId);
  const targets = await findReadable(
    work,
    lookups.flatMap(({ from, to }) => [String(from), String(to)]),
  );
  const withTitles = ({ lookupServiceId, ...change }: StoredChange) => {
    const titleOf = (id: unknown) => {
      if (!lookupServiceId || typeof id !== 'string') return undefined;
      return lookupServiceId === PEOPLE ? installation.nameOf(id) : targets.get(id)?.title;
    };
    return { ...change, fromTitle: titleOf(change.from), toTitle: titleOf(change.to) };
  };

  const entries = rows.map(({ id, kind, at, userId, label, changes }) => ({
    id: String(id),
    kind,
    at,
    label,
    userId,
    userName: userId && installation.nameOf(userId),
    changes: changes.map(withTitles),
  }));
  return { entries, nextCursor };
}
