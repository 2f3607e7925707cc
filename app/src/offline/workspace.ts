import type { Moment } from '@pindocket/contract';
import { createAnswerCache } from './cache/answerCache';
import { createItemCache } from './cache/itemCache';
import { createSearch } from './cache/search';
import { createHeld } from './held/held';
import { RETRY_DELAYS_MS } from './outbox/backoff';
import { createDelivery, failureOf } from './outbox/deliver';
import { type NewOp, createQueue } from './outbox/queue';
import { createRunner } from './outbox/runner';
import { type TimeSources, createSteadyClock } from './outbox/steadyClock';
import {
  type Owner,
  emptyFolder,
  ownerFolder,
  removeFromOthers,
  subfolder,
  untilClosed,
  withPriority,
} from './storage/folder';
import { keepTrying } from './storage/keepTrying';
import type { KeyValueStore } from './storage/keyValueStore';

interface WorkspaceOptions {
  owner: Owner;
  storage: KeyValueStore;
  hasNetwork: () => boolean;
  time?: TimeSources;
  retryDelaysMs?: readonly number[];
}

const DEVICE_TIME: TimeSources = { wall: () => Date.now(), uptime: () => performance.now() };

/** Everything that one user has on this phone: their cache, their held items and their outbox. */
export function openWorkspace(options: WorkspaceOptions) {
  const { owner, storage, hasNetwork, time = DEVICE_TIME } = options;
  const lifetime = new AbortController();
  const closed = lifetime.signal;
  const root = untilClosed(ownerFolder(storage, owner), closed);
  // Another user's unsent work waits for their return, but their cache would only take up room.
  removeFromOthers(storage, owner, 'cache').catch(() => undefined);

  const items = createItemCache(subfolder(root, 'cache', 'items'), time.uptime);
  const answers = createAnswerCache(subfolder(root, 'cache', 'answers'));
  const makeRoom = async () => (await items.yieldRoom()) || answers.clear();
  const work = withPriority(subfolder(root, 'work'), makeRoom);

  const clock = createSteadyClock(work, time);
  const queue = createQueue(subfolder(work, 'outbox'), clock.now);
  const runner = createRunner({
    queue,
    deliver: createDelivery(items, clock),
    failureOf,
    hasNetwork,
    retryDelaysMs: options.retryDelaysMs ?? RETRY_DELAYS_MS,
    closed,
  });

  async function forget(itemIds: string[]) {
    if (itemIds.length === 0) return;
    await Promise.all([items.forget(itemIds), answers.forget(new Set(itemIds))]);
  }
  const held = createHeld(subfolder(root, 'cache'), { items, clock, forget }, closed);

  return {
    closed,
    items,
    answers,
    search: createSearch(items),
    held,
    forget,
    clock,
    queue,
    runner,
    outboxLoaded: clock.loaded
      .then(() => keepTrying(queue.load, closed))
      .then(runner.onNetworkJoined),
    async enqueue(op: NewOp, moment?: Moment) {
      await clock.loaded;
      const itemTitle = items.peek(op.itemId)?.item.title;
      await queue.add({ ...op, itemTitle, moment: moment ?? clock.moment() });
      await clock.save();
    },
    recordsFolder: (name: string) => subfolder(work, 'records', name),
    clearCache: () => held.clear(() => Promise.all([items.clear(), answers.clear()])),
    close: () => lifetime.abort(),
    wipe() {
      lifetime.abort();
      return emptyFolder(ownerFolder(storage, owner));
    },
  };
}

export type Workspace = ReturnType<typeof openWorkspace>;
