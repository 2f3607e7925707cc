import type { OutboxFailure, OutboxOp } from '@pindocket/contract';
import { memoryFolder } from '../../../test/offline/memoryFolder';
import { RETRY_DELAYS_MS } from './backoff';
import { type OpContent, createQueue } from './queue';
import { type Runner, createRunner } from './runner';

type Outcome = 'sent' | 'hangs' | 'signed out' | OutboxFailure['cause'];

const comment: OpContent = { kind: 'comment', payload: { text: 'Belt replaced' } };
const tick = (done: boolean): OpContent => ({
  kind: 'tick',
  payload: { entryId: 'e1', text: 'Isolate', done },
});
const upload = (type: 'photo' | 'video', annotatedFrom?: string): OpContent => ({
  kind: 'upload',
  payload: { type, file: 'a', mimeType: 'a/b', sizeBytes: 1, annotatedFrom },
});

async function startOutbox(stored = new Map<string, string>()) {
  const world = { hasNetwork: true, outcomeOf: (_op: OutboxOp): Outcome => 'sent' };
  const tried: string[] = [];
  const session = new AbortController();
  const cleanUp = jest.fn(async () => undefined);
  const queue = createQueue(memoryFolder(stored), Date.now);
  const runner = createRunner({
    queue,
    async deliver(op) {
      tried.push(op.id);
      const outcome = world.outcomeOf(op);
      if (outcome === 'hangs') await new Promise(() => undefined);
      if (outcome !== 'sent') throw outcome;
      return { cleanUp };
    },
    failureOf: (cause) =>
      cause === 'signed out' ? undefined : ({ cause, message: '' } as OutboxFailure),
    hasNetwork: () => world.hasNetwork,
    retryDelaysMs: RETRY_DELAYS_MS,
    closed: session.signal,
  });
  await queue.load(0);

  async function add(id: string, content: OpContent = comment) {
    const moment = { shown: new Date().toISOString(), steady: Date.now() };
    await queue.add({ ...content, id, itemId: 'JOB-1', moment });
    await wait(0);
  }
  return { world, tried, queue, runner, add, session, cleanUp };
}

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('tries again after 5 s, 30 s and 2 min, then waits for Retry', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.outcomeOf = () => 'server';
  await add('a');
  for (const [index, delay] of [5_000, 30_000, 120_000].entries()) {
    await wait(delay - 1);
    expect(tried).toHaveLength(index + 1);
    await wait(1);
  }
  world.outcomeOf = () => 'sent';
  runner.onNetworkJoined();
  await wait(3_600_000);
  expect(queue.ops()).toMatchObject([{ state: 'failed', attempts: 4 }]);

  runner.retry(() => true);
  await wait(0);
  expect(queue.ops()).toEqual([]);
});

test('spends no attempt without a network', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.hasNetwork = false;
  await add('a');
  await wait(3_600_000);
  expect([tried, queue.ops()]).toMatchObject([[], [{ state: 'pending', attempts: 0 }]]);

  world.hasNetwork = true;
  runner.onNetworkJoined();
  await wait(0);
  expect(queue.ops()).toEqual([]);
});

test('sends what dead Wi-Fi failed once the server answers, still in order', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.outcomeOf = () => 'connection';
  await add('first');
  await add('second');
  await wait(3_600_000);
  expect(queue.ops().map(({ state }) => state)).toEqual(['failed', 'pending']);

  world.outcomeOf = () => 'sent';
  runner.onServerReached();
  await wait(0);
  expect([tried.slice(4), queue.ops()]).toEqual([['first', 'second'], []]);
});

test('however often the connection has failed, work sends by itself, at a slowing pace', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.outcomeOf = () => 'connection';
  await add('a');
  for (let elapsed = 0; elapsed < 3_600_000; elapsed += 10_000) {
    runner.onServerReached();
    await wait(10_000);
  }
  expect(tried.length).toBeLessThan(25);

  world.outcomeOf = () => 'sent';
  runner.onServerReached();
  await wait(15 * 60_000);
  expect(queue.ops()).toEqual([]);
});

async function reachServerOften(runner: Runner) {
  for (let elapsed = 0; elapsed < 30_000; elapsed += 2_000) {
    runner.onServerReached();
    await wait(2_000);
  }
}

test('a comment that a proxy always blocks lets the later ones pass, and is still tried', async () => {
  const { world, queue, runner, add } = await startOutbox();
  world.outcomeOf = ({ id }) => (id === 'blocked' ? 'connection' : 'sent');
  await add('blocked');
  await add('later');
  await reachServerOften(runner);
  expect(queue.ops()).toMatchObject([{ id: 'blocked', state: 'failed' }]);

  world.outcomeOf = () => 'sent';
  await wait(60_000);
  expect(queue.ops()).toEqual([]);
});

test('a blocked tick does not come back by itself behind a later one whose reply was lost', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.outcomeOf = () => 'connection';
  await add('on', tick(true));
  await add('off', tick(false));
  await reachServerOften(runner);
  expect(tried).toContain('off');

  world.outcomeOf = () => 'sent';
  runner.onNetworkJoined();
  await wait(3_600_000);
  expect(tried.slice(tried.indexOf('off'))).not.toContain('on');
  expect(queue.ops()).toEqual([]);
});

test('slow videos hold up nothing else, and an annotated copy waits for its original', async () => {
  const { world, tried, add } = await startOutbox();
  world.outcomeOf = () => 'hangs';
  for (const id of ['v1', 'v2', 'v3']) await add(id, upload('video'));
  await add('photo', upload('photo'));
  await add('copy', upload('photo', 'photo'));
  await add('comment');
  expect(tried).toEqual(['v1', 'photo', 'comment']);
});

test('a failed tick cannot come back to undo a later one', async () => {
  const { world, queue, add } = await startOutbox();
  world.outcomeOf = ({ id }) => (id === 'on' ? 'refused' : 'sent');
  await add('on', tick(true));
  await add('off', tick(false));
  expect(queue.ops()).toEqual([]);
});

test('nor can Retry send it behind a later one whose reply was lost', async () => {
  const { world, tried, queue, runner, add } = await startOutbox();
  world.outcomeOf = ({ id }) => (id === 'on' ? 'refused' : 'connection');
  await add('on', tick(true));
  await add('off', tick(false));

  world.outcomeOf = () => 'sent';
  runner.retry(({ id }) => id === 'on');
  await wait(0);
  expect([tried, queue.ops()]).toEqual([['on', 'off', 'off'], []]);
});

test('an ended session costs no attempt, and the work is there at the next start', async () => {
  const stored = new Map<string, string>();
  const { world, tried, queue, add } = await startOutbox(stored);
  world.outcomeOf = () => 'signed out';
  await add('a');
  await wait(3_600_000);
  expect([tried, queue.ops()]).toMatchObject([['a'], [{ state: 'pending', attempts: 0 }]]);
  expect((await startOutbox(stored)).tried).toEqual(['a']);
});

test('an upload that arrives as its session ends keeps its file for the repeat', async () => {
  const { world, add, session, cleanUp } = await startOutbox();
  await add('first', upload('photo'));
  world.outcomeOf = () => {
    session.abort();
    return 'sent';
  };
  await add('second', upload('photo'));
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('leaves alone, and lists, what it cannot read', async () => {
  const stored = new Map([['odd', '{"kind":"from a later release"}']]);
  const { queue, add } = await startOutbox(stored);
  await add('a');
  expect([...stored]).toEqual([['odd', '{"kind":"from a later release"}']]);
  expect(queue.state.getState().unreadable).toMatchObject([{ name: 'odd' }]);
});
