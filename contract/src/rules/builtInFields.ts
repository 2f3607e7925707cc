import { type FieldDef, type FieldValue, PEOPLE } from '../model/field';
import type { DataItem } from '../model/item';
import type { ServiceDef } from '../model/service';

/** What every item has, and conditions may name beside its service's fields. */
const BUILT_IN_KEYS = ['status', 'id', 'title', 'createdBy'] as const;
export type BuiltInKey = (typeof BUILT_IN_KEYS)[number];

export type Matchable = Pick<DataItem, BuiltInKey | 'values'>;
export type ServiceShape = Pick<ServiceDef, 'fields' | 'statuses'>;

export const isBuiltInKey = (key: string): key is BuiltInKey =>
  (BUILT_IN_KEYS as readonly string[]).includes(key);

export const valueOf = (item: Matchable, key: string): FieldValue | undefined =>
  isBuiltInKey(key) ? item[key] : item.values[key];

const READ_ONLY = { required: false, editable: false, scannable: false };

/** Every field that a condition or a sort may name. */
export const filterableFields = (service: ServiceShape): FieldDef[] => [
  {
    ...READ_ONLY,
    key: 'status',
    label: 'Status',
    type: 'choice',
    options: service.statuses.map((status) => status.name),
  },
  ...service.fields,
  { ...READ_ONLY, key: 'id', label: 'ID', type: 'text' },
  { ...READ_ONLY, key: 'title', label: 'Title', type: 'text' },
  { ...READ_ONLY, key: 'createdBy', label: 'Created by', type: 'lookup', lookupServiceId: PEOPLE },
];

export const filterableField = (service: ServiceShape, key: string): FieldDef | undefined =>
  (isBuiltInKey(key) ? filterableFields(service) : service.fields).find(
    (field) => field.key === key,
  );
