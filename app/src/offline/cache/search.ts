import {
  type Condition,
  type DataItem,
  type RuleContext,
  type ServiceConfig,
  inListOrder,
  matchesSearch,
  passesAll,
  readSort,
  searchNeedles,
  searchTextOf,
  tagKey,
  toTests,
} from '@pindocket/contract';
import type { ItemCache } from './itemCache';

export interface Selection {
  search?: string;
  conditions?: readonly Condition[];
  sort?: string;
}

export interface LocalSelection extends Selection {
  /** A value of the service's tag field, as scanned. */
  tag?: string;
  limit?: number;
}

const PREPARED_AT_ONCE = 250;

const searchTexts = new WeakMap<DataItem, { fields: string; text: string }>();

/** Folding text is the costly part of a search, so it is done once an item. */
function searchTextReader({ fields: definitions }: ServiceConfig) {
  const fields = definitions.flatMap(({ key, type }) => (type === 'text' ? key : [])).join();
  return (item: DataItem): string => {
    const known = searchTexts.get(item);
    if (known?.fields === fields) return known.text;
    const text = searchTextOf(definitions, item);
    searchTexts.set(item, { fields, text });
    return text;
  };
}

/** Throws `invalid_filter`, as the server would. */
export function matcherFor(
  service: ServiceConfig,
  selection: LocalSelection,
  context: RuleContext,
) {
  const tests = toTests(service, selection.conditions ?? [], context);
  const needles = searchNeedles(selection.search ?? '');
  const searchTextIn = searchTextReader(service);
  const tag = selection.tag === undefined ? undefined : tagKey(selection.tag);
  const hasTag = ({ values }: DataItem) => {
    const own = values[service.tagField ?? ''];
    return own !== undefined && tagKey(String(own)) === tag;
  };
  return (item: DataItem): boolean =>
    (needles?.length === 0 || matchesSearch(searchTextIn(item), needles)) &&
    passesAll(item, tests) &&
    (tag === undefined || hasTag(item));
}

/** Lists what is on the phone by the same rules as the server. */
export function createSearch(items: ItemCache) {
  const ordered = new Map<string, { version?: number; rows: DataItem[] }>();

  function newestFirst(serviceId: string): DataItem[] {
    const version = items.versions.getState()[serviceId];
    const known = ordered.get(serviceId);
    if (known && known.version === version) return known.rows;
    const rows = items.entries(serviceId).map(({ item }) => item);
    ordered.set(serviceId, { version, rows: rows.sort((a, b) => b.sequence - a.sequence) });
    return rows;
  }

  return {
    select(service: ServiceConfig, selection: LocalSelection, context: RuleContext): DataItem[] {
      const { limit = Infinity } = selection;
      const matches = matcherFor(service, selection, context);
      const sort = readSort(service, selection.sort);
      if (sort) return inListOrder(newestFirst(service.id).filter(matches), sort).slice(0, limit);
      const found: DataItem[] = [];
      for (const item of newestFirst(service.id)) {
        if (matches(item) && found.push(item) >= limit) break;
      }
      return found;
    },

    /** Does ahead, in short slices, what the first search would otherwise do at once. */
    async prepare(service: ServiceConfig) {
      await items.load(service.id);
      const searchTextIn = searchTextReader(service);
      const rows = newestFirst(service.id).filter((item) => !searchTexts.has(item));
      for (let start = 0; start < rows.length; start += PREPARED_AT_ONCE) {
        rows.slice(start, start + PREPARED_AT_ONCE).forEach(searchTextIn);
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
  };
}
