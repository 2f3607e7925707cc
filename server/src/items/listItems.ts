import {
  COUNT_CAP,
  type Condition,
  type ItemPage,
  type PresetCount,
  type ServiceConfig,
  type Sort,
  isPeopleField,
  isStorableText,
  placeOf,
  readSort,
  searchNeedles,
  toTests,
} from '@pindocket/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/cursor';
import { openService, readableIn } from '../rights/access';
import type { Actor, Work } from '../rights/actor';
import type { ItemQuery, ItemSort } from './items.store';
import { presentItems } from './presentItems';

export interface Selection {
  search?: string;
  filter?: Condition[];
  sort?: string;
  deleted?: ItemQuery['deleted'];
}

/** The query for what a user asked to see, within their rights. */
export function queryFor(actor: Actor, service: ServiceConfig, selection: Selection): ItemQuery {
  const tests = toTests(service, selection.filter ?? [], actor);
  const needles = searchNeedles(selection.search ?? '');
  if (!needles) return { service, anyOf: [] };
  return { ...readableIn(actor, service), tests, needles, deleted: selection.deleted };
}

/** Only titles that the actor may see order a list, or the order and its cursor would give them away. */
function withVisibleTitles(actor: Actor, sort: Sort): ItemSort {
  if (isPeopleField(sort.field)) {
    const names = actor.installation.configuration.users.map(({ id, name }) => [id, name] as const);
    return { ...sort, titlesOf: { people: Object.fromEntries(names) } };
  }
  const target = actor.services.get(sort.field.lookupServiceId ?? '');
  return { ...sort, titlesOf: target && { items: readableIn(actor, target) } };
}

const placeWith = <Key extends z.ZodType>(key: Key) =>
  z.object({ key: key.nullable(), sequence: z.int() });
const UNSORTED_PLACE = placeWith(z.null());
const NUMBER_PLACE = placeWith(z.number());
const TEXT_PLACE = placeWith(z.string().refine(isStorableText));

function readPlace(sort: Sort | undefined, cursor: string | undefined) {
  if (!sort) return readCursor(UNSORTED_PLACE, cursor);
  const isText = ['text', 'date', 'lookup'].includes(sort.field.type);
  return isText ? readCursor(TEXT_PLACE, cursor) : readCursor(NUMBER_PLACE, cursor);
}

export async function listItems(
  work: Work,
  serviceId: string,
  { cursor, limit, ...selection }: Selection & { cursor?: string; limit: number },
): Promise<ItemPage> {
  const { actor, stores } = work;
  const service = openService(actor, serviceId);
  const sort = readSort(service, selection.sort);
  const stored = await stores.items.list(queryFor(actor, service, selection), {
    limit: limit + 1,
    sort: sort && withVisibleTitles(actor, sort),
    after: readPlace(sort, cursor),
  });
  const page = toPage(await presentItems(work, service, stored), limit, (item) =>
    placeOf(item, sort),
  );
  return { items: page.rows, nextCursor: page.nextCursor };
}

export function countHomePresets({ actor, stores }: Work): Promise<PresetCount[]> {
  const counts = [...actor.services.values()].flatMap((service) =>
    service.presetFilters
      .filter((preset) => preset.home)
      .map(async (preset) => ({
        serviceId: service.id,
        presetId: preset.id,
        count: await stores.items.count(
          queryFor(actor, service, { filter: preset.conditions }),
          COUNT_CAP,
        ),
      })),
  );
  return Promise.all(counts);
}
