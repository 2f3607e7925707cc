import type { Attachment, ChecklistEntry, Comment } from '@pindocket/contract';

/** What hangs on an item: the record that users get, and what only the server needs of it. */
interface Parts {
  comments: { record: Comment; internal: Record<string, never> };
  checklist: { record: ChecklistEntry; internal: { changedAt?: string; changedBy?: string } };
  attachments: {
    record: Attachment;
    internal: { file: string; thumbFile?: string; sha256: string };
  };
}

export type PartKind = keyof Parts;
export type Part<Kind extends PartKind> = Parts[Kind];

/** One item's parts in order of arrival, and the users who have worked on it. */
export type ItemParts = { [Kind in PartKind]: Parts[Kind]['record'][] } & { workers: string[] };

export const noParts = (): ItemParts => ({
  comments: [],
  checklist: [],
  attachments: [],
  workers: [],
});

/** History that does not put its author on the item's team. */
export const CLERICAL_KINDS = ['created', 'imported', 'deleted', 'restored'];

export interface PartStore {
  /** Adds each part, or replaces the one that has its ID on its item. */
  put<Kind extends PartKind>(kind: Kind, parts: readonly Part<Kind>[]): Promise<void>;
  find<Kind extends PartKind>(
    kind: Kind,
    itemId: string,
    id: string,
  ): Promise<Part<Kind> | undefined>;
  ofItems(itemIds: readonly string[]): Promise<Map<string, ItemParts>>;
}
