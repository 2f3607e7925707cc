import {
  type FieldDef,
  type FieldValue,
  describeValueFault,
  valueFault,
} from '@pindocket/contract';
import { type Resolve, nameKey } from '../lookups';
import { LATITUDE, isCoordinate } from '../targets';
import { readDegrees } from './amounts';
import { type Cell, isFailedFormula, isNoFigure, textOf, unformatted } from './text';

/** A cell's value, which is `null` for none, or why it has none. */
type Reading = { value: FieldValue | null } | { fault: string };
export type Reader = (cell: Cell) => Reading;

const YES = /^(yes|y|true|t|1|x|✓|oui|vrai|ja|wahr|s[ií]|verdadero)$/i;
const NO = /^(no|n|false|f|0|non|faux|nein|nee|falsch|falso)$/i;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/;

const FAILED_FORMULA = { fault: 'Its formula has no result. Mend it in the spreadsheet' };

const orFault =
  (read: (cell: Cell) => FieldValue | null | undefined, fault: string): Reader =>
  (cell) => {
    if (isFailedFormula(cell)) return FAILED_FORMULA;
    const value = read(cell) ?? null;
    return value !== null || isNoFigure(cell) ? { value } : { fault };
  };

const textReader =
  (field: FieldDef): Reader =>
  (cell) => {
    if (isFailedFormula(cell)) return FAILED_FORMULA;
    if (SHORTENED_NUMBER.test(String(cell))) {
      return { fault: 'A spreadsheet has dropped digits from this. Format its column as text' };
    }
    const text = textOf(cell).trim();
    if (text.includes('\ufffd')) return { fault: 'Holds a character that this encoding lacks' };
    const fault = valueFault(field, text);
    return fault ? { fault: describeValueFault(field, fault) } : { value: text || null };
  };

function choiceReader(field: FieldDef): Reader {
  const { options = [] } = field;
  const keyOf = (text: string) => nameKey(text).replace(/\.$/, '');
  const byKey = new Map(options.map((option) => [keyOf(option), option]));
  const choose = (text: string) => (options.includes(text) ? text : byKey.get(keyOf(text)));
  return orFault((cell) => choose(textOf(cell)), describeValueFault(field, 'not_option'));
}

function readYesOrNo(cell: Cell) {
  const text = String(unformatted(cell));
  return YES.test(text) || (NO.test(text) ? false : null);
}

export const lookupReader =
  (resolve: Resolve): Reader =>
  (cell) => {
    const [id, rival] = resolve(textOf(cell));
    if (rival) return { fault: `Could be ${id} or ${rival}. Give the ID` };
    return orFault(() => id, 'Nothing has this ID, tag or name')(cell);
  };

export const notationReader = (field: FieldDef, read: (cell: Cell) => FieldValue | null): Reader =>
  orFault(
    read,
    field.type === 'date' ? 'Must be a real day' : describeValueFault(field, 'not_number'),
  );

/** For a field whose cells can each be read alone. */
export function plainReader(field: FieldDef): Reader {
  if (isCoordinate(field)) {
    const limit = field === LATITUDE ? 90 : 180;
    return orFault(
      (cell) => readDegrees(cell, limit),
      `Must be decimal degrees from -${limit} to ${limit}`,
    );
  }
  if (field.type === 'bool') return orFault(readYesOrNo, 'Must be yes or no');
  return field.type === 'choice' ? choiceReader(field) : textReader(field);
}
