import * as z from '../zod';
import { conditionsSchema } from './filter';
import { keySchema, nameSchema } from './primitives';

/** `true` covers every item; conditions cover the items that meet them all. */
const grantSchema = z.union([z.boolean(), conditionsSchema.min(1, 'Add a condition')]);
export type Grant = z.infer<typeof grantSchema>;

export const ITEM_RIGHTS = ['read', 'create', 'edit', 'contribute'] as const;

export const roleRightsSchema = z.strictObject({
  read: grantSchema.default(false),
  create: grantSchema.default(false),
  edit: grantSchema.default(false),
  contribute: grantSchema.default(false),
  actions: z.record(keySchema, grantSchema).default({}),
});
export type RoleRights = z.infer<typeof roleRightsSchema>;

export const roleSchema = z.strictObject({
  id: keySchema,
  name: nameSchema,
  /** Opens the console's Records, within the user's own rights. */
  dispatch: z.boolean().default(false),
  services: z.record(keySchema, roleRightsSchema).default({}),
});
export type Role = z.infer<typeof roleSchema>;

/** The items that meet every condition of any one list. `[]` is none and `[[]]` is all. */
const scopeSchema = z.array(conditionsSchema);
export type Scope = z.infer<typeof scopeSchema>;

/** All of one user's roles on one service, merged. */
export const serviceGrantsSchema = z.object({
  read: scopeSchema,
  create: scopeSchema,
  edit: scopeSchema,
  contribute: scopeSchema,
  actions: z.record(z.string(), scopeSchema),
});
export type ServiceGrants = z.infer<typeof serviceGrantsSchema>;
