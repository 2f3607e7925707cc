import { type DataItem, type ServiceConfig, tagKey } from '@pindocket/contract';
import { inBatches } from '../../items/inBatches';
import type { Work } from '../../rights/actor';
import { isBlank, shown } from '../cells/text';
import { findByTags } from '../lookups';
import type { ReadableColumn } from '../survey';
import type { Row } from '../tables/table';
import { storedValue } from '../targets';

/** A row with the item that it updates, if any, or the reason why it can be matched to none. */
export interface Match {
  row: Row;
  item?: DataItem;
  reason?: string;
}

export type MatchRows = (rows: Row[]) => Promise<Match[]>;

const keyOf = (item: DataItem, { target }: ReadableColumn) =>
  tagKey(String(storedValue(item, target) ?? ''));

/** IDs and tags are unique and indexed. Any other key takes one walk through the service. */
async function finderFor(work: Work, service: ServiceConfig, column: ReadableColumn) {
  const { stores } = work;
  if (column.target.key === 'id') return (keys: string[]) => stores.items.find(service, keys);
  if (column.target.key === service.tagField)
    return (keys: string[]) => findByTags(work, service, keys);
  const firstIds = new Map<string, string>();
  const rivalIds = new Map<string, string>();
  for await (const items of inBatches(stores, { service, anyOf: [[]] })) {
    for (const item of items) {
      const key = keyOf(item, column);
      (firstIds.has(key) ? rivalIds : firstIds).set(key, item.id);
    }
  }
  const idsOf = (key: string) => [firstIds, rivalIds].flatMap((ids) => ids.get(key) ?? []);
  return (keys: string[]) => stores.items.find(service, keys.flatMap(idsOf));
}

export async function rowMatcher(
  work: Work,
  service: ServiceConfig,
  column?: ReadableColumn,
): Promise<MatchRows> {
  if (!column) return async (rows) => rows.map((row) => ({ row }));
  const find = await finderFor(work, service, column);
  const isById = column.target.key === 'id';
  const firstLines = new Map<string, number>();

  const readKey = (row: Row): Match & { key?: string } => {
    const cell = row.cells[column.index] ?? '';
    const reading = isBlank(cell) ? { value: null } : column.read(cell);
    if ('fault' in reading)
      return { row, reason: `${column.name} "${shown(cell)}": ${reading.fault}` };
    const key = tagKey(String(reading.value ?? ''));
    // A row added to an exported file has no ID yet. With any other key blank, each run would add it again.
    if (!key)
      return isById ? { row } : { row, reason: `${column.name} is blank, and it is the key` };
    const first = firstLines.get(key);
    if (first) return { row, reason: `${column.name} "${shown(cell)}" is also on line ${first}` };
    firstLines.set(key, row.line);
    return { row, key };
  };

  return async (rows) => {
    const keyed = rows.map(readKey);
    const found = new Map<string, DataItem[]>();
    for (const item of await find(keyed.flatMap(({ key }) => key ?? []))) {
      const key = keyOf(item, column);
      if (!item.deletedAt) found.set(key, [...(found.get(key) ?? []), item]);
    }
    return keyed.map(({ key, row, reason }) => {
      if (!key) return { row, reason };
      const [item, rival] = found.get(key) ?? [];
      if (rival)
        return { row, reason: `${item?.id} and ${rival.id} both have this ${column.target.label}` };
      return item || !isById
        ? { row, item }
        : { row, reason: `There is no ${shown(key)} to update` };
    });
  };
}
