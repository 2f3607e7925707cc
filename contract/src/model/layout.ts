import { z } from 'zod';
import { textSchema } from './primitives';

export const layoutSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A path from the installation's origin. It changes when the picture does. */
  imageUrl: z.string(),
  widthPx: z.int(),
  heightPx: z.int(),
});
export type Layout = z.infer<typeof layoutSchema>;

export const basemapSchema = z.strictObject({
  tileUrl: textSchema(500).refine(
    (url) =>
      url.startsWith('https://') && ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
    'Use an https address that holds {z}, {x} and {y}',
  ),
  attribution: textSchema(200).default(''),
});
export type Basemap = z.infer<typeof basemapSchema>;
