import {
  type DataItem,
  type FieldDef,
  type ServiceConfig,
  isPeopleField,
} from '@pindocket/contract';
import type { Work } from '../rights/actor';
import { findReadable } from './findReadable';

/** Cuts stored items to what the actor may see. Every item that leaves the server passes here. */
export async function presentItems(
  work: Work,
  service: ServiceConfig,
  items: readonly DataItem[],
): Promise<DataItem[]> {
  const { installation, services } = work.actor;
  const readsAllOf = ({ lookupServiceId = '' }: FieldDef) =>
    services.get(lookupServiceId)?.grants.read.some((conditions) => conditions.length === 0);
  const lookups = service.fields.filter((field) => field.type === 'lookup');
  const guarded = lookups.filter((field) => !isPeopleField(field) && !readsAllOf(field));
  const guardedIds = guarded.flatMap(({ key }) => items.flatMap(({ values }) => values[key] ?? []));
  const readable = await findReadable(work, guardedIds.map(String));
  const retired = installation.retiredFields(service.id);

  return items.map((item) => {
    const lookupTitles: DataItem['lookupTitles'] = {};
    for (const field of lookups) {
      const id = item.values[field.key];
      if (typeof id !== 'string' || (guarded.includes(field) && !readable.has(id))) continue;
      const title = isPeopleField(field) ? installation.nameOf(id) : item.lookupTitles[field.key];
      if (title !== undefined) lookupTitles[field.key] = title;
    }
    const values = retired.length > 0 ? { ...item.values } : item.values;
    for (const { key } of retired) delete values[key];
    return { ...item, values, lookupTitles };
  });
}

export const presentItem = async (
  work: Work,
  service: ServiceConfig,
  item: DataItem,
): Promise<DataItem> => (await presentItems(work, service, [item]))[0] as DataItem;
