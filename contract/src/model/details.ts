import * as z from '../zod';
import { attachmentSchema } from './attachment';
import { checklistEntrySchema } from './checklist';
import { commentSchema } from './comment';
import { dataItemSchema, geoPointSchema, itemRightsSchema } from './item';
import { teamMemberSchema } from './user';

export const itemDetailsSchema = z.object({
  item: dataItemSchema,
  rights: itemRightsSchema,
  comments: z.array(commentSchema),
  checklist: z.array(checklistEntrySchema),
  team: z.array(teamMemberSchema),
  attachments: z.array(attachmentSchema),
  /** For an item with no location: that of its asset or room, with that item's title. */
  borrowedLocation: geoPointSchema.extend({ from: z.string() }).optional(),
});
export type ItemDetails = z.infer<typeof itemDetailsSchema>;
