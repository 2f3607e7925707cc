export type DecimalMark = '.' | ',';

// Thousands are grouped in threes, or in twos before the last three as in India.
const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}(([, ]\d{3})*|(,\d\d)+)[, ]\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/**
 * The number that a text means where decimals follow the given mark, or `null` if it is none there.
 * A text is ambiguous when the two marks give different numbers, as `1,250` does.
 */
export function readNumber(text: string, mark: DecimalMark): number | null {
  const written = text
    .trim()
    .replace('\u2212', '-')
    .replace(/[\s'’]/g, ' ');
  if (written === '' || !SHAPES[mark].test(written)) return null;
  const number = Number(written.replace(mark === '.' ? /[, ]/g : /[. ]/g, '').replace(',', '.'));
  return Number.isFinite(number) ? number : null;
}
