import type { OutboxFailure, OutboxOp } from '@pindocket/contract';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

const PROMPT_ATTEMPTS = 12;
const FIRST_REST_MS = 60_000;
const LONGEST_REST_MS = 15 * 60_000;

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

/**
 * Past the schedule, an attempt is made only once the server has answered something else. So this
 * work keeps losing a connection that others keep, as to a proxy that dislikes its content.
 */
export const isBlocked = ({ attempts }: OutboxOp): boolean => attempts >= PROMPT_ATTEMPTS;

/** Spares battery and data. */
export const restMsOf = (op: OutboxOp): number =>
  isBlocked(op)
    ? Math.min(FIRST_REST_MS * 2 ** (op.attempts - PROMPT_ATTEMPTS), LONGEST_REST_MS)
    : 0;

export const onceMore = (op: OutboxOp): OutboxOp => ({ ...op, state: 'pending' });

export const afresh = (op: OutboxOp): OutboxOp => ({
  ...op,
  attempts: 0,
  state: 'pending',
  failure: undefined,
});
