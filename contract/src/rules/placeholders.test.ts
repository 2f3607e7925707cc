import { expect, test } from 'vitest';
import { dayIn } from './days';
import { fillValues } from './placeholders';

const fields = [
  { key: 'summary', type: 'text', maxLength: 40 },
  { key: 'notes', type: 'text' },
  { key: 'asset', type: 'lookup' },
  { key: 'assignee', type: 'lookup' },
  { key: 'due', type: 'date' },
];
const context = {
  userId: 'tech7',
  today: '2027-02-27',
  item: {
    id: 'IN-1',
    title: 'Door check',
    values: { asset: 'AS-9' },
    lookupTitles: { asset: 'Door $me' },
  },
  check: { text: 'Latches' },
};

test("a template takes a lookup's ID for a lookup and its title for a text, and leaves out blanks", () => {
  const template = {
    summary: '$check.text: $item.asset.',
    notes: '$check.note',
    asset: '$item.asset',
    assignee: '$me',
    due: '$today+2',
  };
  expect(fillValues(fields, template, context)).toEqual({
    summary: 'Latches: Door $me.',
    asset: 'AS-9',
    assignee: 'tech7',
    due: '2027-03-01',
  });
});

test('filled text is cut to its field without splitting a character', () => {
  const check = { text: `${'x'.repeat(39)}🔧` };
  expect(fillValues(fields, { summary: '$check.text' }, { ...context, check }).summary).toBe(
    'x'.repeat(39),
  );
});

test("today is the installation's day", () => {
  const moment = new Date('2027-03-01T05:00:00Z');
  expect([dayIn('Pacific/Honolulu', moment), dayIn('Pacific/Auckland', moment)]).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});
