import type { DataItem, FieldDef, ListPlace, ServiceDef, Sort, Test } from '@pindocket/contract';

/** As much of a service as storing its items takes. */
export type ItemService = Pick<
  ServiceDef,
  'id' | 'idPrefix' | 'kind' | 'fields' | 'statuses' | 'titleField' | 'tagField'
>;

/** Selects the items that meet every part that is given. */
export interface ItemQuery {
  service: ItemService;
  /** An item passes all the tests of at least one list. This is how rights reach the query. */
  anyOf: Test[][];
  tests?: Test[];
  needles?: string[];
  /** Values of the service's tag field, as `tagKey` gives them. */
  tagKeys?: string[];
  pinnedOn?: string;
  /** Deleted items are left out unless this asks for them. */
  deleted?: 'only' | 'too';
}

export interface ItemSort extends Sort {
  /** For a lookup: whose titles decide the order. Any other target sorts by its ID. */
  titlesOf?: { items: ItemQuery } | { people: Record<string, string> };
}

export interface PageRequest {
  limit: number;
  sort?: ItemSort;
  after?: ListPlace;
}

/** An item's new title, or `null` where it was deleted. */
interface Retitling {
  id: string;
  title: string | null;
}

/** Newest first. Typed arrays, because each offline refresh cuts and digests up to 20,000 of them. */
export interface Revisions {
  sequences: Float64Array;
  revisions: Float64Array;
}

export interface ItemStore {
  /** Deleted items too, oldest first. A lock lasts until the transaction ends. */
  find(
    service: ItemService,
    ids: readonly string[],
    lock?: 'update' | 'share',
  ): Promise<DataItem[]>;
  list(query: ItemQuery, page: PageRequest): Promise<DataItem[]>;
  count(query: ItemQuery, cap: number): Promise<number>;
  revisions(query: ItemQuery, limit: number): Promise<Revisions>;
  nextSequences(count: number): Promise<number[]>;
  /** A taken tag fails the transaction with `invalid_values`. `update` throws that at once. */
  insert(service: ItemService, items: readonly DataItem[]): Promise<void>;
  update(service: ItemService, items: readonly DataItem[]): Promise<void>;
  raiseRevision(service: ItemService, item: DataItem): Promise<void>;
  /** Rewrites the title held by each item whose lookup names one of the targets. */
  retitle(service: ItemService, lookup: FieldDef, targets: readonly Retitling[]): Promise<void>;
  addService(service: ServiceDef): Promise<void>;
  /** Brings indexes and statistics up to date. It may take minutes, and blocks no reader or writer. */
  tune(): Promise<void>;
}
