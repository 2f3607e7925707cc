import type { DataItem, FieldDef } from '@pindocket/contract';
import type { Work } from '../rights/actor';
import type { ItemService } from './items.store';

// An item stores its lookups' titles, so that a list is one query. These two keep them true.

/** Reads the titles of the lookups among `fields`, holding their targets still until the commit. */
export async function withLookupTitles(
  { stores, actor }: Work,
  fields: readonly FieldDef[],
  items: readonly DataItem[],
): Promise<DataItem[]> {
  const titled = items.map((item) => ({ ...item, lookupTitles: { ...item.lookupTitles } }));
  for (const { key, lookupServiceId } of fields) {
    const target = actor.installation.service(lookupServiceId);
    if (!target) continue;
    const ids = [...new Set(items.flatMap(({ values }) => values[key] ?? []))].map(String);
    const found = await stores.items.find(target, ids, 'share');
    const titles = new Map(
      found.filter((item) => !item.deletedAt).map(({ id, title }) => [id, title]),
    );
    for (const { values, lookupTitles } of titled) {
      const title = titles.get(String(values[key]));
      if (title === undefined) delete lookupTitles[key];
      else lookupTitles[key] = title;
    }
  }
  return titled;
}

/** Passes the titles of renamed, deleted or restored items on to every item that names them. */
export async function spreadTitles(
  { stores, actor }: Work,
  service: ItemService,
  items: readonly DataItem[],
): Promise<void> {
  if (items.length === 0) return;
  const targets = items.map(({ id, title, deletedAt }) => ({
    id,
    title: deletedAt ? null : title,
  }));
  for (const referring of actor.installation.configuration.services) {
    for (const field of referring.fields) {
      if (field.lookupServiceId === service.id)
        await stores.items.retitle(referring, field, targets);
    }
  }
}
