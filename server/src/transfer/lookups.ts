import {
  type FieldDef,
  foldText,
  isPeopleField,
  isStorableText,
  tagKey,
} from '@pindocket/contract';
import { inBatches } from '../items/inBatches';
import type { ItemService } from '../items/items.store';
import { tagKeyOf } from '../items/tags';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';
import { BATCH_ROWS } from './tables/table';

/** The IDs that a text could mean. Exactly one is an answer. */
export type Resolve = (text: string) => string[];

/** Two names that differ only in case, accents or spacing have the same key. */
export const nameKey = (text: string): string => foldText(tagKey(text));

export const findByTags = ({ stores }: Work, service: ItemService, tagKeys: string[]) =>
  stores.items.list({ service, anyOf: [[]], tagKeys }, { limit: tagKeys.length });

function nameIndex() {
  const ids = new Map<string, string[]>();
  const find: Resolve = (name) => ids.get(nameKey(name)) ?? [];
  // Two are enough to show that a name is shared.
  const add = (name: string, id: string) => ids.set(nameKey(name), [...find(name), id].slice(0, 2));
  return { find, add };
}

function resolvePeople({ actor: { installation } }: Work): Resolve {
  const names = nameIndex();
  for (const { id, name, email, disabled } of installation.configuration.users) {
    if (!disabled) for (const known of new Set([name, email ?? name])) names.add(known, id);
  }
  return (text) =>
    installation.activeUser(text.toLowerCase()) ? [text.toLowerCase()] : names.find(text);
}

async function resolveItems(work: Work, service: ItemService, texts: string[]): Promise<Resolve> {
  const exact = new Map<string | null, string>();
  for (let start = 0; start < texts.length; start += BATCH_ROWS) {
    const keys = texts.slice(start, start + BATCH_ROWS).map(tagKey);
    for (const item of await findByTags(work, service, keys))
      exact.set(tagKeyOf(service, item), item.id);
    for (const { id, deletedAt } of await work.stores.items.find(service, keys)) {
      if (!deletedAt) exact.set(id, id);
    }
  }

  const titles = nameIndex();
  const wanted = new Set(texts.filter((text) => !exact.has(tagKey(text))).map(nameKey));
  if (wanted.size > 0) {
    for await (const items of inBatches(work.stores, { service, anyOf: [[]] })) {
      for (const { id, title } of items) if (wanted.has(nameKey(title))) titles.add(title, id);
    }
  }
  return (text) => {
    const id = exact.get(tagKey(text));
    return id ? [id] : titles.find(text);
  };
}

/** Looks up all of a column's texts at once: by ID, then by tag, then by title. */
export async function resolverFor(
  work: Work,
  lookup: FieldDef,
  texts: Iterable<string>,
): Promise<Resolve> {
  if (isPeopleField(lookup)) return resolvePeople(work);
  const service = openService(work.actor, lookup.lookupServiceId ?? '');
  return resolveItems(work, service, [...texts].filter(isStorableText));
}
