import {
  type ActionDef,
  type DataItem,
  type OutboxFailure,
  type OutboxOp,
  type RuleContext,
  type ServiceConfig,
  type ValueChanges,
  actionOutcome,
  isInScope,
} from '@pindocket/contract';
import { UnreachableError } from '@/api/client';
import { t } from '@/i18n';
import { ExplainedError } from '@/utils/describeError';
import { isOvertaken } from './order';
import type { Queue } from './queue';
import type { Runner } from './runner';

export interface PlannedAction {
  service: ServiceConfig;
  item: DataItem;
  action: ActionDef;
  inputs: ValueChanges;
}

export interface FlushProgress {
  sent: number;
  total: number;
  fraction: number;
}

export interface FlushOptions {
  onProgress?: (progress: FlushProgress) => void;
  signal?: AbortSignal;
}

/** What an action waits for: ticks, a signature that it needs, and all work that it would shut out. */
export function mustPrecede(
  { service, item, action, inputs }: PlannedAction,
  context: RuleContext,
) {
  const after = { ...item, ...actionOutcome(service, action, item, inputs, context) };
  const { read, contribute } = service.grants;
  const endsAccess = [read, contribute].some(
    (scope) =>
      isInScope(service, item, scope, context) && !isInScope(service, after, scope, context),
  );
  // A tick that was refused because the item is closed must not stand in the way of reopening it.
  const isAwaitedTick = ({ kind, failure }: OutboxOp) =>
    kind === 'tick' && (action.requiresChecklist || failure?.cause !== 'refused');
  return (op: OutboxOp): boolean =>
    op.itemId === item.id &&
    (endsAccess ||
      isAwaitedTick(op) ||
      (op.kind === 'upload' && op.payload.type === 'signature' && action.requiresSignature));
}

function errorOf({ cause, message }: OutboxFailure): Error {
  if (cause === 'connection') return new UnreachableError();
  return new ExplainedError(t('offline.holdsUpAction', { message }));
}

/** Sends the chosen operations now. Rejects as soon as one of them fails, or `signal` gives up. */
export function flush(
  { queue, runner }: { queue: Queue; runner: Runner },
  isChosen: (op: OutboxOp) => boolean,
  { onProgress, signal }: FlushOptions,
): Promise<void> {
  const ids = queue
    .ops()
    .filter((op) => isChosen(op) && !isOvertaken(op, queue.ops()))
    .map(({ id }) => id);
  if (ids.length === 0) return Promise.resolve();
  runner.retry(isChosen);

  return new Promise((resolve, reject) => {
    function check() {
      const left = ids.flatMap((id) => queue.find(id) ?? []);
      const failure = left.find((op) => op.state !== 'sending' && op.failure)?.failure;
      const sent = ids.length - left.length;
      const partly = left.reduce((sum, { id }) => sum + (runner.progress.getState()[id] ?? 0), 0);
      onProgress?.({ sent, total: ids.length, fraction: (sent + partly) / ids.length });
      if (left.length === 0) end();
      else if (failure) end(errorOf(failure));
      else if (signal?.aborted || !runner.maySend()) end(new UnreachableError());
    }

    function end(error?: Error) {
      for (const stop of stops) stop();
      for (const ending of endings) ending?.removeEventListener('abort', check);
      if (error) reject(error);
      else resolve();
    }

    const stops = [queue.state.subscribe(check), runner.progress.subscribe(check)];
    const endings = [signal, runner.closed];
    for (const ending of endings) ending?.addEventListener('abort', check);
    check();
  });
}
