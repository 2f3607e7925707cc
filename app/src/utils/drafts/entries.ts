import { type FieldDef, type FieldValue, changedValues } from '@pindocket/contract';
import type { Draft } from './draft';

/** What a form holds for one field. */
export interface Entry {
  value: FieldValue | null;
  /** Of a lookup's target. */
  title: string | null;
}
export type Entries = Record<string, Entry | undefined>;

/** Today's fields, then those that only an earlier configuration had. */
export const joinFields = (
  fields: readonly FieldDef[],
  earlier: readonly FieldDef[],
): FieldDef[] => [
  ...fields,
  ...earlier
    .filter(({ key }) => !fields.some((field) => field.key === key))
    .map((field) => ({ ...field, required: false })),
];

export function entryOf({ values, titles, kind, base }: Draft, key: string): Entry {
  if (key in values || kind !== 'edit') {
    return { value: values[key] ?? null, title: titles[key] ?? null };
  }
  return { value: base.values[key] ?? null, title: base.lookupTitles[key] ?? null };
}

export const entriesOf = (draft: Draft, fields: readonly FieldDef[]): Entries =>
  Object.fromEntries(fields.map(({ key }) => [key, entryOf(draft, key)]));

/** The draft with what a form holds. An edit takes only the fields that differ from its base. */
export function withEntries<Kind extends Draft>(
  draft: Kind,
  fields: readonly FieldDef[],
  entries: Entries,
): Kind {
  let values: Draft['values'] = {};
  for (const { key, initial } of fields) {
    const value = entries[key]?.value;
    // Left out, a field with an initial value would take it again on the server.
    const saysSomething = value !== null || draft.kind === 'edit' || initial !== undefined;
    if (value !== undefined && saysSomething) values[key] = value;
  }
  if (draft.kind === 'edit') values = changedValues(draft.base.values, values);

  const used = fields.filter(({ key }) => key in values);
  const titles: Draft['titles'] = {};
  for (const { key } of used) {
    const title = entries[key]?.title;
    if (title) titles[key] = title;
  }
  return { ...draft, values, titles, fields: used };
}
