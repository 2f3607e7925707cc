import { type DECIMAL_MARKS, readNumber } from '@pindocket/contract';
import { type Cell, textOf, unformatted } from './text';

const LONGEST_NUMBER = 60;
const CURRENCY = /^([-−(]?)\s?(?:\p{Sc}|EUR|GBP|USD|CHF)\s*|\s*(?:\p{Sc}|EUR|GBP|USD|CHF)(\)?)$/gu;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const ACCOUNTANTS_MINUS = /^\((.+)\)$|^(.+)-$/;

/** The number that a cell holds, as money and accounts write it too, or `null`. */
export function readAmount(cell: Cell, mark: (typeof DECIMAL_MARKS)[number]): number | null {
  const held = unformatted(cell);
  if (typeof held === 'number') return held;
  if (held.length > LONGEST_NUMBER) return null;
  const text = textOf(held)
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(CURRENCY, '$1$2')
    .replace(ACCOUNTANTS_MINUS, '-$1$2');
  return readNumber(text, mark === 'point' ? '.' : ',');
}

/** A number in a form that only one mark can read: 1.234 gains a zero. */
export function writeAmount(amount: number): string {
  const text = String(amount);
  return (readNumber(text, ',') ?? amount) === amount ? text : `${text}0`;
}

/** Decimal degrees. They never reach a thousand, so either mark is the decimal one. */
export function readDegrees(cell: Cell, limit: number): number | null {
  const text = textOf(unformatted(cell)).replace(',', '.').replace(/°$/, '');
  const degrees = readAmount(text, 'point');
  return degrees !== null && Math.abs(degrees) <= limit ? degrees : null;
}
