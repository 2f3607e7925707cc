import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_SCAN_LENGTH } from '../model/qrRoute';
import { matchPattern } from './qrPattern';

const SEEDED = { seed: 20_270_107, numRuns: 3000 };

// Few characters, so that literals often recur inside the parts.
const textOf = (minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'A', 'b', '/', '.', '*', '\n'), minLength, maxLength });

const examples = fc
  .record({
    opening: textOf(0, 3),
    steps: fc.array(fc.record({ part: textOf(1, 4), closing: textOf(0, 2) }), { maxLength: 4 }),
  })
  .map(({ opening, steps }) => {
    const escaped = (literal: string) => literal.replace(/[.*]/g, '\\$&');
    const groups = steps.map(({ closing }, n) => `(?<p${n}>.+?)${escaped(closing)}`);
    return {
      pattern: opening + steps.map(({ closing }, n) => `{p${n}}${closing}`).join(''),
      label: opening + steps.map(({ part, closing }) => part + closing).join(''),
      oracle: new RegExp(`^${escaped(opening)}${groups.join('')}$`, 'is'),
    };
  });

test('a label made from a pattern always matches it', () => {
  fc.assert(
    fc.property(examples, ({ pattern, label }) => matchPattern(pattern, label) !== null),
    SEEDED,
  );
});

test('any text gives the same parts as a backtracking search', () => {
  fc.assert(
    fc.property(examples, textOf(0, 10), ({ pattern, label, oracle }, noise) => {
      for (const text of [label, noise, label + noise, label.slice(0, -1)]) {
        const expected = oracle.exec(text);
        const parts = matchPattern(pattern, text);
        expect(parts && Object.fromEntries(parts)).toEqual(expected && { ...expected.groups });
      }
    }),
    SEEDED,
  );
});

test('no pattern and no text makes it throw', () => {
  const pieces = [
    '{',
    '}',
    '{tag}',
    '{__proto__}',
    '://',
    '?',
    '%',
    '%E0',
    '\0',
    '\ud800',
    'İ',
    '(',
  ];
  const rubbish = fc.string({ unit: fc.constantFrom(...pieces) });
  fc.assert(
    fc.property(rubbish, rubbish, (pattern, text) => {
      expect(() => matchPattern(pattern, text)).not.toThrow();
      expect(matchPattern('x://{tag}', `x://-${text}`)?.has('tag')).toBe(true);
    }),
    SEEDED,
  );
});

test('a text that would keep a backtracking search busy for ever is refused', () => {
  expect(matchPattern(`${'{p}a'.repeat(70)}b`, 'a'.repeat(MAX_SCAN_LENGTH))).toBeNull();
});
