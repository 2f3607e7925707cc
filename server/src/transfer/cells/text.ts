/** A workbook's cell that shows more than its value: a formatted number, or an error, which has none. */
export class SheetCell {
  constructor(
    readonly text: string,
    readonly value?: number,
  ) {}

  toString(): string {
    return this.text;
  }
}

/** A workbook's numbers keep their type. All else is text, with a date written `YYYY-MM-DD`. */
export type Cell = string | number | SheetCell;

/** What a number, a day or a yes is read from. A text takes the cell as it is shown. */
export const unformatted = (cell: Cell): string | number =>
  cell instanceof SheetCell ? (cell.value ?? cell.text) : cell;

const FORMULA_ERROR = /^#((DIV\/0|REF|VALUE|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?)$/;
const NO_VALUE = /^(|#?n\/a|null)$/i;
/** These may be someone's words in a text, but they are no number, day or yes. */
const NO_FIGURE = /^([-–—]+|n\.?a\.?|nan|none)$/i;

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
/** What a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const NOT_TEXT = new RegExp(
  `^[=+\\-@＝＋－＠]|^([($€£.]?\\d[\\d\\s.,:/%)e+-]*|true|false|${MONTH}[ -]?\\d+|\\d+[ -]?${MONTH}([ -]\\d+)?)$`,
  'i',
);

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return bare !== '' && (NOT_TEXT.test(bare) || NO_VALUE.test(bare) || FORMULA_ERROR.test(bare));
}

/** An apostrophe keeps a text as text, in a spreadsheet and on the way back in. */
export const guardText = (text: string): string => (needsGuard(text) ? `'${text}` : text);

/** Undoes `guardText`, and the `="0042"` by which other programs keep leading zeros. */
export function textOf(cell: Cell): string {
  const text = String(cell);
  if (text.startsWith("'") && needsGuard(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

export const isFailedFormula = (cell: Cell): boolean =>
  cell instanceof SheetCell ? cell.value === undefined : FORMULA_ERROR.test(String(cell));
export const isBlank = (cell: Cell): boolean => typeof cell === 'string' && NO_VALUE.test(cell);
export const isNoFigure = (cell: Cell): boolean => NO_FIGURE.test(String(cell));

export const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

/** A cell as a message shows it: short, on one line, and safe for a terminal. */
export function shown(cell: Cell): string {
  const text = String(cell);
  return (text.length > 60 ? `${text.slice(0, 59)}…` : text).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
}
