import { LIMITS } from '../limits';
import { itemDetailsSchema } from '../model/details';
import { dataItemSchema } from '../model/item';
import { referenceSchema, timestampSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams } from './route';

/** How many items one request may name. */
export const HELD_BATCH = { work: 50, items: LIMITS.pageSize, seen: 1000 } as const;

/** What one service keeps on the phone at one depth. An item is in at most one holding. */
export const holdingSchema = z.object({
  serviceId: z.string(),
  /** `work` is held with its comments, checklist, team and attachment records. */
  depth: z.enum(['work', 'items']),
  /** Changes with anything in the holding. */
  tag: z.string(),
  /** Changes when the same revisions would be shown differently, as after a change of rights. */
  stamp: z.string(),
  /** More items qualify than a phone may hold. */
  isCut: z.boolean(),
});
export type Holding = z.infer<typeof holdingSchema>;

const listedHoldingSchema = holdingSchema.extend({
  /** Sequence numbers, newest first, and their revisions. Absent where the caller has this tag. */
  contents: z.object({ sequences: z.array(z.number()), revisions: z.array(z.number()) }).optional(),
});
export type ListedHolding = z.infer<typeof listedHoldingSchema>;

const atMost = <Schema extends z.ZodType>(limit: number, schema: Schema) =>
  z.array(schema).max(limit, `At most ${limit} in one request`);

const sequencesBody = (limit: number) => z.object({ sequences: atMost(limit, z.int().positive()) });

export const offlineRoutes = defineRoutes({
  getTime: {
    method: 'GET',
    path: '/time',
    summary: "The server's time, against which a phone checks the age of its queued work",
    access: 'phone',
    response: z.object({ now: timestampSchema }),
  },
  getManifest: {
    method: 'POST',
    path: '/held/manifest',
    summary: 'What the phone should hold, and which of the other items it has seen must leave it',
    access: 'phone',
    body: z.object({
      tags: atMost(200, referenceSchema).default([]),
      seen: atMost(HELD_BATCH.seen, referenceSchema).default([]),
    }),
    response: z.object({
      holdings: z.array(listedHoldingSchema),
      unavailable: z.array(z.string()),
      configVersion: z.int(),
      now: timestampSchema,
    }),
  },
  getHeldItems: {
    method: 'POST',
    path: '/services/:id/held/items',
    summary: 'Items by sequence number, without those that are missing or forbidden',
    access: 'phone',
    params: idParams,
    body: sequencesBody(HELD_BATCH.items),
    response: z.object({ items: z.array(dataItemSchema) }),
  },
  getHeldWork: {
    method: 'POST',
    path: '/services/:id/held/work',
    summary: 'The same, each with all that Details shows',
    access: 'phone',
    params: idParams,
    body: sequencesBody(HELD_BATCH.work),
    response: z.object({ details: z.array(itemDetailsSchema) }),
  },
});
