import {
  type FieldDef,
  Problem,
  type ServiceConfig,
  type ValueChanges,
  type Values,
  changedValues,
  checkValues,
  isPeopleField,
} from '@pindocket/contract';
import type { Actor, Work } from '../rights/actor';
import { findReadable } from './findReadable';

/**
 * The fields that a write may name. A removed field is among them, so that a phone which still has
 * the old configuration loses nothing that was typed.
 */
export const writableFields = (
  { installation }: Actor,
  service: Pick<ServiceConfig, 'id' | 'fields'>,
): FieldDef[] => [
  ...service.fields,
  ...installation.retiredFields(service.id).map((field) => ({ ...field, required: false })),
];

async function lookupFaults(work: Work, fields: readonly FieldDef[], changes: ValueChanges) {
  const chosen = fields.filter(({ type, key }) => type === 'lookup' && changes[key]);
  const targets = await findReadable(
    work,
    chosen.map(({ key }) => String(changes[key])),
  );
  const faults: Record<string, string> = {};
  for (const field of chosen) {
    const id = String(changes[field.key]);
    if (isPeopleField(field)) {
      if (!work.actor.installation.activeUser(id)) faults[field.key] = 'No such user';
    } else if (targets.get(id)?.serviceId !== field.lookupServiceId) {
      faults[field.key] = 'No such item';
    }
  }
  return faults;
}

/**
 * Checks what a user sent, and gives the part that differs from `current`. With `whole`, as for a
 * new item, each required field that they can fill must end up with a value.
 */
export async function checkInput(
  work: Work,
  fields: readonly FieldDef[],
  input: Record<string, unknown>,
  { current, whole }: { current: Values; whole: boolean },
): Promise<ValueChanges> {
  const { isAdministering } = work.actor;
  const asked = fields.map((field) =>
    field.editable ? field : { ...field, required: field.required && !whole },
  );
  const checked = checkValues(asked, whole ? { ...current, ...input } : input, { whole });
  const changes = changedValues(current, checked.changes);

  const readOnly = fields.filter(({ key, editable }) => !editable && key in changes);
  if (readOnly.length > 0 && !isAdministering) {
    throw Problem.inFields(
      'not_allowed',
      Object.fromEntries(readOnly.map(({ key }) => [key, 'Read-only'])),
    );
  }
  const faults = { ...checked.faults, ...(await lookupFaults(work, fields, changes)) };
  if (Object.keys(faults).length > 0) throw Problem.inFields('invalid_values', faults);
  return changes;
}
