import { LIMITS } from '../limits';
import { CHECK_RESULTS, checklistEntrySchema } from '../model/checklist';
import { commentSchema } from '../model/comment';
import { ageSchema, clientIdSchema, referenceSchema, textSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams } from './route';

export const contributionRoutes = defineRoutes({
  postComment: {
    method: 'POST',
    path: '/items/:id/comments',
    summary: 'Posts a comment',
    access: 'member',
    params: idParams,
    body: z.object({
      id: clientIdSchema,
      text: textSchema(LIMITS.commentLength).min(1, 'Required'),
      ageMs: ageSchema.optional(),
    }),
    response: commentSchema,
  },
  setChecklistEntry: {
    method: 'PUT',
    path: '/items/:id/checklist/:entryId',
    summary: 'Sets a checklist entry to the wanted state',
    access: 'member',
    params: idParams.extend({ entryId: referenceSchema }),
    body: z.object({
      done: z.boolean(),
      result: z.enum(CHECK_RESULTS).optional(),
      note: textSchema(LIMITS.noteLength).optional(),
      ageMs: ageSchema.optional(),
    }),
    response: checklistEntrySchema,
  },
});
