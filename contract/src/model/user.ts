import * as z from '../zod';
import { keySchema, nameSchema, timestampSchema, userIdSchema } from './primitives';

export const userSchema = z.strictObject({
  id: userIdSchema,
  name: nameSchema,
  email: z.email().max(254).optional(),
  phone: z
    .string()
    .regex(/^\+[1-9]\d{6,14}$/, 'Use the international form, such as +447700900123')
    .optional(),
  roles: z.array(keySchema).max(50).default([]),
  /** Opens the whole console. It grants nothing on a phone. */
  admin: z.boolean().default(false),
  disabled: z.boolean().default(false),
});
export type User = z.infer<typeof userSchema>;

/** A user as colleagues see them. `role` is for display. */
export const personSchema = z.object({ userId: z.string(), name: z.string(), role: z.string() });
export type Person = z.infer<typeof personSchema>;

export const teamMemberSchema = personSchema.extend({
  /** The keys of the item's people fields that name this user. */
  fields: z.array(z.string()),
  isCreator: z.boolean(),
  hasWorked: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const registrationSchema = z.object({
  domainId: z.string(),
  userId: z.string(),
  deviceId: z.string(),
  sessionToken: z.string(),
  registeredAt: timestampSchema,
});
