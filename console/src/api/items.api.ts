import {
  type DataItem,
  Problem,
  type ValueChanges,
  type Values,
  changedValues,
  routes,
} from '@pindocket/contract';
import { request } from './client';

/** What a form changed. A value that it no longer holds is cleared. */
export function editsBetween(before: Values, after: Values): ValueChanges {
  const cleared = Object.fromEntries(Object.keys(before).map((key) => [key, null]));
  return changedValues(before, { ...cleared, ...after });
}

export const saveItem = async (
  { id, version }: DataItem,
  values: ValueChanges,
): Promise<DataItem> =>
  (await request(routes.saveItem, { params: { id }, body: { version, values } })).item;

export async function createItem(
  serviceId: string,
  { base, value }: { base: Values; value: Values },
  idempotencyKey: string,
): Promise<DataItem> {
  try {
    const body = { values: editsBetween(base, value) };
    return (await request(routes.createItem, { params: { id: serviceId }, body, idempotencyKey }))
      .item;
  } catch (error) {
    // An earlier try did arrive, and the form has changed since: the changes go on that item.
    if (!(error instanceof Problem && error.code === 'key_reused' && error.item)) throw error;
    return saveItem(error.item, editsBetween(error.item.values, value));
  }
}
