import * as z from '../zod';
import { type DataItem, geoPointSchema } from './item';
import { ageSchema, textSchema } from './primitives';

export const layoutSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A path from the installation's origin. It changes when the picture does. */
  imageUrl: z.string(),
  widthPx: z.int(),
  heightPx: z.int(),
});
export type Layout = z.infer<typeof layoutSchema>;

/** A plan shows this many pins at most. */
export const PINS_PER_PLAN = 500;

export const planPinSchema = z.object({
  itemId: z.string(),
  title: z.string(),
  closed: z.boolean(),
  x: z.number(),
  y: z.number(),
});
export type PlanPin = z.infer<typeof planPinSchema>;

/** The pins that these items have on one plan. */
export const pinsOn = (layoutId: string, items: readonly DataItem[]): PlanPin[] =>
  items.flatMap(({ id, title, closedAt, layoutPin }) =>
    layoutPin?.layoutId === layoutId
      ? { itemId: id, title, closed: !!closedAt, x: layoutPin.x, y: layoutPin.y }
      : [],
  );

export const basemapSchema = z.strictObject({
  tileUrl: textSchema(500).refine(
    (url) =>
      url.startsWith('https://') && ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
    'Use an https address that holds {z}, {x} and {y}',
  ),
  attribution: textSchema(200).default(''),
});
export type Basemap = z.infer<typeof basemapSchema>;

export const POSITIONS_PER_BATCH = 100;

export const positionReportSchema = geoPointSchema.extend({
  /** In metres. */
  accuracy: z.number().min(0).nullable().default(null),
  ageMs: ageSchema.default(0),
});
