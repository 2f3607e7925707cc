import { z } from 'zod';
import { keySchema, textSchema } from './primitives';

export const QR_ROUTE_KINDS = ['openItem', 'openService', 'runAction'] as const;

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
