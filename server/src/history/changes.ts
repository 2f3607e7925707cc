import type { FieldDef, ValueChanges } from '@pindocket/contract';
import type { StoredChange } from './history.store';

/** The fields whose values differ, each with the label that it has today. */
export function changesBetween(
  fields: readonly Pick<FieldDef, 'key' | 'label' | 'lookupServiceId'>[],
  before: ValueChanges,
  after: ValueChanges,
): StoredChange[] {
  return fields.flatMap(({ key, label, lookupServiceId }) => {
    const [from, to] = [before[key] ?? null, after[key] ?? null];
    return from === to ? [] : { field: key, label, from, to, lookupServiceId };
  });
}
