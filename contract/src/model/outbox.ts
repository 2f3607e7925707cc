import * as z from '../zod';
import { attachmentSchema } from './attachment';
import { checklistEntrySchema } from './checklist';
import { layoutPinSchema } from './item';
import { timestampSchema } from './primitives';

/** When work was done: by the phone's clock for display, and by a steady one for its true age. */
export const momentSchema = z.object({ shown: timestampSchema, steady: z.number() });
export type Moment = z.infer<typeof momentSchema>;

export const uploadPayloadSchema = attachmentSchema
  .pick({
    type: true,
    mimeType: true,
    sizeBytes: true,
    fileName: true,
    widthPx: true,
    heightPx: true,
    durationMs: true,
    signerName: true,
    annotatedFrom: true,
  })
  // Paths from the app's documents folder, which iOS moves with each update.
  .extend({ file: z.string(), thumbFile: z.string().optional() });
export type UploadPayload = z.infer<typeof uploadPayloadSchema>;

const outboxFailureSchema = z.object({
  /** No answer came, the server could not cope, or the work itself was turned down. */
  cause: z.enum(['connection', 'server', 'refused']),
  code: z.string().optional(),
  message: z.string(),
});
export type OutboxFailure = z.infer<typeof outboxFailureSchema>;

const operation = <Kind extends string, Payload extends z.ZodType>(kind: Kind, payload: Payload) =>
  z.object({
    id: z.string(),
    kind: z.literal(kind),
    payload,
    attempts: z.int(),
    state: z.enum(['pending', 'sending', 'failed']),
    itemId: z.string(),
    /** Kept here so that the work stays recognisable after its item has left the phone. */
    itemTitle: z.string().optional(),
    order: z.number(),
    moment: momentSchema,
    failure: outboxFailureSchema.optional(),
  });

export const outboxOpSchema = z.discriminatedUnion('kind', [
  operation('comment', z.object({ text: z.string() })),
  operation(
    'tick',
    checklistEntrySchema
      .pick({ text: true, done: true, result: true, note: true })
      .extend({ entryId: z.string() }),
  ),
  operation('pin', layoutPinSchema),
  operation('upload', uploadPayloadSchema),
  operation('forward', z.object({ toUserId: z.string(), toName: z.string(), message: z.string() })),
]);
export type OutboxOp = z.infer<typeof outboxOpSchema>;
export type OpOfKind<Kind extends OutboxOp['kind']> = Extract<OutboxOp, { kind: Kind }>;
export type UploadOp = OpOfKind<'upload'>;
