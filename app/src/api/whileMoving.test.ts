import type { Transfer } from '@/device/media/fileStore';
import { whileMoving } from './whileMoving';

function startTransfer(signal = new AbortController().signal): Transfer {
  const run = jest.fn((_: Transfer) => new Promise(() => {}));
  void whileMoving({ signal }, run);
  return run.mock.calls[0]![0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a transfer is given up after 20 seconds without progress', () => {
  const { signal, onProgress } = startTransfer();
  jest.advanceTimersByTime(15_000);
  onProgress(0.5);
  jest.advanceTimersByTime(19_000);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(signal.aborted).toBe(true);
});

test('a slow upload has longer for its buffered last bytes, but not for ever', () => {
  const { signal, onProgress } = startTransfer();
  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(15_000);
    onProgress(step / 10);
  }
  jest.advanceTimersByTime(59_000);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(signal.aborted).toBe(true);
});

test('discarding ends the transfer at once', () => {
  const discard = new AbortController();
  const { signal } = startTransfer(discard.signal);
  discard.abort();
  expect(signal.aborted).toBe(true);
});
