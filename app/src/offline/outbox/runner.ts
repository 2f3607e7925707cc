import type { OutboxFailure, OutboxOp } from '@pindocket/contract';
import { createStore } from 'zustand/vanilla';
import { afresh, afterFailure, onceMore, restMsOf, wantsConnection } from './backoff';
import { isOvertaken, isReplacedBy, readyToSend } from './order';
import type { Queue } from './queue';

export interface Attempt {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface RunnerOptions {
  queue: Queue;
  /** Resolves once the server has the work and the phone's copy shows it. */
  deliver: (op: OutboxOp, attempt: Attempt) => Promise<{ cleanUp: () => Promise<void> }>;
  /** Gives nothing where the session has ended, which is no fault of the operation. */
  failureOf: (error: unknown) => OutboxFailure | undefined;
  hasNetwork: () => boolean;
  retryDelaysMs: readonly number[];
  closed: AbortSignal;
}

/** Sends whatever the queue holds, as soon as its order and its back-off allow. */
export function createRunner(options: RunnerOptions) {
  const { queue, deliver, failureOf, hasNetwork, retryDelaysMs, closed } = options;
  const progress = createStore<Record<string, number>>(() => ({}));
  const inFlight = new Map<string, AbortController>();
  const waits = new Map<string, ReturnType<typeof setTimeout>>();
  let isSignedOut = false;

  function endWait(id: string) {
    clearTimeout(waits.get(id));
    waits.delete(id);
  }

  function sendAfter(waitMs: number, op: OutboxOp) {
    const resume = () => sendAgain(({ id }) => id === op.id, onceMore);
    if (!waits.has(op.id) && !closed.aborted) waits.set(op.id, setTimeout(resume, waitMs));
  }

  const maySend = () => !closed.aborted && !isSignedOut && hasNetwork();

  function sendWhatIsReady() {
    if (!maySend() || !queue.state.getState().isLoaded) return;
    const ready = readyToSend(queue.ops(), ({ id }) => !waits.has(id));
    queue.update(ready.map((op) => ({ ...op, state: 'sending' })));
    for (const op of ready) void attempt(op);
  }

  function recordFailure(tried: OutboxOp, error: unknown) {
    const failure = failureOf(error);
    if (!failure) isSignedOut = true;
    if (!failure || (failure.cause === 'connection' && !hasNetwork())) return queue.update([tried]);
    const { op, waitMs } = afterFailure(tried, failure, retryDelaysMs);
    if (waitMs !== undefined) sendAfter(waitMs, op);
    queue.update([op]);
  }

  async function deliverWatched(op: OutboxOp) {
    const controller = new AbortController();
    inFlight.set(op.id, controller);
    try {
      const onProgress = (fraction: number) => progress.setState({ [op.id]: fraction });
      return await deliver(op, { signal: controller.signal, onProgress });
    } finally {
      inFlight.delete(op.id);
      progress.setState(({ [op.id]: _finished, ...others }) => others, true);
    }
  }

  async function attempt(op: OutboxOp) {
    try {
      const { cleanUp } = await deliverWatched(op);
      const replaced = queue.ops().filter((earlier) => isReplacedBy(earlier, op));
      await queue.remove([...replaced, op].map(({ id }) => id));
      // Once the session has ended the record stays, and its repeat needs the file.
      if (!closed.aborted) await cleanUp();
    } catch (error) {
      if (!closed.aborted && queue.find(op.id)) recordFailure(op, error);
    }
  }

  function sendAgain(isChosen: (op: OutboxOp) => boolean, reset: (op: OutboxOp) => OutboxOp) {
    const chosen = queue.ops().filter((op) => op.state !== 'sending' && isChosen(op));
    for (const { id } of chosen) endWait(id);
    queue.update(chosen.filter((op) => op.failure && !isOvertaken(op, queue.ops())).map(reset));
    sendWhatIsReady();
  }

  queue.state.subscribe(sendWhatIsReady);
  closed.addEventListener('abort', () => {
    for (const id of [...waits.keys()]) endWait(id);
    for (const controller of inFlight.values()) controller.abort();
  });

  return {
    /** How far each upload under way has come, from 0 to 1, by its ID. */
    progress,
    maySend,
    closed,
    /** In place of an overtaken tick or pin, the one that replaces it is sent. */
    retry(isChosen: (op: OutboxOp) => boolean) {
      const overtaken = queue.ops().filter((op) => isOvertaken(op, queue.ops()));
      const standsIn = (op: OutboxOp) =>
        overtaken.some((earlier) => isChosen(earlier) && isReplacedBy(earlier, op));
      sendAgain((op) => isChosen(op) || standsIn(op), afresh);
    },
    /** The phone has joined a network: what lacked a connection starts its schedule again. */
    onNetworkJoined: () => sendAgain(wantsConnection, afresh),
    /** The server answers again on the same network: what lacked a connection has one more try. */
    onServerReached() {
      for (const op of queue.ops().filter(wantsConnection)) {
        if (restMsOf(op) > 0) sendAfter(restMsOf(op), op);
      }
      sendAgain((op) => wantsConnection(op) && restMsOf(op) === 0, onceMore);
    },
    async discard(id: string) {
      await queue.remove([id]);
      endWait(id);
      inFlight.get(id)?.abort();
    },
  };
}

export type Runner = ReturnType<typeof createRunner>;
