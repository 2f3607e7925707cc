import {
  type DecimalMark,
  type FieldDef,
  type FieldValue,
  isDay,
  shiftDay,
} from '@pindocket/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getLocales } from 'expo-localization';
import { t } from '@/i18n';

const deviceLocale = (): string => getLocales()[0].languageTag;

export const decimalMark = (): DecimalMark =>
  getLocales()[0].decimalSeparator === ',' ? ',' : '.';

// Building a formatter costs far more than using one, so each waits for its first use.
function dateFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (moment: string | number | Date) =>
    (format ??= new Intl.DateTimeFormat(deviceLocale(), options)).format(new Date(moment));
}

const SHORT = { day: 'numeric', month: 'short' } as const;
const LONG = { ...SHORT, year: 'numeric' } as const;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

// `YYYY-MM-DD` is read as midnight in UTC, so a day is written in UTC too and never moves.
const shortDay = dateFormat({ ...SHORT, timeZone: 'UTC' });
const longDay = dateFormat({ ...LONG, timeZone: 'UTC' });
const weekday = dateFormat({ weekday: 'short' });
const shortDate = dateFormat(SHORT);
const longDate = dateFormat(LONG);

// The calendar's grid is Gregorian, whichever the locale prefers.
const ON_GRID = { timeZone: 'UTC', calendar: 'gregory' } as const;
export const formatMonth = dateFormat({ ...ON_GRID, month: 'long', year: 'numeric' });
export const formatWeekday = dateFormat({ ...ON_GRID, weekday: 'short' });
export const formatFullDay = dateFormat({ ...ON_GRID, ...LONG, month: 'long' });

export const formatTime = dateFormat(CLOCK);
export const formatDateTime = dateFormat({ ...LONG, ...CLOCK });

/** A calendar day, as "7 Jan 2027". */
const formatDay = (day: string): string => (isDay(day) ? longDay(day) : day);

/** A calendar day in the fewest words: "today", "12 Jan" or "3 May 2019". */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return t('common.today');
  if (day === shiftDay(today, 1)) return t('common.tomorrow');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return isDay(day) && day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : formatDay(day);
}

/** A moment in the fewest words: "9:12", "Wed", "5 Jan" or "3 May 2019". */
export function formatWhen(moment: string | number | Date, now = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo === 0) return formatTime(moment);
  if (daysAgo > 0 && daysAgo < 7) return weekday(moment);
  return new Date(moment).getFullYear() === now.getFullYear()
    ? shortDate(moment)
    : longDate(moment);
}

let numberFormat: Intl.NumberFormat | undefined;

export const formatNumber = (value: number): string =>
  (numberFormat ??= new Intl.NumberFormat(deviceLocale(), { maximumSignificantDigits: 15 })).format(
    value,
  );

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? t('common.kilobytes', { amount: formatNumber(kilobytes) })
    : t('common.megabytes', { amount: formatNumber(Math.round(kilobytes / 102.4) / 10) });
}

/** A field's value for reading, or '' where it is empty. A lookup shows its title if it has one. */
export function formatValue(
  field: Pick<FieldDef, 'type'>,
  value: FieldValue | null | undefined,
  title?: string,
): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') return formatNumber(value);
  return field.type === 'date' ? formatDay(value) : (title ?? value);
}

/** A name as it reads mid-sentence: "Work orders" loses its capital, and "HVAC units" keeps its. */
export const inSentence = (name: string): string =>
  name.slice(1) === name.slice(1).toLowerCase() ? name.toLowerCase() : name;
