import { type DataItem, foldText, searchTextOf } from '@pindocket/contract';
import type { Tables } from '../../database/tables';
import type { ItemService } from '../items.store';
import { tagKeyOf } from '../tags';

export type ItemRow = Pick<Tables['items'], 'record' | 'revision'>;

export const itemFrom = ({ record, revision }: ItemRow): DataItem =>
  Object.assign(record, { revision });

/** SQL folds plain ASCII by itself. Any other text has its folded form stored beside it. */
export const foldedUnlessAscii = (text: string): string | null =>
  /[\u0080-\uffff]/.test(text) ? foldText(text) : null;

function foldedTexts(service: ItemService, item: DataItem): Record<string, string> | null {
  const texts: [string, unknown][] = [['title', item.title], ...Object.entries(item.lookupTitles)];
  for (const { key, type } of service.fields)
    if (type === 'text') texts.push([key, item.values[key]]);
  const folded = texts.flatMap(([key, text]) => {
    const form = typeof text === 'string' ? foldedUnlessAscii(text) : null;
    return form === null ? [] : [[key, form] as const];
  });
  return folded.length > 0 ? Object.fromEntries(folded) : null;
}

export function rowFrom(service: ItemService, item: DataItem): Tables['items'] {
  const { revision, ...record } = item;
  return {
    sequence: item.sequence,
    service_id: service.id,
    revision,
    deleted: item.deletedAt !== undefined,
    status: item.status,
    tag_key: tagKeyOf(service, item),
    search_text: searchTextOf(service.fields, item),
    folded: foldedTexts(service, item),
    record,
  };
}
