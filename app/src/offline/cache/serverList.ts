import {
  type DataItem,
  type ItemPage,
  type RuleContext,
  type ServiceConfig,
  comparePlaces,
  inListOrder,
  placeOf,
  readSort,
} from '@pindocket/contract';
import type { ItemCache } from './itemCache';
import { type Selection, matcherFor } from './search';

export interface AskedPage extends ItemPage {
  askedAt: number;
}

export interface ListRules {
  service: ServiceConfig;
  selection: Selection;
  context: RuleContext;
}

/** Whether an item belongs in the list at or before the end of this page. */
function belongsUpTo(page: ItemPage, { service, selection, context }: ListRules) {
  const matches = matcherFor(service, selection, context);
  const sort = readSort(service, selection.sort);
  const last = page.nextCursor ? page.items.at(-1) : undefined;
  return (item: DataItem) =>
    matches(item) && (!last || comparePlaces(placeOf(item, sort), placeOf(last, sort), sort) <= 0);
}

/** The server's pages as they would read now, given what has changed on this phone since. */
export function currentRows(items: ItemCache, pages: readonly AskedPage[], rules: ListRules) {
  const [first, last] = [pages[0], pages.at(-1)];
  const rows = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  const changes = items.changesSince(first?.askedAt ?? Infinity);
  if (!last || changes.length === 0) return [...rows.values()];

  const belongs = belongsUpTo(last, rules);
  for (const { itemId, isGone } of changes) {
    const item = items.peek(itemId)?.item;
    const isNewer = !!item && item.revision > (rows.get(itemId)?.revision ?? -1);
    if (isGone || isNewer) rows.delete(itemId);
    if (isNewer && item.serviceId === rules.service.id && belongs(item)) rows.set(itemId, item);
  }
  return inListOrder([...rows.values()], readSort(rules.service, rules.selection.sort));
}

/** Rows seen earlier that the phone would put on this first page, and the server no longer does. */
export function outdatedRows(items: ItemCache, page: AskedPage, rules: ListRules): string[] {
  const listed = new Set(currentRows(items, [page], rules).map(({ id }) => id));
  const belongs = belongsUpTo(page, rules);
  return items
    .entries(rules.service.id, 'seen')
    .filter(({ item, parts }) => !parts && !listed.has(item.id) && belongs(item))
    .map(({ item }) => item.id)
    .filter((id) => !items.isShown(id));
}
