import {
  type DataItem,
  comparePlaces,
  matchesSearch,
  passesAll,
  placeOf,
  searchTextOf,
  valueOf,
} from '@pindocket/contract';
import type { ItemQuery, ItemSort, PageRequest } from '@pindocket/server/items/items.store';
import { tagKeyOf } from '@pindocket/server/items/tags';
import type { Table } from './tables';

function isSelected(item: DataItem, query: ItemQuery): boolean {
  const { service, anyOf, tests = [], needles = [], tagKeys, pinnedOn, deleted } = query;
  return (
    item.serviceId === service.id &&
    (deleted === 'too' || Boolean(item.deletedAt) === (deleted === 'only')) &&
    anyOf.some((list) => passesAll(item, list)) &&
    passesAll(item, tests) &&
    (needles.length === 0 || matchesSearch(searchTextOf(service.fields, item), needles)) &&
    (!tagKeys || tagKeys.some((key) => key === tagKeyOf(service, item))) &&
    (!pinnedOn || item.layoutPin?.layoutId === pinnedOn)
  );
}

function withSortTitle(
  items: Table<DataItem>,
  item: DataItem,
  { field, titlesOf }: ItemSort,
): DataItem {
  const id = String(valueOf(item, field.key));
  const target = items.get(id);
  let title: string | undefined;
  if (titlesOf && 'people' in titlesOf) title = titlesOf.people[id];
  else if (titlesOf && target && isSelected(target, titlesOf.items)) title = target.title;
  return { ...item, lookupTitles: title === undefined ? {} : { [field.key]: title } };
}

export function selectItems(
  items: Table<DataItem>,
  query: ItemQuery,
  { limit, sort, after }: PageRequest,
): DataItem[] {
  return items
    .rows()
    .filter((item) => isSelected(item, query))
    .map((item) => ({ item, place: placeOf(sort ? withSortTitle(items, item, sort) : item, sort) }))
    .filter(({ place }) => !after || comparePlaces(after, place, sort) < 0)
    .sort((a, b) => comparePlaces(a.place, b.place, sort))
    .slice(0, limit)
    .map(({ item }) => item);
}
