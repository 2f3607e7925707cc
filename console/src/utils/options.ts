import type { FieldDef } from '@pindocket/contract';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export const namedOptions = (entries: readonly { id: string; name: string }[]): Option[] =>
  entries.map(({ id, name }) => ({ value: id, label: name }));

export const fieldOptions = (fields: readonly FieldDef[], type?: FieldDef['type']): Option[] =>
  fields
    .filter((field) => !type || field.type === type)
    .map(({ key, label }) => ({ value: key, label }));

export const plainOptions = (values: readonly string[] = []): Option[] =>
  values.map((value) => ({ value, label: value }));

export const wordedOptions = <Value extends string>(
  words: Record<Value, string>,
): Option<Value>[] =>
  Object.entries<string>(words).map(([value, label]) => ({ value: value as Value, label }));

/**
 * Options fit for a list. A draft may hold blank and doubled ones, and a chosen value whose option
 * is gone must stay in sight, or nobody could tell what to mend.
 */
export function listable(options: readonly Option[], chosen: readonly string[]): Option[] {
  const labels = new Map(options.map(({ value, label }) => [value, label]));
  return [...new Set([...labels.keys(), ...chosen])]
    .filter(Boolean)
    .map((value) => ({ value, label: labels.get(value) || value }));
}
