import { numberToText, textToNumber } from './typedNumber';

describe('a typed number', () => {
  it.each([
    ['2,5', ',', 2.5],
    ['2.5', ',', 2.5],
    ['2,5', '.', 2.5],
    ['1,250', ',', 1.25],
    ['1.250', '.', 1.25],
    ['1.250,75', ',', 1250.75],
    ['1,250,000', '.', 1_250_000],
    ['-0,5', ',', -0.5],
    ['0', '.', 0],
  ] as const)('%s with the mark "%s" is %d', (text, mark, number) => {
    expect(textToNumber(text, mark)).toBe(number);
  });

  it.each([
    ['1.250', ','],
    ['1,250', '.'],
    ['1,2,3', ','],
    ['-', '.'],
    ['ten', '.'],
  ] as const)('%s with the mark "%s" is refused', (text, mark) => {
    expect(textToNumber(text, mark)).toBeNull();
  });

  it.each([1250, 1.25, 10.95, 1234.567, -0.001, 1e21, 1e-7])(
    '%d reads back unchanged',
    (number) => {
      for (const mark of ['.', ','] as const) {
        expect(textToNumber(numberToText(number, mark), mark)).toBe(number);
      }
    },
  );
});
