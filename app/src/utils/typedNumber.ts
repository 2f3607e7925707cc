import { type DecimalMark, readNumber } from '@pindocket/contract';

/** Without thousands marks and with every decimal, so that reading it back gives the same number. */
export const numberToText = (number: number, mark: DecimalMark): string =>
  String(number).replace('.', mark);

/**
 * The number that was typed on a phone with this decimal mark, or `null` if that is not certain.
 * Some keypads offer only the other mark, so it counts too, unless it could mark thousands.
 */
export function textToNumber(text: string, mark: DecimalMark): number | null {
  const otherMark = mark === '.' ? ',' : '.';
  const asLocal = readNumber(text, mark);
  if (!text.includes(otherMark)) return asLocal;
  const asOther = readNumber(text, otherMark);
  return asLocal !== null && asOther !== null ? null : (asLocal ?? asOther);
}
