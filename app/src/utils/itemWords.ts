import {
  type DataItem,
  type FieldDef,
  type ServiceConfig,
  type UserConfig,
  type Values,
  isPeopleField,
} from '@pindocket/contract';
import { t } from '@/i18n';
import { formatValue } from './format';

/** What tells an item from its like: its tag, where it is, and its list fields that are words. */
export function describeItem(service: ServiceConfig, item: DataItem): string[] {
  const keys = new Set([service.tagField, ...service.positionFrom, ...service.listFields]);
  keys.delete(service.titleField);
  return [...keys].flatMap((key) => {
    const field = service.fields.find((candidate) => candidate.key === key);
    const value = field && item.values[field.key];
    if (!field || field.type === 'date' || typeof value !== 'string') return [];
    return formatValue(field, value, item.lookupTitles[field.key]);
  });
}

/** Titles for those values that point at the item itself, or at what its own lookups point at. */
export function titlesFrom(item: DataItem, values: Record<string, unknown>) {
  const known = new Map<unknown, string>([[item.id, item.title]]);
  for (const [key, title] of Object.entries(item.lookupTitles)) known.set(item.values[key], title);
  const titles: Record<string, string> = {};
  for (const [key, value] of Object.entries(values)) {
    const title = known.get(value);
    if (title) titles[key] = title;
  }
  return titles;
}

/** The user's name for each people field that holds them. */
export const ownTitles = (fields: readonly FieldDef[], values: Values, user: UserConfig['user']) =>
  Object.fromEntries(
    fields
      .filter((field) => isPeopleField(field) && values[field.key] === user.id)
      .map(({ key }) => [key, user.name]),
  );

/** "New work order". */
export const newItemTitle = (service: Pick<ServiceConfig, 'itemName'> | undefined): string =>
  t('details.newItem', { name: service?.itemName ?? t('details.item') });
