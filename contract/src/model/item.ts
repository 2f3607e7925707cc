import * as z from '../zod';
import { valuesSchema } from './field';
import { referenceSchema, timestampSchema } from './primitives';

export const ITEM_KINDS = ['master', 'transaction'] as const;

export const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const layoutPinSchema = z.object({
  layoutId: referenceSchema,
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type LayoutPin = z.infer<typeof layoutPinSchema>;

export const dataItemSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  kind: z.enum(ITEM_KINDS),
  title: z.string(),
  status: z.string(),
  values: valuesSchema,
  /** By field key. A target that the user may not read has no title here. */
  lookupTitles: z.record(z.string(), z.string()),
  /** Counts changes to values and status. */
  version: z.int(),
  /** Grows with anything that Details shows. */
  revision: z.int(),
  /** Grows with each item created. Lists run from the highest down. */
  sequence: z.int(),
  createdBy: z.string().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  location: geoPointSchema.optional(),
  layoutPin: layoutPinSchema.optional(),
  /** When it entered its final status, while it is in one. */
  closedAt: timestampSchema.optional(),
  /** When it last left a final status. A signature from before then no longer counts. */
  reopenedAt: timestampSchema.optional(),
  deletedAt: timestampSchema.optional(),
});
export type DataItem = z.infer<typeof dataItemSchema>;

export const itemRefSchema = z.object({ serviceId: z.string(), itemId: z.string() });
export type ItemRef = z.infer<typeof itemRefSchema>;

export const itemRightsSchema = z.object({
  edit: z.boolean(),
  contribute: z.boolean(),
  /** The actions that this user may run on the item in its current status. */
  actions: z.array(z.string()),
});
export type ItemRights = z.infer<typeof itemRightsSchema>;
