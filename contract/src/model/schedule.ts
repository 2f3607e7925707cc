import { z } from 'zod';
import { conditionsSchema } from './filter';
import { daySchema, keySchema, nameSchema } from './primitives';
import { jobTemplateSchema } from './service';

export const SCHEDULE_UNITS = ['days', 'weeks', 'months'] as const;

/** Makes one job for each item of the source service that meets the conditions. */
export const scheduleSchema = z.strictObject({
  id: keySchema,
  name: nameSchema,
  enabled: z.boolean().default(true),
  sourceServiceId: keySchema,
  conditions: conditionsSchema.default([]),
  job: jobTemplateSchema,
  every: z.int().min(1).max(366),
  unit: z.enum(SCHEDULE_UNITS),
  /** The first day on which it runs, in the installation's time zone. */
  startsOn: daySchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;
