import { LIMITS } from '../limits';
import * as z from '../zod';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export const isStorableText = (text: string): boolean => !UNSTORABLE.test(text);

export const textSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, `At most ${maxLength} characters`)
    .refine(isStorableText, 'Holds a character that cannot be stored');

export const nameSchema = textSchema(LIMITS.nameLength).min(1, 'Required');

/** An ID that the administrator chooses: of a service, field, action, preset, role or plan. */
export const keySchema = z
  .string()
  .regex(/^[A-Za-z][\w-]{0,39}$/, 'Start with a letter, then up to 39 letters, digits, - or _')
  .refine((key) => !(key in Object.prototype), 'This word is reserved');

/** An ID that a client makes, so that sending twice stores once. */
export const clientIdSchema = z
  .string()
  .regex(/^[\w-][\w.:-]{0,99}$/, 'Use up to 100 letters, digits, - _ . or :');

export const userIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9._@-]{0,63}$/, 'Use up to 64 letters, digits, . _ @ or -');

/** Any ID in a path or a reference. One that names nothing answers 404. */
export const referenceSchema = textSchema(100).min(1, 'Required');

export const timestampSchema = z.iso.datetime();
export const daySchema = z.iso.date();

/**
 * How long ago the work was captured. A duration stays true when the phone's clock is wrong, so the
 * server subtracts it from its own time. Absent means just now.
 */
export const ageSchema = z
  .number()
  .min(0)
  .max(10 * 365 * 86_400_000);

export const okSchema = z.object({ ok: z.literal(true) });
