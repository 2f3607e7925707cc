import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNumber } from './numbers';

test.each([
  ['2,5', null, 2.5],
  ['2.5', 2.5, null],
  ['1250', 1250, 1250],
  ['1,250', 1250, 1.25],
  ['1.250,5', null, 1250.5],
  ['1\u202f250,5', null, 1250.5],
  ['12,34,567.8', 1234567.8, null],
  ['0,125', null, 0.125],
  ['\u22123', -3, -3],
  ['1,2,3', null, null],
  ['-', null, null],
  ['0x10', null, null],
  ['', null, null],
])('%s reads as %s with a decimal point and as %s with a decimal comma', (text, point, comma) => {
  expect([readNumber(text, '.'), readNumber(text, ',')]).toEqual([point, comma]);
});

test('a number survives being written in a locale and read back', () => {
  const locale = fc.constantFrom(
    ['en-GB', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  );
  const survives = fc.property(fc.integer(), locale, (cents, [name, mark]) => {
    expect(readNumber((cents / 100).toLocaleString(name), mark)).toBe(cents / 100);
  });
  fc.assert(survives, { seed: 28 });
});
