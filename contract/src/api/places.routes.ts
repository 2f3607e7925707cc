import { dataItemSchema, layoutPinSchema } from '../model/item';
import {
  POSITIONS_PER_BATCH,
  layoutSchema,
  planPinSchema,
  positionReportSchema,
} from '../model/layout';
import { ageSchema, keySchema, nameSchema, okSchema, referenceSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams } from './route';

export const placeRoutes = defineRoutes({
  setPin: {
    method: 'PUT',
    path: '/items/:id/pin',
    summary: 'Pins the item on a plan. A closed item takes only a pin dropped before it closed',
    access: 'member',
    params: idParams,
    body: layoutPinSchema.extend({ ageMs: ageSchema.optional() }),
    response: z.object({ item: dataItemSchema }),
  },
  listPins: {
    method: 'GET',
    path: '/layouts/:id/pins',
    summary: 'The pins on a plan that the user may see, those of open items first',
    access: 'member',
    params: idParams,
    response: z.object({ pins: z.array(planPinSchema), hasMore: z.boolean() }),
  },
  getPlanImage: {
    method: 'GET',
    path: '/layouts/:id/images/:name',
    summary: "A plan's picture, at its `imageUrl`",
    access: 'member',
    params: idParams.extend({ name: referenceSchema }),
  },
  uploadPlan: {
    method: 'POST',
    path: '/console/plans',
    summary: 'Adds the multipart `file` as a plan. Under a known `id` it replaces the picture',
    access: 'admin',
    multipart: z.object({ id: keySchema.optional(), name: nameSchema }),
    response: layoutSchema,
  },
  renamePlan: {
    method: 'PATCH',
    path: '/console/plans/:id',
    summary: 'Renames a plan',
    access: 'admin',
    params: idParams,
    body: z.object({ name: nameSchema }),
    response: layoutSchema,
  },
  removePlan: {
    method: 'DELETE',
    path: '/console/plans/:id',
    summary: 'Removes a plan on which no item is pinned',
    access: 'admin',
    params: idParams,
    response: okSchema,
  },
  reportPositions: {
    method: 'POST',
    path: '/positions',
    summary: "Takes a batch of the user's positions, and keeps only the latest",
    access: 'phone',
    body: z.object({
      positions: z
        .array(positionReportSchema)
        .min(1, 'Required')
        .max(POSITIONS_PER_BATCH, `At most ${POSITIONS_PER_BATCH} positions`),
    }),
    response: okSchema,
  },
  erasePosition: {
    method: 'DELETE',
    path: '/positions',
    summary: "Erases the user's position",
    access: 'phone',
    response: okSchema,
  },
});
