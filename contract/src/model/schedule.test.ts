import { expect, test } from 'vitest';
import { scheduleDays } from './schedule';

test.each([
  ['2027-01-10', 3, 'days', '2027-01-09', undefined, '2027-01-10'],
  ['2027-01-10', 3, 'days', '2027-01-10', '2027-01-10', '2027-01-13'],
  ['2027-03-22', 2, 'weeks', '2027-04-18', '2027-04-05', '2027-04-19'],
  ['2027-01-31', 1, 'months', '2027-02-27', '2027-01-31', '2027-02-28'],
  ['2027-01-31', 1, 'months', '2027-03-30', '2027-02-28', '2027-03-31'],
  ['2027-08-31', 6, 'months', '2028-02-29', '2028-02-29', '2028-08-31'],
  ['2000-02-29', 12, 'months', '2027-03-01', '2027-02-28', '2028-02-29'],
] as const)(
  'from %s every %i %s, on %s the run due is %s and the next %s',
  (startsOn, every, unit, today, due, next) => {
    expect(scheduleDays({ startsOn, every, unit }, today)).toEqual({ due, next });
  },
);
