import { z } from 'zod';
import { timestampSchema } from './primitives';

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
