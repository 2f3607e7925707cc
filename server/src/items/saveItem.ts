import { type DataItem, Problem, applyChanges, isInScope } from '@pindocket/contract';
import { type OpenItem, openItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { checkInput, writableFields } from './checkInput';
import { presentItem } from './presentItems';
import { updateItem } from './updateItems';

export async function checkVersion(
  work: Work,
  { service, item }: OpenItem,
  version: number,
): Promise<void> {
  if (item.version === version) return;
  throw new Problem('version_conflict', { item: await presentItem(work, service, item) });
}

export async function saveItem(
  work: Work,
  itemId: string,
  input: { version: number; values: Record<string, unknown> },
): Promise<DataItem> {
  const opened = await openItem(work, itemId, 'update');
  const { service, item, rights } = opened;
  if (!rights.edit) {
    const hasRight = isInScope(service, item, service.grants.edit, work.actor);
    throw new Problem(hasRight ? 'item_closed' : 'not_allowed');
  }
  await checkVersion(work, opened, input.version);

  const fields = writableFields(work.actor, service);
  const changes = await checkInput(work, fields, input.values, {
    current: item.values,
    whole: false,
  });
  if (Object.keys(changes).length === 0) return presentItem(work, service, item);
  const set = { values: applyChanges(item.values, changes) };
  return presentItem(
    work,
    service,
    await updateItem(work, service, { item, set }, { kind: 'edited' }),
  );
}
