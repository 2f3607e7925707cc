import {
  type Condition,
  type FieldDef,
  type FieldValue,
  type JobTemplate,
  Problem,
  type ServiceDef,
  type Values,
  describeValueFault,
  filterableField,
  isPeopleField,
  itemFieldIn,
  placeholdersIn,
  toTests,
  valueFault,
} from '@pindocket/contract';
import type { Faults } from './faults';

export type FindService = (id: string | undefined) => ServiceDef | undefined;

const ANYONE_ANY_DAY = { userId: 'anyone', today: '2000-01-01' };

export function checkServiceId(faults: Faults, find: FindService, id: string | undefined) {
  const service = find(id);
  if (!service) faults.add(`There is no service "${id ?? ''}"`);
  return service;
}

/** Whether what a placeholder stands for can be a value of the field. `source` is `$item`'s service. */
function placeholderFits(field: FieldDef, placeholder: string, source?: ServiceDef): boolean {
  const key = itemFieldIn(placeholder);
  const given = key && source ? filterableField(source, key) : undefined;
  if (key && !given) return false;
  if (field.type === 'text') return true;
  if (key === 'id') return field.lookupServiceId === source?.id;
  if (!given) {
    return placeholder === '$me'
      ? isPeopleField(field)
      : placeholder.startsWith('$today') && field.type === 'date';
  }
  const hasEveryOption = (given.options ?? []).every((option) => field.options?.includes(option));
  return (
    given.type === field.type && given.lookupServiceId === field.lookupServiceId && hasEveryOption
  );
}

export function checkValue(
  faults: Faults,
  field: FieldDef,
  value: FieldValue,
  source?: ServiceDef,
) {
  const placeholders = placeholdersIn(value);
  const misfit = placeholders.find((placeholder) => !placeholderFits(field, placeholder, source));
  if (misfit) return faults.add(`${misfit} cannot fill "${field.label}"`);
  const fault = placeholders[0] === value ? null : valueFault(field, value);
  if (fault) faults.add(describeValueFault(field, fault));
}

export function checkValueTemplate(
  faults: Faults,
  target: ServiceDef,
  values: Values,
  source: ServiceDef,
) {
  for (const [key, value] of Object.entries(values)) {
    const field = target.fields.find((candidate) => candidate.key === key);
    if (field) checkValue(faults.at(key), field, value, source);
    else faults.at(key).add(`${target.name} has no field "${key}"`);
  }
}

export function checkJobTemplate(
  faults: Faults,
  find: FindService,
  job: JobTemplate,
  source: ServiceDef,
) {
  const target = checkServiceId(faults.at('serviceId'), find, job.serviceId);
  if (target) checkValueTemplate(faults.at('values'), target, job.values, source);
}

function checkCondition(
  faults: Faults,
  service: ServiceDef,
  condition: Condition,
  source?: ServiceDef,
) {
  const field = filterableField(service, condition.field);
  if (!field) return faults.add(`${service.name} has no field "${condition.field}"`);
  const values = [condition.value].flat().filter((value) => value !== null);
  if (values.some((value) => itemFieldIn(String(value)))) {
    return values.forEach((value) => checkValue(faults, field, value, source));
  }
  try {
    toTests(service, [condition], ANYONE_ANY_DAY);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    faults.add(error.message);
  }
  if (field.type !== 'choice' || condition.op === 'contains') return;
  const unknown = values.find((value) => value !== '' && !field.options?.includes(String(value)));
  if (unknown !== undefined) faults.add(`"${field.label}" has no option "${String(unknown)}"`);
}

export function checkConditions(
  faults: Faults,
  service: ServiceDef,
  conditions: readonly Condition[],
  source?: ServiceDef,
): void {
  conditions.forEach((condition, index) =>
    checkCondition(faults.at(index), service, condition, source),
  );
}
