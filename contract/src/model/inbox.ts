import * as z from '../zod';
import { itemRefSchema } from './item';
import { timestampSchema } from './primitives';

export const inboxMessageSchema = z.object({
  id: z.string(),
  kind: z.enum(['forward', 'assignment', 'comment', 'status', 'created', 'announcement']),
  title: z.string(),
  body: z.string(),
  fromName: z.string().optional(),
  itemRef: itemRefSchema.optional(),
  /** Present while the user may read the item. */
  itemTitle: z.string().optional(),
  /** For one message that stands for many items: their service. */
  serviceId: z.string().optional(),
  receivedAt: timestampSchema,
  read: z.boolean(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export const forwardSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  message: z.string(),
  sentAt: timestampSchema,
});
export type Forward = z.infer<typeof forwardSchema>;
