import { LIMITS } from '../limits';
import * as z from '../zod';
import { fieldValueSchema } from './field';
import { keySchema, nameSchema } from './primitives';

const OPERATORS = ['eq', 'neq', 'contains', 'gt', 'lt', 'between'] as const;
export type Operator = (typeof OPERATORS)[number];

const conditionSchema = z.strictObject({
  field: nameSchema,
  op: z.enum(OPERATORS),
  /** `eq null` means "is empty", and `neq null` "is filled in". */
  value: z.union([fieldValueSchema, z.null(), z.tuple([fieldValueSchema, fieldValueSchema])]),
});
export type Condition = z.infer<typeof conditionSchema>;

export const conditionsSchema = z
  .array(conditionSchema)
  .max(LIMITS.conditions, `At most ${LIMITS.conditions} conditions`);

const filterSchema = z.strictObject({
  id: z.string(),
  name: nameSchema,
  conditions: conditionsSchema,
});

/** A field's key for ascending order, or the key after a minus sign for descending. */
export const sortSchema = z.string().regex(/^-?[A-Za-z][\w-]{0,39}$/, 'Name a field');

export const presetFilterSchema = filterSchema.extend({
  id: keySchema,
  sort: sortSchema.optional(),
  /** Where Home shows its count: on the greeting card, there as a warning, or on the tile. */
  home: z.enum(['count', 'warning', 'tile']).optional(),
  /** Kept on the phone: `items` holds the records, `work` their comments, checklist and media too. */
  offline: z.enum(['items', 'work']).optional(),
});
export type PresetFilter = z.infer<typeof presetFilterSchema>;
