import * as z from '../zod';
import { timestampSchema } from './primitives';

/** An entry is ticked, or asks for Pass, Fail or N/A. */
export const CHECK_KINDS = ['tick', 'result'] as const;
export const CHECK_RESULTS = ['pass', 'fail', 'na'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const checklistEntrySchema = z.object({
  id: z.string(),
  itemId: z.string(),
  text: z.string(),
  kind: z.enum(CHECK_KINDS),
  order: z.int(),
  done: z.boolean(),
  result: z.enum(CHECK_RESULTS).optional(),
  note: z.string().optional(),
  doneBy: z.string().optional(),
  doneByName: z.string().optional(),
  /** When it was done on the phone. */
  doneAt: timestampSchema.optional(),
  receivedAt: timestampSchema.optional(),
  /** It arrived while the item was closed. */
  late: z.boolean(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;
