import { shiftDay } from '@pindocket/contract';

/** A month is named by its first day. Like every day here it is counted in UTC, so it never moves. */
export const monthOf = (day: string): string => `${day.slice(0, 7)}-01`;

export const yearOf = (day: string): number => new Date(day).getUTCFullYear();

const [FIRST_YEAR, LAST_YEAR] = [1000, 9998];

const isInReach = (year: number) => year >= FIRST_YEAR && year <= LAST_YEAR;

/** Registers write "never" as the year 1 or 9999, from which no page leads back to the present. */
export const openingMonth = (day: string | undefined, today: string): string =>
  monthOf(day !== undefined && isInReach(yearOf(day)) ? day : today);

/** It stays put where it would leave the years of four digits. */
export function shiftMonth(month: string, months: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + months);
  return isInReach(date.getUTCFullYear()) ? date.toISOString().slice(0, 10) : month;
}

/** The six weeks that can hold any month. `firstWeekday` is 0 for Sunday. */
export function weeksAround(month: string, firstWeekday: number): string[] {
  const daysBefore = (new Date(month).getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({ length: 6 * 7 }, (_, index) => shiftDay(month, index - daysBefore));
}
