import * as z from '../zod';
import { timestampSchema } from './primitives';

export const commentSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  /** When it arrived, which orders the thread. */
  createdAt: timestampSchema,
  capturedAt: timestampSchema,
  /** It arrived while the item was closed. */
  late: z.boolean(),
  pending: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;
