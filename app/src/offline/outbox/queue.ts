import { type OutboxOp, outboxOpSchema } from '@pindocket/contract';
import { createStore } from 'zustand/vanilla';
import type { Folder } from '../storage/folder';
import { createTurns } from '../storage/inTurn';
import { type Unreadable, readRecords } from '../storage/storedJson';

interface QueueState {
  /** Oldest first. */
  ops: readonly OutboxOp[];
  unreadable: readonly Unreadable[];
  isLoaded: boolean;
}

type ContentOf<Op> = Op extends OutboxOp ? Pick<Op, 'kind' | 'payload'> : never;
export type OpContent = ContentOf<OutboxOp>;
export type NewOp = OpContent & Pick<OutboxOp, 'id' | 'itemId'>;

/** The outbox's storage: one key an operation, written before the operation shows anywhere. */
export function createQueue(folder: Folder, steadyNow: () => number) {
  const state = createStore<QueueState>(() => ({ ops: [], unreadable: [], isLoaded: false }));
  const inTurn = createTurns();
  const ops = () => state.getState().ops;
  const find = (id: string) => ops().find((op) => op.id === id);

  return {
    state,
    ops,
    find,

    load: (failures: number) =>
      inTurn(async () => {
        const { records, unreadable } = await readRecords(folder, outboxOpSchema, failures);
        const stored = [...records.values()].sort((a, b) => a.order - b.order);
        state.setState({ ops: stored, unreadable, isLoaded: true });
      }),

    add: (fresh: NewOp & Pick<OutboxOp, 'itemTitle' | 'moment'>) =>
      inTurn(async () => {
        if (find(fresh.id)) return;
        const order = Math.max(steadyNow(), (ops().at(-1)?.order ?? 0) + 1);
        // Checked now, while the user can still be told, and not only at the next start.
        const op = outboxOpSchema.parse({ ...fresh, attempts: 0, state: 'pending', order });
        await folder.write(op.id, JSON.stringify(op));
        state.setState({ ops: [...ops(), op] });
      }),

    /** A kill before the write only repeats an attempt, so nobody waits for it. */
    update(changed: readonly OutboxOp[]): void {
      if (changed.length === 0) return;
      const byId = new Map(changed.map((op) => [op.id, op]));
      state.setState({ ops: ops().map((op) => byId.get(op.id) ?? op) });
      for (const op of changed.filter(({ state }) => state !== 'sending')) {
        inTurn(async () => find(op.id) && folder.write(op.id, JSON.stringify(op))).catch(
          () => undefined,
        );
      }
    },

    remove: (ids: readonly string[]) =>
      inTurn(async () => {
        await folder.remove(ids);
        state.setState(({ ops, unreadable }) => ({
          ops: ops.filter(({ id }) => !ids.includes(id)),
          unreadable: unreadable.filter(({ name }) => !ids.includes(name)),
        }));
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
