import { LIMITS } from '../limits';
import * as z from '../zod';
import { clientIdSchema, textSchema, timestampSchema } from './primitives';

export const ATTACHMENT_TYPES = ['photo', 'video', 'document', 'audio', 'signature'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const attachmentSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  type: z.enum(ATTACHMENT_TYPES),
  /** A path from the installation's origin. It needs the session, like any route. */
  url: z.string(),
  thumbUrl: z.string().optional(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  fileName: z.string().optional(),
  widthPx: z.int().optional(),
  heightPx: z.int().optional(),
  durationMs: z.int().optional(),
  signerName: z.string().optional(),
  /** The photo that this one is an annotated copy of. */
  annotatedFrom: z.string().optional(),
  createdBy: z.string(),
  createdByName: z.string(),
  /** When it arrived. */
  createdAt: timestampSchema,
  capturedAt: timestampSchema,
  /** It arrived while the item was closed. */
  late: z.boolean(),
  uploadState: z.enum(['queued', 'uploading', 'done', 'failed']),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What the sender says of a file. Everything else is read from its content. */
export const attachmentLabelSchema = z.object({
  id: clientIdSchema,
  type: z.enum(ATTACHMENT_TYPES),
  durationMs: z.coerce.number<number | string>().int().min(0).optional(),
  signerName: textSchema(LIMITS.nameLength).optional(),
  annotatedFrom: clientIdSchema.optional(),
});

const LONGEST_SECONDS: Partial<Record<AttachmentType, number>> = {
  video: LIMITS.videoSeconds,
  audio: LIMITS.voiceSeconds,
};

/** The limit in minutes that a clip breaks, if any. A recorder may overrun by part of a second. */
export function minutesExceeded(type: AttachmentType, durationMs = 0): number | undefined {
  const seconds = LONGEST_SECONDS[type] ?? Infinity;
  return Math.floor(durationMs / 1000) > seconds ? seconds / 60 : undefined;
}
