import type {
  ChecklistEntry,
  LayoutPin,
  Moment,
  OpOfKind,
  UploadPayload,
} from '@pindocket/contract';
import { randomUUID } from 'expo-crypto';
import { ruleContextOf, useConfigStore } from '@/store/config.store';
import { holdingSession } from '@/store/session.store';
import { currentWorkspace } from '@/store/workspace.store';
import { explainNotStored } from '../notStored';
import { releaseFiles } from './deliver';
import { type FlushOptions, type PlannedAction, flush, mustPrecede } from './flush';
import type { OpContent } from './queue';

type Entry = Pick<ChecklistEntry, 'id' | 'itemId' | 'text'>;
type Tick = Pick<ChecklistEntry, 'done' | 'result' | 'note'>;

async function enqueue(
  itemId: string,
  content: OpContent,
  given: { id?: string; moment?: Moment } = {},
) {
  const id = given.id ?? randomUUID();
  await holdingSession(() =>
    currentWorkspace().enqueue({ ...content, id, itemId }, given.moment),
  ).catch(explainNotStored);
  return id;
}

/** The registered user's outbox. Each `queue…` resolves with the operation's ID once it is stored. */
export const outbox = {
  queueComment: (itemId: string, text: string) =>
    enqueue(itemId, { kind: 'comment', payload: { text } }),

  queueTick: ({ id, itemId, text }: Entry, tick: Tick, moment?: Moment) =>
    enqueue(itemId, { kind: 'tick', payload: { ...tick, entryId: id, text } }, { moment }),

  queuePin: (itemId: string, payload: LayoutPin) => enqueue(itemId, { kind: 'pin', payload }),

  queueForward: (itemId: string, payload: OpOfKind<'forward'>['payload']) =>
    enqueue(itemId, { kind: 'forward', payload }),

  queueUpload: (itemId: string, payload: UploadPayload, given?: { id?: string; moment?: Moment }) =>
    enqueue(itemId, { kind: 'upload', payload }, given),

  /** For work that is captured now and queued later, such as a draft's photo. */
  captureMoment: (): Moment => {
    const { clock } = currentWorkspace();
    const moment = clock.moment();
    void clock.save();
    return moment;
  },

  retry: (opId: string) => currentWorkspace().runner.retry(({ id }) => id === opId),

  retryAll: () => currentWorkspace().runner.retry(() => true),

  discard: async (opId: string) => {
    const { queue, runner } = currentWorkspace();
    const op = queue.find(opId);
    await runner.discard(opId);
    if (op) await releaseFiles(op);
  },

  /** Sends what an action depends on, and rejects with the error that kept any of it back. */
  flushItem: async (planned: PlannedAction, options: FlushOptions = {}) => {
    const workspace = currentWorkspace();
    await workspace.outboxLoaded;
    const { config } = useConfigStore.getState();
    if (config) await flush(workspace, mustPrecede(planned, ruleContextOf(config)), options);
  },

  /** Rejects where an unreadable operation may name a file too. */
  queuedUploads: async () => {
    const { queue, outboxLoaded } = currentWorkspace();
    await outboxLoaded;
    const { ops, unreadable, isLoaded } = queue.state.getState();
    if (!isLoaded || unreadable.length > 0) throw new Error('Part of the outbox cannot be read');
    return ops.filter((op) => op.kind === 'upload');
  },
};
