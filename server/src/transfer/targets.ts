import {
  type DataItem,
  type FieldDef,
  type FieldValue,
  type ServiceDef,
  filterableFields,
  foldText,
  valueOf,
} from '@pindocket/contract';

const coordinate = (key: string, label: string): FieldDef => ({
  key,
  label,
  type: 'number',
  required: false,
  editable: true,
  scannable: false,
});

// No field's key holds a dot, so these clash with none.
export const LATITUDE = coordinate('position.lat', 'Latitude');
export const LONGITUDE = coordinate('position.lng', 'Longitude');

const SHORT_NAMES = new Map([
  ['lat', LATITUDE],
  ['lng', LONGITUDE],
  ['lon', LONGITUDE],
  ['long', LONGITUDE],
]);

export const isCoordinate = (target: FieldDef): boolean =>
  target === LATITUDE || target === LONGITUDE;

export const canBeKey = (target: FieldDef): boolean =>
  ['text', 'number'].includes(target.type) && !isCoordinate(target);

/** What a file's columns can hold, in the order of an export. */
export function targetsOf(service: Pick<ServiceDef, 'fields' | 'statuses'>): FieldDef[] {
  const builtIn = (wanted: string) => filterableFields(service).filter(({ key }) => key === wanted);
  return [...builtIn('id'), ...builtIn('status'), ...service.fields, LATITUDE, LONGITUDE];
}

export function storedValue(item: DataItem, target: FieldDef): FieldValue | undefined {
  if (target === LATITUDE) return item.location?.lat;
  return target === LONGITUDE ? item.location?.lng : valueOf(item, target.key);
}

/** A name without its case, accents and punctuation, or the `,C,50` that dBase puts after it. */
export const plainName = (name: string): string =>
  foldText(name.replace(/,[CNDLFM](,\d+){0,2}$/i, '')).replace(/[^\p{L}\p{N}]/gu, '') || name;

export type FindTarget = (name: string) => FieldDef | undefined;

/** Finds by exact key first, then by a key or a label however it is spelt. */
export function targetFinder(targets: readonly FieldDef[]): FindTarget {
  const byKey = new Map(targets.map((target) => [target.key, target]));
  const named = (property: 'key' | 'label') =>
    targets.toReversed().map((target) => [plainName(target[property]), target] as const);
  const byName = new Map([...SHORT_NAMES, ...named('label'), ...named('key')]);
  return (name) => byKey.get(name) ?? byName.get(plainName(name));
}
