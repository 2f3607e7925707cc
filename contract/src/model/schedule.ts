import { shiftDay } from '../rules/days';
import * as z from '../zod';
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

type Rhythm = Pick<Schedule, 'every' | 'unit' | 'startsOn'>;

const LONGEST_UNIT_DAYS = { days: 1, weeks: 7, months: 31 };
const DAY_MS = 86_400_000;

/** Counted from the start each time, so a run on the 31st returns to the 31st after February. */
function dayOfRun({ every, unit, startsOn }: Rhythm, run: number): string {
  if (unit !== 'months') return shiftDay(startsOn, run * every * LONGEST_UNIT_DAYS[unit]);
  const day = new Date(startsOn);
  const wanted = day.getUTCDate();
  day.setUTCMonth(day.getUTCMonth() + run * every + 1, 0);
  day.setUTCDate(Math.min(wanted, day.getUTCDate()));
  return day.toISOString().slice(0, 10);
}

/** The latest day up to today on which a schedule was due, if any, and the next. */
export function scheduleDays(rhythm: Rhythm, today: string): { due?: string; next: string } {
  const { every, unit, startsOn } = rhythm;
  if (today < startsOn) return { next: startsOn };
  const daysGone = (Date.parse(today) - Date.parse(startsOn)) / DAY_MS;
  let run = Math.floor(daysGone / (every * LONGEST_UNIT_DAYS[unit]));
  while (dayOfRun(rhythm, run + 1) <= today) run += 1;
  return { due: dayOfRun(rhythm, run), next: dayOfRun(rhythm, run + 1) };
}
