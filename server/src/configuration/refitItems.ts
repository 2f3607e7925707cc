import {
  type FieldDef,
  Problem,
  type ServiceDef,
  type Test,
  filterableField,
  isFinalStatus,
} from '@pindocket/contract';
import { inBatches } from '../items/inBatches';
import { withDerivedParts } from '../items/derivedParts';
import { spreadTitles, withLookupTitles } from '../items/lookupTitles';
import type { Work } from '../rights/actor';
import type { Installation } from './installation';

/** The items whose title, tag, search text, lookup titles or closing a change of their service alters. */
function affectedBy(before: ServiceDef, retired: FieldDef[], after: ServiceDef): Test[][] {
  const isWholesale = (['kind', 'titleField', 'tagField'] as const).some(
    (part) => before[part] !== after[part],
  );
  if (isWholesale) return [[]];
  const isKept = (field: FieldDef) => after.fields.some(({ key }) => key === field.key);
  const goneOrBack = [
    ...before.fields.filter((field) => !isKept(field)),
    ...retired.filter(isKept),
  ];
  const status = filterableField(after, 'status') as FieldDef;
  const switched = before.statuses.filter(
    ({ name, final }) => final !== isFinalStatus(after, name),
  );
  return [
    ...goneOrBack.map((field): Test[] => [{ field, op: 'neq', value: null }]),
    ...switched.map(({ name }): Test[] => [{ field: status, op: 'eq', value: name }]),
  ];
}

async function refitService(work: Work, service: ServiceDef, anyOf: Test[][]) {
  for await (const batch of inBatches(work.stores, { service, anyOf, deleted: 'too' })) {
    const items = await work.stores.items.find(
      service,
      batch.map(({ id }) => id),
      'update',
    );
    const derived = items.map((item) => ({
      ...withDerivedParts(service, item),
      revision: item.revision + 1,
    }));
    const refitted = await withLookupTitles(work, service.fields, derived);
    await work.stores.items.update(service, refitted);
    await spreadTitles(
      work,
      service,
      refitted.filter(({ title }, index) => title !== items[index]?.title),
    );
  }
}

/** Brings what is derived from stored items into line with the configuration that the actor has. */
export async function refitItems(work: Work, previous: Installation): Promise<void> {
  for (const [index, service] of work.actor.installation.configuration.services.entries()) {
    const before = previous.service(service.id);
    if (!before) await work.stores.items.addService(service);
    const anyOf = before ? affectedBy(before, previous.retiredFields(service.id), service) : [];
    if (anyOf.length === 0) continue;
    await refitService(work, service, anyOf).catch((error: unknown) => {
      if (!(error instanceof Problem)) throw error;
      throw Problem.inFields('invalid_configuration', {
        [`services.${index}.tagField`]: `Its stored values cannot serve as tags (${error.message})`,
      });
    });
  }
}
