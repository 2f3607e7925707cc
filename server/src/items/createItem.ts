import {
  type DataItem,
  Problem,
  applyChanges,
  initialValues,
  isInScope,
} from '@pindocket/contract';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';
import { checkInput, writableFields } from './checkInput';
import { insertItems } from './insertItems';
import { presentItem } from './presentItems';

export async function createItem(
  work: Work,
  serviceId: string,
  input: Record<string, unknown>,
): Promise<DataItem> {
  const { actor } = work;
  const service = openService(actor, serviceId);
  if (!service.canCreate) throw new Problem('not_allowed');

  const current = initialValues(service.fields, actor);
  const changes = await checkInput(work, writableFields(actor, service), input, {
    current,
    whole: true,
  });
  const values = applyChanges(current, changes);
  const [item] = await insertItems(work, service, [{ values }], { kind: 'created' });
  // The right's conditions are about the finished item. Refusing here rolls it back.
  if (!item || !isInScope(service, item, service.grants.create, actor)) {
    throw new Problem('not_allowed', { message: 'You may not create an item with these values' });
  }
  return presentItem(work, service, item);
}
