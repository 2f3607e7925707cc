import { randomUUID } from 'node:crypto';
import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BACKENDS, startTestServer } from '../support/testServer';

const MINUTE = 60_000;
const ageOf = (timestamp) => Math.round((Date.now() - Date.parse(timestamp)) / MINUTE);

const comment = (client, { id }, body) =>
  client.send(routes.postComment, { params: { id }, body: { id: randomUUID(), ...body } });
const tick = (client, { id }, body, key) =>
  client.send(routes.setChecklistEntry, { params: { id, entryId: `${id}.1` }, body, key });

describe.each(BACKENDS)('comments and checklists on %s', (kind) => {
  let server, tech, mate, viewer, requester;
  beforeAll(async () => {
    server = await startTestServer(kind);
    [tech, mate, viewer, requester] = await Promise.all(
      ['tech7', 'mate', 'viewer', 'requester'].map(server.phoneOf),
    );
  });
  afterAll(() => server.stop());

  const newJob = (values) => tech.create('jobs', { summary: 'Belt squeal', ...values });
  const firstEntry = async ({ id }) => (await tech.details(id)).checklist[0];
  const historyOf = async ({ id }) =>
    (await tech.ok(routes.getHistory, { params: { id } })).entries;

  test('a comment sent many times at once is stored once, and each answer is the first', async () => {
    const job = await newJob();
    const body = { id: 'c-1', text: 'Belt replaced' };
    const answers = await Promise.all(Array.from({ length: 5 }, () => comment(tech, job, body)));
    const { comments, item } = await tech.details(job.id);
    expect(comments).toMatchObject([{ ...body, authorName: 'Tess Okoro', late: false }]);
    for (const answer of answers) expect(answer.body).toEqual(comments[0]);
    expect(item).toMatchObject({ version: job.version, revision: job.revision + 1 });
  });

  test("a used comment ID is refused for other words, and for another author's", async () => {
    const job = await newJob();
    await comment(tech, job, { id: 'c-1', text: 'One' });
    expect((await comment(tech, job, { id: 'c-1', text: 'Two' })).body.code).toBe('key_reused');
    expect((await comment(mate, job, { id: 'c-1', text: 'One' })).body.code).toBe('key_reused');
  });

  test('a thread runs in order of arrival, and keeps when each comment was written', async () => {
    const job = await newJob();
    await comment(mate, job, { text: 'Now' });
    await comment(tech, job, { text: 'From the basement', ageMs: 120 * MINUTE });
    const { comments } = await tech.details(job.id);
    expect(comments.map(({ text }) => text)).toEqual(['Now', 'From the basement']);
    expect([ageOf(comments[1].capturedAt), ageOf(comments[1].createdAt)]).toEqual([120, 0]);
  });

  test.each([' \n ', 'x'.repeat(2001), 'a\0b'])(
    'bad comment text %# is refused by name',
    async (text) => {
      const { status, body } = await comment(tech, await newJob(), { text });
      expect([status, Object.keys(body.fields)]).toEqual([400, ['text']]);
    },
  );

  test('contributing takes the right, and a forbidden item looks missing', async () => {
    const job = await newJob();
    for (const [client, status] of [
      [viewer, 403],
      [requester, 404],
    ]) {
      expect((await comment(client, job, { text: 'Hi' })).status).toBe(status);
      expect((await tick(client, job, { done: true })).status).toBe(status);
    }
  });

  test('an entry of another item cannot be reached through this one', async () => {
    const [job, other] = [await newJob(), await newJob()];
    const params = { id: job.id, entryId: `${other.id}.1` };
    const answer = await tech.send(routes.setChecklistEntry, { params, body: { done: true } });
    expect(answer.status).toBe(404);
    expect((await firstEntry(other)).done).toBe(false);
  });

  test('a tick keeps the time at which it was done, through a repeat, until it is undone', async () => {
    const job = await newJob();
    const first = await tick(tech, job, { done: true, ageMs: 120 * MINUTE });
    await tick(tech, job, { done: true });
    expect(await firstEntry(job)).toEqual(first.body);
    expect([first.body.doneBy, ageOf(first.body.doneAt)]).toEqual(['tech7', 120]);
    expect(await historyOf(job)).toHaveLength(2);

    await tick(tech, job, { done: false });
    const { done, doneBy, doneAt } = await firstEntry(job);
    expect([done, doneBy, doneAt]).toEqual([false, undefined, undefined]);
  });

  test('a repeated tick does not undo the change that followed it', async () => {
    const job = await newJob();
    await tick(tech, job, { done: true }, `tick ${job.id}`);
    await tick(tech, job, { done: false }, `untick ${job.id}`);
    await tick(tech, job, { done: true, ageMs: 50 }, `tick ${job.id}`);
    expect((await firstEntry(job)).done).toBe(false);
  });

  test('the result given later wins, and the one it replaced stays in the history', async () => {
    const job = await newJob({ trade: 'Fabric' });
    await tick(mate, job, { done: true, result: 'pass' });
    const stale = await tick(tech, job, {
      done: true,
      result: 'fail',
      note: 'Sticks',
      ageMs: 60 * MINUTE,
    });
    expect(stale.body).toMatchObject({ result: 'pass', doneBy: 'mate' });
    expect((await historyOf(job))[0]).toMatchObject({
      label: 'Door latches (superseded)',
      changes: [{ to: 'Fail' }, { to: 'Sticks' }],
    });
  });

  test("a slow first request does not outrank the same user's next change", async () => {
    const job = await newJob();
    await tick(tech, job, { done: true, ageMs: 0 });
    await tick(tech, job, { done: false, ageMs: 8000 });
    expect((await firstEntry(job)).done).toBe(false);
  });

  test('a check takes a result and a note, and a plain to-do takes no result', async () => {
    const door = await newJob({ trade: 'Fabric' });
    expect((await tick(tech, door, { done: true })).body.fields).toHaveProperty('result');
    await tick(tech, door, { done: true, result: 'fail', note: ' Closer leaks ' });
    expect(await firstEntry(door)).toMatchObject({ result: 'fail', note: 'Closer leaks' });
    expect((await tick(tech, await newJob(), { done: true, result: 'pass' })).status).toBe(400);
  });

  test('a closed item keeps earlier work and comments as late, and refuses a new tick until reopened', async () => {
    const job = await newJob();
    const closed = (await mate.act(job, 'close', { reason: 'Done' })).body.item;
    expect((await tick(tech, job, { done: true })).body.code).toBe('item_closed');
    expect((await tick(tech, job, { done: true, ageMs: 10 * MINUTE })).body.late).toBe(true);
    await tick(mate, job, { done: false, ageMs: 60 * MINUTE });
    expect((await historyOf(job))[0].label).toMatch(/\(late, superseded\)$/);
    expect((await comment(tech, job, { text: 'Photo to follow' })).body.late).toBe(true);
    expect((await tick(tech, job, { done: false })).body.code).toBe('item_closed');

    await mate.act(closed, 'reopen');
    expect((await tick(tech, job, { done: false })).body).toMatchObject({
      done: false,
      late: false,
    });
  });
});
