import { expect, test } from 'vitest';
import { shareOut } from './shareOut';

test('everyone has what they want where there is enough', () => {
  expect(shareOut(100, [30, 0, 70])).toEqual([30, 0, 70]);
});

test('a huge register does not crowd out a small one', () => {
  expect(shareOut(20_000, [20_000, 400, 20_000])).toEqual([9800, 400, 9800]);
});
