import { LIMITS } from '../limits';
import { itemDetailsSchema } from '../model/details';
import { geoPointSchema } from '../model/item';
import { okSchema, referenceSchema } from '../model/primitives';
import { jobTemplateSchema } from '../model/service';
import * as z from '../zod';
import { itemPageSchema, pageQuery, selectionQuery } from './items.routes';
import { defineRoutes, idParams, jsonParam } from './route';

/** Counting stops here, so a total this high means "at least". */
export const TOTAL_CAP = 1000;

const selected = <Entry extends z.ZodType>(entry: Entry) =>
  z
    .array(entry)
    .min(1, 'Select an item')
    .max(LIMITS.pageSize, `At most ${LIMITS.pageSize} items at a time`);

const selectedIds = selected(referenceSchema);
const countAnswer = z.object({ count: z.int() });

/** A write on selected items changes all of them or none, and takes an `Idempotency-Key`. */
export const recordsRoutes = defineRoutes({
  countItems: {
    method: 'GET',
    path: '/console/services/:id/count',
    summary: `Counts the items that match, up to ${TOTAL_CAP}`,
    access: 'dispatch',
    params: idParams,
    query: selectionQuery.omit({ sort: true }),
    response: countAnswer,
  },
  listItemDetails: {
    method: 'GET',
    path: '/console/services/:id/details',
    summary: 'Pages the details of the items that match, or gives those of `ids` (JSON) in order',
    access: 'dispatch',
    params: idParams,
    query: pageQuery.extend({ ...selectionQuery.shape, ids: jsonParam(selectedIds).optional() }),
    response: z.object({ details: z.array(itemDetailsSchema), nextCursor: z.string().nullable() }),
  },
  changeItems: {
    method: 'PATCH',
    path: '/console/items',
    summary: 'Saves the same values on each selected item',
    access: 'dispatch',
    body: z.object({
      items: selected(z.object({ id: referenceSchema, version: z.int() })),
      values: z.record(z.string(), z.unknown()),
    }),
    response: countAnswer,
  },
  createJobs: {
    method: 'POST',
    path: '/console/services/:id/jobs',
    summary: 'Creates one job for each selected item',
    access: 'dispatch',
    params: idParams,
    body: z.object({ ids: selectedIds, job: jobTemplateSchema }),
    response: countAnswer,
  },
  setLocation: {
    method: 'PUT',
    path: '/console/items/:id/location',
    summary: "Sets or clears an item's coordinates",
    access: 'dispatch',
    params: idParams,
    body: z.object({ location: geoPointSchema.nullable() }),
    response: okSchema,
  },
  listDeletedItems: {
    method: 'GET',
    path: '/console/services/:id/deleted',
    summary: "Searches, filters and pages a service's deleted items",
    access: 'admin',
    params: idParams,
    query: pageQuery.extend(selectionQuery.shape),
    response: itemPageSchema,
  },
  setDeleted: {
    method: 'PUT',
    path: '/console/services/:id/deleted',
    summary: 'Deletes or restores the selected items',
    access: 'admin',
    params: idParams,
    body: z.object({ ids: selectedIds, deleted: z.boolean() }),
    response: countAnswer,
  },
});
