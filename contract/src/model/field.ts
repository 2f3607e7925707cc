import { LIMITS } from '../limits';
import * as z from '../zod';
import { keySchema, nameSchema, textSchema } from './primitives';

/** The built-in lookup target that lists the installation's users. */
export const PEOPLE = 'people';

const FIELD_TYPES = ['text', 'number', 'date', 'lookup', 'choice', 'bool'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const fieldValueSchema = z.union([textSchema(LIMITS.textLength), z.number(), z.boolean()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

/** An item's values. An empty field has no key. */
export const valuesSchema = z.record(keySchema, fieldValueSchema);
export type Values = z.infer<typeof valuesSchema>;

/** Values to write, where `null` clears a field. */
export type ValueChanges = Record<string, FieldValue | null>;

export const fieldDefSchema = z.strictObject({
  key: keySchema,
  label: nameSchema,
  type: z.enum(FIELD_TYPES),
  lookupServiceId: keySchema.optional(),
  required: z.boolean().default(false),
  editable: z.boolean().default(true),
  maxLength: z.int().min(1).max(LIMITS.textLength).optional(),
  scannable: z.boolean().default(false),
  group: nameSchema.optional(),
  options: z.array(nameSchema).max(500).optional(),
  multiline: z.boolean().optional(),
  /** What a new item starts with. It may be `$me`, `$today` or `$today+7`. */
  initial: fieldValueSchema.optional(),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

export const isPeopleField = (field: FieldDef): boolean => field.lookupServiceId === PEOPLE;
