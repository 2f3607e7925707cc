import { DEFAULT_PAGE_SIZE, LIMITS } from '../limits';
import { itemDetailsSchema } from '../model/details';
import { conditionsSchema, sortSchema } from '../model/filter';
import { historyEntrySchema } from '../model/history';
import { dataItemSchema } from '../model/item';
import { referenceSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams, jsonParam } from './route';

export const pageQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize, `At most ${LIMITS.pageSize} items a page`)
    .default(DEFAULT_PAGE_SIZE),
});

/** Which of a service's items, and in what order. `filter` is JSON. */
export const selectionQuery = z.object({
  search: z
    .string()
    .max(LIMITS.searchLength, `At most ${LIMITS.searchLength} characters`)
    .optional(),
  filter: jsonParam(conditionsSchema).optional(),
  sort: sortSchema.optional(),
});

export const itemPageSchema = z.object({
  items: z.array(dataItemSchema),
  nextCursor: z.string().nullable(),
});
export type ItemPage = z.infer<typeof itemPageSchema>;

/** Counting stops here, so a count this high means "at least". */
export const COUNT_CAP = 100;

const presetCountSchema = z.object({
  serviceId: z.string(),
  presetId: z.string(),
  count: z.int(),
});
export type PresetCount = z.infer<typeof presetCountSchema>;

// The service's own fields check these, so that each error names its field.
const uncheckedValues = z.record(z.string(), z.unknown());
const itemAnswer = z.object({ item: dataItemSchema });

/**
 * The three writes take an `Idempotency-Key` header. A repeat answers as a success without writing
 * again. Other content under a used key answers `key_reused` with the item that the key wrote.
 */
export const itemRoutes = defineRoutes({
  listItems: {
    method: 'GET',
    path: '/services/:id/items',
    summary: "Searches, filters and pages a service's items",
    access: 'member',
    params: idParams,
    query: pageQuery.extend(selectionQuery.shape),
    response: itemPageSchema,
  },
  getHomeCounts: {
    method: 'GET',
    path: '/counts',
    summary: 'Counts the presets that Home shows',
    access: 'member',
    response: z.object({ counts: z.array(presetCountSchema) }),
  },
  createItem: {
    method: 'POST',
    path: '/services/:id/items',
    summary: 'Creates an item',
    access: 'member',
    params: idParams,
    body: z.object({ values: uncheckedValues }),
    response: itemAnswer,
  },
  getItem: {
    method: 'GET',
    path: '/items/:id',
    summary: 'All that Details shows',
    access: 'member',
    params: idParams,
    response: itemDetailsSchema,
  },
  saveItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Saves the changed fields; null clears one',
    access: 'member',
    params: idParams,
    body: z.object({ version: z.int(), values: uncheckedValues }),
    response: itemAnswer,
  },
  runAction: {
    method: 'POST',
    path: '/items/:id/actions/:actionId',
    summary: 'Runs an action',
    access: 'member',
    params: idParams.extend({ actionId: referenceSchema }),
    body: z.object({ version: z.int(), inputs: uncheckedValues.default({}) }),
    response: itemDetailsSchema,
  },
  getHistory: {
    method: 'GET',
    path: '/items/:id/history',
    summary: "An item's history, newest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: z.object({ entries: z.array(historyEntrySchema), nextCursor: z.string().nullable() }),
  },
});
