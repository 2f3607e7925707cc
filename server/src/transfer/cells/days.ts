import { type DATE_ORDERS, foldText, isDay, shiftDay } from '@pindocket/contract';
import { type Cell, textOf, unformatted } from './text';

type DateOrder = (typeof DATE_ORDERS)[number];

const LONGEST_DATE = 60;
const TIME =
  /(t|,? (at )?)\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?([a-z]{1,4})?([+-]\d\d?(:?\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const FILLERS = /(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/g;
const SPREADSHEET_EPOCH = '1899-12-30';
/** A two-digit year lies at most this far ahead. */
const YEARS_AHEAD = 20;

const MONTH_NAMES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt'].flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: foldText(format.format(new Date(2000, index, 15))),
    month: String(index + 1),
  }));
});

function monthNamed(word: string): string | undefined {
  const [first, ...others] = MONTH_NAMES.filter(({ name }) => name.startsWith(word));
  const isClear = word.length >= 3 && others.every(({ month }) => month === first?.month);
  return isClear ? first?.month : undefined;
}

function dayOf(year = '', month = '', date = ''): string | null {
  const latest = new Date().getFullYear() + YEARS_AHEAD;
  const fullYear = year.length === 2 ? latest - ((latest - Number(year)) % 100) : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** The day that a cell names, or `null`. A timestamp gives the day as written, whatever its zone. */
export function readDay(cell: Cell, order: DateOrder): string | null {
  const written = textOf(unformatted(cell));
  if (written.length > LONGEST_DATE) return null;
  const text = foldText(written).replace(/\s+/g, ' ').replace(TIME, '');
  if (isDay(text)) return text;
  if (/^\d{5}([.,]\d+)?$/.test(text)) return shiftDay(SPREADSHEET_EPOCH, parseInt(text, 10));
  if (/^(19|20)\d{6}$/.test(text)) return dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = text
    .replace(WEEKDAY, '')
    .replace(FILLERS, '')
    .split(/[\s/.,年月日-]+/)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;
  if (/^\D/.test(first)) return dayOf(third, monthNamed(first), second);
  const month = /^\D/.test(second) ? monthNamed(second) : second;
  if (first.length === 4) return dayOf(first, month, third);
  if (month !== second || order === 'dmy') return dayOf(third, month, first);
  if (order === 'mdy') return dayOf(third, first, second);
  return /^\d\d-\d\d-\d\d$/.test(text) ? dayOf(first, second, third) : null;
}
