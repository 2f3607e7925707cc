import type { DataItem, HistoryEntry } from '@pindocket/contract';
import { changesBetween } from '../history/changes';
import type { StoredChange } from '../history/history.store';
import { announceEdits } from '../inbox/itemNews';
import type { Work } from '../rights/actor';
import { writableFields } from './checkInput';
import { withDerivedParts } from './derivedParts';
import type { ItemService } from './items.store';
import { spreadTitles, withLookupTitles } from './lookupTitles';

export interface ItemEdit {
  /** As stored, and locked for update in this transaction. */
  item: DataItem;
  set: Partial<Pick<DataItem, 'values' | 'status' | 'location' | 'layoutPin' | 'deletedAt'>>;
  /** Recorded in the history beside what changed in the values and status. */
  alsoRecord?: StoredChange[];
}

type Reason = Pick<HistoryEntry, 'kind' | 'label'>;

const STATUS = { key: 'status', label: 'Status' };
const versioned = ({ status, values }: DataItem) => ({ ...values, status });

/**
 * Stores edits with their history, within the caller's transaction. Every item is changed here.
 * The caller has checked the values and the rights.
 */
export async function updateItems(
  work: Work,
  service: ItemService,
  edits: readonly ItemEdit[],
  reason: Reason,
): Promise<DataItem[]> {
  const { stores, actor } = work;
  const at = new Date().toISOString();
  const fields = [STATUS, ...writableFields(actor, service)];
  const steps = edits.map(({ item: before, set, alsoRecord = [] }) => {
    const after = withDerivedParts(service, {
      ...before,
      ...set,
      updatedAt: at,
      revision: before.revision + 1,
    });
    const changes = changesBetween(fields, versioned(before), versioned(after));
    if (changes.length > 0) after.version += 1;
    return { before, after, changes: [...changes, ...alsoRecord] };
  });

  const changedKeys = new Set(steps.flatMap(({ changes }) => changes.map(({ field }) => field)));
  const changedFields = service.fields.filter(({ key }) => changedKeys.has(key));
  const items = await withLookupTitles(
    work,
    changedFields,
    steps.map(({ after }) => after),
  );
  await stores.items.update(service, items);

  const userId = actor.userId || undefined;
  await stores.history.add(
    steps.map(({ after, changes }) => ({ ...reason, itemId: after.id, at, userId, changes })),
  );
  const retitled = steps.filter(
    ({ before, after }) => before.title !== after.title || before.deletedAt !== after.deletedAt,
  );
  await spreadTitles(
    work,
    service,
    retitled.map(({ after }) => after),
  );
  await announceEdits(work, service, steps, reason.kind);
  return items;
}

export const updateItem = async (
  work: Work,
  service: ItemService,
  edit: ItemEdit,
  reason: Reason,
): Promise<DataItem> => (await updateItems(work, service, [edit], reason))[0] as DataItem;
