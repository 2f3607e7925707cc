import * as z from '../zod';
import { dataItemSchema } from './item';
import { keySchema, textSchema } from './primitives';

const QR_ROUTE_KINDS = ['openItem', 'openService', 'runAction'] as const;

export const qrRouteSchema = z.strictObject({
  /**
   * Literal text with `{name}` placeholders. `{id}` or `{tag}` finds the item; `{serviceId}`,
   * `{actionId}` and `{presetId}` stand in for a param; any other name skips a part.
   */
  pattern: textSchema(300).min(1, 'Required'),
  kind: z.enum(QR_ROUTE_KINDS),
  params: z
    .strictObject({
      serviceId: keySchema.optional(),
      actionId: keySchema.optional(),
      presetId: keySchema.optional(),
    })
    .default({}),
});
export type QrRoute = z.infer<typeof qrRouteSchema>;

/** The most characters that any QR code holds. */
export const MAX_SCAN_LENGTH = 7089;

/** Where a scan leads. Finding an action does not run it. */
export const scanTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('openItem'), item: dataItemSchema }),
  z.object({ kind: z.literal('runAction'), item: dataItemSchema, actionId: z.string() }),
  z.object({
    kind: z.literal('openService'),
    serviceId: z.string(),
    presetId: z.string().optional(),
  }),
]);
export type ScanTarget = z.infer<typeof scanTargetSchema>;
