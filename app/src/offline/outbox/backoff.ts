import type { OutboxFailure, OutboxOp } from '@pindocket/contract';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Work that keeps losing a connection which others keep, such as a file that a proxy cuts off. */
const HOPELESS_ATTEMPTS = 12;

/** The operation after a failed attempt, and how long it waits. With no wait, it has failed. */
export function afterFailure(
  op: OutboxOp,
  failure: OutboxFailure,
  delaysMs: readonly number[],
): { op: OutboxOp; waitMs?: number } {
  const waitMs = failure.cause === 'refused' ? undefined : delaysMs[op.attempts];
  const state = waitMs === undefined ? 'failed' : 'pending';
  return { op: { ...op, attempts: op.attempts + 1, state, failure }, waitMs };
}

export const wantsConnection = (op: OutboxOp): boolean =>
  op.state !== 'sending' && op.failure?.cause === 'connection';

export const isHopeless = (op: OutboxOp): boolean => op.attempts >= HOPELESS_ATTEMPTS;

export const afresh = (op: OutboxOp): OutboxOp => ({
  ...op,
  attempts: 0,
  state: 'pending',
  failure: undefined,
});
