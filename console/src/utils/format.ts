import {
  type DataItem,
  type FieldDef,
  type FieldValue,
  type GeoPoint,
  type ServiceDef,
  TOTAL_CAP,
  isDay,
  valueOf,
} from '@pindocket/contract';

const numbers = new Intl.NumberFormat(undefined, { maximumFractionDigits: 10 });
// A day has no time zone: it is parsed as UTC, so it must be written as UTC.
const days = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone: 'UTC' });

export const DECIMAL_MARK = numbers.format(0.5).includes(',') ? ',' : '.';

export const formatDay = (day: string): string => (isDay(day) ? days.format(new Date(day)) : day);

export const formatPoint = ({ lat, lng }: GeoPoint): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${numbers.format(count)} ${count === 1 ? one : many}`;

export function formatValue(value: FieldValue | null | undefined, field?: FieldDef): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return numbers.format(value);
  return field?.type === 'date' && value ? formatDay(value) : (value ?? '');
}

export const formatField = (item: DataItem, field: FieldDef): string =>
  item.lookupTitles[field.key] ?? formatValue(valueOf(item, field.key), field);

export const formatTotal = (count: number): string =>
  `${numbers.format(count)}${count < TOTAL_CAP ? '' : '+'}`;

/** A line of the facts that hold. */
export const factLine = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

export const newItemLabel = ({ itemName = 'item' }: Pick<ServiceDef, 'itemName'>): string =>
  `New ${itemName.replace(/^\p{Lu}(?!\p{Lu})/u, (capital) => capital.toLowerCase())}`;
