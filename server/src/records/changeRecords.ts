import { type GeoPoint, Problem } from '@pindocket/contract';
import { saveItem } from '../items/saveItem';
import { updateItem, updateItems } from '../items/updateItems';
import { openItem, openService } from '../rights/access';
import type { Work } from '../rights/actor';
import { openSelected } from './selectedItems';

/** Each item goes through an ordinary save, so its rights, version and history all hold. */
export async function changeItems(
  work: Work,
  items: readonly { id: string; version: number }[],
  values: Record<string, unknown>,
): Promise<number> {
  // One order of locking, so that two dispatchers wait for each other instead of deadlocking.
  for (const { id, version } of items.toSorted((a, b) => a.id.localeCompare(b.id))) {
    await saveItem(work, id, { version, values }).catch((error: unknown) => {
      if (!(error instanceof Problem)) throw error;
      throw new Problem(error.code, { message: `${id}: ${error.message}`, fields: error.fields });
    });
  }
  return items.length;
}

export async function setDeleted(
  work: Work,
  serviceId: string,
  { ids, deleted }: { ids: string[]; deleted: boolean },
): Promise<number> {
  const service = openService(work.actor, serviceId);
  const items = await openSelected(work, service, ids, { lock: 'update', deletedToo: true });
  const set = { deletedAt: deleted ? new Date().toISOString() : undefined };
  const edits = items.filter((item) => !!item.deletedAt !== deleted).map((item) => ({ item, set }));
  if (edits.length > 0) {
    await updateItems(work, service, edits, { kind: deleted ? 'deleted' : 'restored' });
  }
  return edits.length;
}

export async function setLocation(
  work: Work,
  itemId: string,
  location: GeoPoint | null,
): Promise<void> {
  const { service, item, rights } = await openItem(work, itemId, 'update');
  if (!rights.edit) throw new Problem(item.closedAt ? 'item_closed' : 'not_allowed');
  const set = { location: location ?? undefined };
  await updateItem(work, service, { item, set }, { kind: 'located' });
}
