import * as z from '../zod';
import { fieldValueSchema } from './field';
import { timestampSchema } from './primitives';

export const changeSchema = z.object({
  /** A field's or an action input's key, or `status`. */
  field: z.string(),
  label: z.string(),
  from: fieldValueSchema.nullable(),
  to: fieldValueSchema.nullable(),
  /** For a lookup whose target the user may read. */
  fromTitle: z.string().optional(),
  toTitle: z.string().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const historyEntrySchema = z.object({
  id: z.string(),
  kind: z.enum([
    'created',
    'edited',
    'imported',
    'action',
    'comment',
    'checklist',
    'attachment',
    'pin',
    'located',
    'deleted',
    'restored',
  ]),
  at: timestampSchema,
  /** Absent where a schedule or the command line did it. */
  userId: z.string().optional(),
  userName: z.string().optional(),
  /** What it concerned: the action, the checklist entry, the plan or the kind of attachment. */
  label: z.string().optional(),
  changes: z.array(changeSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
