import { type FieldDef, type ServiceDef, type Test, filterableFields } from '@pindocket/contract';
import type { Stores } from '../../stores';
import type { StoredConfiguration } from '../configuration.store';
import { Faults } from './faults';

type AnyItem = (...tests: Test[]) => Promise<boolean>;

async function checkField(faults: Faults, anyItem: AnyItem, field: FieldDef, next: FieldDef) {
  if (field.type !== next.type || field.lookupServiceId !== next.lookupServiceId) {
    if (await anyItem({ field, op: 'neq', value: null })) {
      faults.add(
        `Items hold values for "${field.label}", so its type cannot change. Add a new field`,
      );
    }
    return;
  }
  for (const value of field.options ?? []) {
    if (!next.options?.includes(value) && (await anyItem({ field, op: 'eq', value }))) {
      faults.add(`"${value}" cannot be removed while items have it as their ${field.label}`);
    }
  }
}

async function checkServiceData(
  faults: Faults,
  anyItem: AnyItem,
  fields: FieldDef[],
  next: ServiceDef,
) {
  for (const nextField of filterableFields(next)) {
    const field = fields.find(({ key }) => key === nextField.key);
    const index = next.fields.indexOf(nextField);
    const here = index < 0 ? faults.at('statuses') : faults.at('fields', index);
    if (field) await checkField(here, anyItem, field, nextField);
  }
}

/** Throws where stored items, deleted ones included, would no longer fit their service. */
export async function checkStranding(
  stores: Stores,
  before: StoredConfiguration,
  after: StoredConfiguration,
): Promise<void> {
  const faults = new Faults(['services']);
  for (const service of before.services) {
    const anyItem: AnyItem = async (...tests) =>
      (await stores.items.count({ service, anyOf: [tests], deleted: 'too' }, 1)) > 0;
    const next = after.services.find(({ id }) => id === service.id);
    if (!next) {
      if (await anyItem()) faults.add(`${service.name} holds items, so it cannot be removed`);
      continue;
    }
    const here = faults.at(after.services.indexOf(next));
    if (next.idPrefix !== service.idPrefix && (await anyItem())) {
      here.at('idPrefix').add(`Items already have IDs that start with ${service.idPrefix}`);
    }
    const fields = [...filterableFields(service), ...(before.retiredFields[service.id] ?? [])];
    await checkServiceData(here, anyItem, fields, next);
  }
  faults.throwIfAny();
}
