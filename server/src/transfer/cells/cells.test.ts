import { describe, expect, it } from 'vitest';
import { readAmount, readDegrees, writeAmount } from './amounts';
import { readDay } from './days';
import { guardText, textOf } from './text';

describe('a day', () => {
  it.each([
    '2026-04-03',
    '2026-04-03T23:30:00-10:00',
    '2026-04-03T00:10:00.000Z',
    '2026/4/3',
    '20260403',
    '03/04/2026',
    '3.4.26',
    '03/04/2026 11:15 PM',
    '3 April 2026',
    '03-Apr-26',
    'Friday, April 3rd, 2026',
    '3 avr. 2026',
    '3 de abril de 2026',
    '2026年4月3日',
    46115,
  ])('is read from %s', (cell) => expect(readDay(cell, 'dmy')).toBe('2026-04-03'));

  it.each(['31/02/2026', '2026', '0', 'April 2026', '3 jui 2026', '3/4/202', 'soon'])(
    'is not guessed from %s',
    (cell) => expect(readDay(cell, 'dmy')).toBeNull(),
  );
});

describe('an amount', () => {
  it.each([
    ['10,95', 'comma', 10.95],
    ['1.250,5 €', 'comma', 1250.5],
    ['1\u202f250,5', 'comma', 1250.5],
    ['-£1,250.50', 'point', -1250.5],
    ['($12.50)', 'point', -12.5],
    ['12.5-', 'point', -12.5],
    ['１２．５', 'point', 12.5],
    ['10,95', 'point', null],
    ['12%', 'point', null],
    ['10²', 'point', null],
    ['5-10', 'point', null],
    ['£', 'point', null],
  ] as const)('%s with a decimal %s is %s', (cell, mark, amount) => {
    expect(readAmount(cell, mark)).toBe(amount);
  });

  it('is written so that it cannot be taken for thousands', () => {
    expect([1.234, 1234, 0.125, 10.95].map(writeAmount)).toEqual([
      '1.2340',
      '1234',
      '0.125',
      '10.95',
    ]);
  });

  it('takes either mark in degrees, within their range', () => {
    expect(['50,366', '50.366°', '91'].map((cell) => readDegrees(cell, 90))).toEqual([
      50.366,
      50.366,
      null,
    ]);
  });
});

describe('a text', () => {
  it.each(['=1+1', '@SUM(A1)', '-ve', '004210', '1-2', '1e5', 'MAR-1', 'TRUE', 'n/a', "'=1"])(
    '%s is guarded from a spreadsheet, and comes back',
    (text) => {
      expect(guardText(text)).toBe(`'${text}`);
      expect(textOf(guardText(text))).toBe(text);
    },
  );

  it.each(['Pump 7', 'AHU-3', "'t Hoekje", '3 phase'])('%s is left alone', (text) => {
    expect([guardText(text), textOf(text)]).toEqual([text, text]);
  });
});
