import { shiftMonth, weeksAround } from './months';

test.each([
  ['Sunday', 0, '2027-08-01'],
  ['Monday', 1, '2027-07-26'],
  ['Saturday', 6, '2027-07-31'],
])('weeks that start on %s hold the whole month', (_, firstWeekday, firstDay) => {
  const days = weeksAround('2027-08-01', firstWeekday);
  expect(days[0]).toBe(firstDay);
  expect(days).toContain('2027-08-31');
});

test('months turn across years, but not out of those of four digits', () => {
  expect(shiftMonth('2027-01-01', -1)).toBe('2026-12-01');
  expect(shiftMonth('9998-12-01', 1)).toBe('9998-12-01');
});
