import type { OutboxOp } from '@pindocket/contract';
import { isBlocked } from './backoff';

/** Each kind of traffic has its own slots, so that a video never holds up a photo or a tick. */
const SLOTS = { small: 3, file: 2, video: 1 };

function trafficOf(op: OutboxOp): keyof typeof SLOTS {
  if (op.kind !== 'upload' || op.payload.type === 'signature') return 'small';
  return op.payload.type === 'video' ? 'video' : 'file';
}

/** Operations in one lane go one at a time, in the order in which they were made. */
function laneOf(op: OutboxOp): string {
  switch (op.kind) {
    case 'comment':
    case 'pin':
      return `${op.kind} ${op.itemId}`;
    case 'tick':
      return `tick ${op.itemId} ${op.payload.entryId}`;
    case 'upload':
      return op.payload.annotatedFrom ?? op.id;
    case 'forward':
      return op.id;
  }
}

/** Whether sending `earlier` now would undo `later`. */
export const isReplacedBy = (earlier: OutboxOp, later: OutboxOp): boolean =>
  (later.kind === 'tick' || later.kind === 'pin') &&
  earlier.order < later.order &&
  laneOf(earlier) === laneOf(later);

/** What was turned down or blocked steps aside. What only lacks a connection keeps its place. */
const holdsItsLane = (op: OutboxOp) =>
  op.state !== 'failed' || (op.failure?.cause === 'connection' && !isBlocked(op));

/** A later one may have arrived while this one stood aside, and its repeat would change nothing. */
export const isOvertaken = (op: OutboxOp, ops: readonly OutboxOp[]): boolean =>
  !holdsItsLane(op) && ops.some((later) => isReplacedBy(op, later));

/** Which of the operations, given oldest first, may start now. */
export function readyToSend(ops: readonly OutboxOp[], isDue: (op: OutboxOp) => boolean) {
  const free = { ...SLOTS };
  const busyLanes = new Set<string>();
  for (const op of ops.filter(({ state }) => state === 'sending')) {
    free[trafficOf(op)] -= 1;
    busyLanes.add(laneOf(op));
  }
  return ops.filter(holdsItsLane).filter((op) => {
    const isFirst = !busyLanes.has(laneOf(op));
    // Its own ID is a lane too: that of the annotated copies made from it.
    busyLanes.add(laneOf(op)).add(op.id);
    return isFirst && op.state === 'pending' && isDue(op) && free[trafficOf(op)]-- > 0;
  });
}
