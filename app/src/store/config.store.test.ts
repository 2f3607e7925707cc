import { aConfig } from '../../test/fixtures';
import { ruleContextOf } from './config.store';

afterEach(() => void jest.useRealTimers());

function todayIn(timeZone: string) {
  const config = aConfig();
  return ruleContextOf({ ...config, installation: { ...config.installation, timeZone } }).today;
}

test("today turns at the installation's midnight, and follows a change of its time zone", () => {
  jest.useFakeTimers({ now: new Date('2027-01-04T18:29:59.999Z') });
  expect(todayIn('Asia/Kolkata')).toBe('2027-01-04');
  jest.advanceTimersByTime(1);
  expect(todayIn('Asia/Kolkata')).toBe('2027-01-05');
  expect(todayIn('Europe/London')).toBe('2027-01-04');
});
