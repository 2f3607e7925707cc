import {
  CLERICAL_KINDS,
  type ItemParts,
  type Part,
  type PartKind,
  type PartStore,
} from '@pindocket/server/parts/parts.store';
import { historyInMemory } from './history';
import type { OpenTable } from './tables';

export function partsInMemory(open: OpenTable): PartStore {
  const tableOf = <Kind extends PartKind>(kind: Kind, itemId: string) =>
    open<Part<Kind>>(`${kind} of ${itemId}`);

  async function partsOf(itemId: string): Promise<[string, ItemParts]> {
    const records = <Kind extends PartKind>(kind: Kind): Part<Kind>['record'][] =>
      tableOf(kind, itemId)
        .rows()
        .map(({ record }) => record);
    const history = await historyInMemory(open).list(itemId, Infinity);
    const work = history.reverse().filter(({ kind }) => !CLERICAL_KINDS.includes(kind));
    const parts = {
      comments: records('comments'),
      checklist: records('checklist'),
      attachments: records('attachments'),
      workers: [...new Set(work.flatMap(({ userId }) => userId ?? []))],
    };
    return [itemId, parts];
  }

  return {
    async put(kind, parts) {
      for (const part of parts) tableOf(kind, part.record.itemId).set(part.record.id, part);
    },
    find: async (kind, itemId, id) => tableOf(kind, itemId).get(id),
    ofItems: async (itemIds) => new Map(await Promise.all(itemIds.map(partsOf))),
  };
}
