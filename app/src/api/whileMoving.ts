import { LIMITS } from '@pindocket/contract';
import type { Transfer } from '@/device/media/fileStore';

const STALL_SECONDS = LIMITS.requestTimeoutMs / 1000;

/**
 * Runs a transfer for as long as it moves, and aborts it once it has stood still for the request
 * timeout. Seconds are counted by ticks, so that time for which the app was suspended is no stall.
 */
export async function whileMoving<Result>(
  { signal, onProgress }: Pick<Transfer, 'signal'> & Partial<Transfer>,
  run: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  const guard = new AbortController();
  const abort = () => guard.abort();
  let seconds = 0;
  let deadline = STALL_SECONDS;
  const ticker = setInterval(() => ++seconds >= deadline && abort(), 1000);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();

  function moved(fraction: number) {
    // Bytes count as sent once the system has buffered them, and a slow link is slow to drain that.
    const draining = fraction >= 1 ? Math.min(seconds, 2 * STALL_SECONDS) : 0;
    deadline = seconds + STALL_SECONDS + draining;
    onProgress?.(fraction);
  }

  try {
    return await run({ signal: guard.signal, onProgress: moved });
  } finally {
    clearInterval(ticker);
    signal.removeEventListener('abort', abort);
  }
}
