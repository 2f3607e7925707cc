import { LIMITS } from '../limits';
import type { FieldDef, FieldValue, ValueChanges, Values } from '../model/field';
import { isStorableText } from '../model/primitives';
import { isDay } from './days';

const FAULT_MESSAGES = {
  required: 'Required',
  too_long: 'Too long',
  not_text: 'Must be text',
  unstorable: 'Holds a character that cannot be stored',
  not_number: 'Must be a number',
  not_day: 'Must be a real day, written YYYY-MM-DD',
  not_bool: 'Must be true or false',
  not_option: 'Must be one of the options',
} as const;
export type ValueFault = keyof typeof FAULT_MESSAGES;

/** Blank lines are no answer, while 0 and No are. */
export const isEmptyValue = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

export const maxLengthOf = (field: FieldDef): number => field.maxLength ?? LIMITS.textLength;

/** What is wrong with a value for a field, if anything. */
export function valueFault(field: FieldDef, value: unknown): ValueFault | null {
  if (isEmptyValue(value)) return field.required ? 'required' : null;
  switch (field.type) {
    case 'number':
      return Number.isFinite(value) ? null : 'not_number';
    case 'bool':
      return typeof value === 'boolean' ? null : 'not_bool';
    case 'date':
      return typeof value === 'string' && isDay(value) ? null : 'not_day';
    case 'choice':
      return field.options?.some((option) => option === value) ? null : 'not_option';
    case 'text':
    case 'lookup':
      if (typeof value !== 'string') return 'not_text';
      if (value.trim().length > maxLengthOf(field)) return 'too_long';
      return isStorableText(value) ? null : 'unstorable';
  }
}

/** The server's wording of a fault. The app words it through its translations. */
export function describeValueFault(field: FieldDef, fault: ValueFault): string {
  if (fault === 'too_long') return `At most ${maxLengthOf(field)} characters`;
  if (fault === 'not_option') return `Must be one of: ${field.options?.join(', ') ?? ''}`;
  return FAULT_MESSAGES[fault];
}

/** A valid value as it is stored: text without its outer spaces, and `null` for empty. */
export function cleanValue(value: FieldValue | null | undefined): FieldValue | null {
  if (typeof value === 'string') return value.trim() || null;
  return value ?? null;
}

export interface CheckedValues {
  changes: ValueChanges;
  /** A reason by field key. Empty when all is well. */
  faults: Record<string, string>;
}

/** Checks the values that are given. With `whole`, a required field that is not given is a fault too. */
export function checkValues(
  fields: readonly FieldDef[],
  input: Record<string, unknown>,
  { whole }: { whole: boolean },
): CheckedValues {
  const checked: CheckedValues = { changes: {}, faults: {} };
  const unknownKeys = new Set(Object.keys(input));
  for (const field of fields) {
    const given = unknownKeys.delete(field.key);
    if (!given && !whole) continue;
    const fault = valueFault(field, input[field.key]);
    if (fault) checked.faults[field.key] = describeValueFault(field, fault);
    else if (given) checked.changes[field.key] = cleanValue(input[field.key] as FieldValue | null);
  }
  for (const key of unknownKeys) checked.faults[key.slice(0, 60)] = 'No such field';
  return checked;
}

export function applyChanges(values: Values, changes: ValueChanges): Values {
  const merged = Object.entries({ ...values, ...changes });
  return Object.fromEntries(merged.filter(([, value]) => value !== null)) as Values;
}

/** Those of `wanted` that differ from `values`. */
export const changedValues = (values: Values, wanted: ValueChanges): ValueChanges =>
  Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => cleanValue(value) !== (values[key] ?? null)),
  );
