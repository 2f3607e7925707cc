import { Problem } from '../errors';
import type { FieldDef } from '../model/field';
import type { DataItem } from '../model/item';
import { type Matchable, type ServiceShape, filterableField, valueOf } from './builtInFields';
import { foldText } from './search';

export interface Sort {
  field: FieldDef;
  descending: boolean;
}

export type SortKey = string | number | null;

/** A row's place in a list. A page ends at one, and the next begins after it. */
export interface ListPlace {
  key: SortKey;
  sequence: number;
}

type Sortable = Matchable & Pick<DataItem, 'sequence' | 'lookupTitles'>;

/** Only the start of a text decides its place, which keeps cursors short. */
export const SORT_TEXT_LENGTH = 100;

export function readSort(service: ServiceShape, sort: string | undefined): Sort | undefined {
  if (!sort) return undefined;
  const field = filterableField(service, sort.replace(/^-/, ''));
  if (!field) throw Problem.inFields('invalid_filter', { sort: 'No such field' });
  return { field, descending: sort.startsWith('-') };
}

export function sortTextOf(text: string): string {
  const start = [...foldText(text)].slice(0, SORT_TEXT_LENGTH);
  // Padding puts Room 2 before Room 10.
  return start.join('').replace(/\d+/g, (digits) => digits.replace(/^0+/, '').padStart(9, '0'));
}

function sortKeyOf(item: Sortable, field: FieldDef): SortKey {
  const value = valueOf(item, field.key);
  if (value === undefined) return null;
  if (typeof value !== 'string') return Number(value);
  if (field.type === 'date') return value;
  if (field.type === 'choice') return (field.options?.indexOf(value) ?? -1) + 1;
  return sortTextOf(item.lookupTitles[field.key] ?? value);
}

export const placeOf = (item: Sortable, sort: Sort | undefined): ListPlace => ({
  key: sort ? sortKeyOf(item, sort.field) : null,
  sequence: item.sequence,
});

/**
 * By key with blanks last, then newest first. Descending is the exact reverse among the rows that
 * have a key, so one index serves both and the oldest of the most urgent comes first.
 */
export function comparePlaces(a: ListPlace, b: ListPlace, sort: Sort | undefined): number {
  const newestFirst = b.sequence - a.sequence;
  if (a.key === null || b.key === null) {
    return Number(a.key === null) - Number(b.key === null) || newestFirst;
  }
  const ascending = Number(a.key > b.key) - Number(a.key < b.key) || newestFirst;
  return sort?.descending ? -ascending : ascending;
}

export const inListOrder = <Item extends Sortable>(items: readonly Item[], sort?: Sort): Item[] =>
  items
    .map((item) => ({ item, place: placeOf(item, sort) }))
    .sort((a, b) => comparePlaces(a.place, b.place, sort))
    .map(({ item }) => item);
