import { routes } from '@pindocket/contract';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { UnreachableError } from '../../app/src/api/client';
import { storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import { startFaultyLink } from '../support/faultyLink';
import { plainJpeg } from '../support/mediaFixtures';
import { MEGABYTE, simulatedPhone } from '../support/simulatedPhone';
import { startTestServer } from '../support/testServer';

const MINUTE = 60_000;

let server, office, link, phone, job, photo;

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });
const allSent = () => eventually(() => expect(phone.unsent()).toEqual([]));
const textsOn = async ({ id }) => (await office.details(id)).comments.map(({ text }) => text);
const bytesUnder = (part) =>
  [...phone.disk].reduce((sum, [key, value]) => sum + (key.includes(part) ? value.length : 0), 0);

beforeAll(async () => {
  server = await startTestServer();
  office = await server.phoneOf('mate');
  photo = await plainJpeg();
});
beforeEach(async () => {
  link = await startFaultyLink(server.origin);
  phone = simulatedPhone(server, link);
  job = await office.create('jobs', { summary: 'Belt squeal' });
  await phone.register();
  await phone.open(job);
});
afterEach(() => {
  vi.useRealTimers();
  phone.switchOff();
  link.stop();
});
afterAll(() => server.stop());

test('work whose reply was lost is stored once', async () => {
  const answered = new Set();
  link.faultOf = ({ url }) => !answered.has(url) && answered.add(url) && 'dropped reply';
  await phone.comment(job, 'Belt replaced');
  await phone.photo(job, photo);
  await phone.tick(job, 1);
  await allSent();

  const { entries } = await office.ok(routes.getHistory, { params: { id: job.id } });
  expect(entries.map(({ kind }) => kind).sort()).toEqual([
    'attachment',
    'checklist',
    'comment',
    'created',
  ]);
  const { comments, checklist, attachments } = await office.details(job.id);
  expect(phone.app.items.peek(job.id).parts).toMatchObject({ comments, checklist, attachments });
});

test("the answer to a repeated tick does not hide a colleague's later one", async () => {
  link.faultOf = () => {
    phone.setNetwork(false);
    return 'dropped reply';
  };
  await phone.tick(job, 1);
  await eventually(() => expect(link.traffic.at(-1).url).toContain('/checklist/'));
  link.faultOf = () => undefined;
  const params = { id: job.id, entryId: `${job.id}.1` };
  await office.ok(routes.setChecklistEntry, { params, body: { done: false } });
  await phone.open(job);

  phone.setNetwork(true);
  await allSent();
  const { checklist } = await office.details(job.id);
  expect(checklist[0].done).toBe(false);
  expect(phone.app.items.peek(job.id).parts.checklist).toEqual(checklist);
});

test('work outlives an ended session, and is sent only as the user who did it', async () => {
  phone.setNetwork(false);
  await phone.tick(job, 1);
  await phone.tick(job, 2);
  await phone.photo(job, photo);
  await phone.revokeSession();
  phone.setNetwork(true);
  await eventually(() => expect(phone.session.isEnded).toBe(true));

  await phone.register('mate');
  expect([phone.unsent(), await phone.app.items.find(job.id)]).toEqual([[], undefined]);

  await phone.register('tech7');
  await allSent();
  expect(await office.details(job.id)).toMatchObject({
    checklist: [{ doneBy: 'tech7' }, { doneBy: 'tech7' }],
    attachments: [{ createdBy: 'tech7' }],
  });
});

test('a refused comment shows its reason, holds up nothing, and can be discarded', async () => {
  const other = await office.create('jobs', { summary: 'Leak' });
  phone.setNetwork(false);
  await phone.comment(job, 'On the deleted job');
  await phone.comment(other, 'On the other');
  await deleteItem(server, job.id);
  phone.setNetwork(true);

  const refused = [{ state: 'failed', attempts: 1, failure: { message: 'Item unavailable' } }];
  await eventually(() => expect(phone.unsent()).toMatchObject(refused));
  expect(await textsOn(other)).toEqual(['On the other']);
  await phone.app.runner.discard(phone.unsent()[0].id);
  await phone.restart();
  expect(phone.unsent()).toEqual([]);
});

test.each([
  'sign-in page',
  'sign-in page as a 401',
  'redirect to a sign-in page',
  'failed TLS handshake',
])('Wi-Fi that answers with a %s counts as no connection', async (fault) => {
  const cached = phone.app.items.peek(job.id);
  link.faultOf = () => fault;
  await phone.tick(job, 1);
  await expect(phone.app.held.refresh()).rejects.toThrow(UnreachableError);
  await eventually(() =>
    expect(phone.unsent()).toMatchObject([{ state: 'failed', failure: { cause: 'connection' } }]),
  );
  expect([phone.session.isEnded, phone.app.items.peek(job.id)]).toEqual([false, cached]);

  link.faultOf = () => undefined;
  await phone.app.held.refresh();
  await allSent();
  expect((await office.details(job.id)).checklist[0].done).toBe(true);
});

test.each([
  ['a right clock', 0],
  ['a clock that was set a day on', 1440 * MINUTE],
  ['a clock that was set a day back', -1440 * MINUTE],
])('a tick keeps its time through two hours offline, a restart and %s', async (_, change) => {
  await phone.app.held.refresh();
  const tickedAt = Date.now();
  vi.useFakeTimers({ toFake: ['Date'], now: tickedAt });
  phone.setNetwork(false);
  await phone.tick(job, 1);

  vi.setSystemTime(tickedAt + 120 * MINUTE);
  phone.clockError = change;
  await phone.restart();
  phone.setNetwork(true);
  await allSent();
  const { doneAt, receivedAt } = (await office.details(job.id)).checklist[0];
  const minutesAfter = (moment) => Math.round(Math.abs(Date.parse(moment) - tickedAt) / MINUTE);
  expect([doneAt, receivedAt].map(minutesAfter)).toEqual([0, 120]);
});

test('comments stay last and in order when the clock goes back between them', async () => {
  await office.ok(routes.postComment, {
    params: { id: job.id },
    body: { id: 'c0', text: 'Any news?' },
  });
  phone.setNetwork(false);
  for (const text of ['1', '2', '3']) {
    phone.clockError -= 10 * MINUTE;
    await phone.comment(job, text);
    await phone.restart();
  }
  phone.setNetwork(true);
  await allSent();
  expect(await textsOn(job)).toEqual(['Any news?', '1', '2', '3']);
});

test('a slow answer does not undo work that was confirmed while it travelled', async () => {
  let release;
  link.beforeReply = ({ method }) =>
    method === 'GET' && new Promise((resolve) => (release = resolve));
  const opening = phone.open(job);
  await eventually(() => expect(release).toBeDefined());
  await phone.tick(job, 1);
  await phone.comment(job, 'Isolated');
  await allSent();
  release();
  await opening;

  await phone.restart();
  expect((await phone.app.items.find(job.id)).parts).toMatchObject({
    comments: [{ text: 'Isolated' }],
    checklist: [{ done: true }, { done: false }],
  });
});

test("browsing far more than Android's default storage holds leaves room for the outbox", async () => {
  phone.storageBytes = 6 * MEGABYTE;
  const [long] = await storeItems(server, 'jobs', [{ summary: 'Survey', notes: 'n'.repeat(4000) }]);
  const rows = Array.from({ length: 2000 }, (_, n) => ({
    item: { ...long, id: `JOB-${9000 + n}` },
  }));
  const { items } = phone.app;
  while (rows.length > 0) await items.learn(rows.splice(0, 50), { askedAt: items.now() });
  expect(bytesUnder('/cache/')).toBeLessThan(4.1 * MEGABYTE);

  phone.storageBytes = MEGABYTE;
  phone.setNetwork(false);
  await phone.comment(job, 'Belt replaced');
  await phone.restart();
  expect(phone.unsent()).toMatchObject([{ payload: { text: 'Belt replaced' } }]);
  expect(await phone.app.items.find('JOB-10999')).toBeDefined();
});

test('a read that fails at the start loses no work, and neither does Clear cache', async () => {
  phone.setNetwork(false);
  await phone.comment(job, 'Before');
  phone.refusesRead = () => true;
  const starting = phone.restart();
  await phone.comment(job, 'After');
  await phone.app.clearCache();
  expect(bytesUnder('/cache/')).toBe(0);

  phone.refusesRead = () => false;
  await starting;
  phone.setNetwork(true);
  await allSent();
  expect(await textsOn(job)).toEqual(['Before', 'After']);
});

test('work that cannot be stored is refused, and never shown as queued', async () => {
  phone.storageBytes = 0;
  await expect(phone.comment(job, 'No room')).rejects.toThrow('full');
  expect(phone.unsent()).toEqual([]);
});

test("unregistering wipes the user's cache and outbox", async () => {
  phone.setNetwork(false);
  await phone.comment(job, 'Unsent');
  await phone.app.wipe();
  expect([...phone.disk.keys()]).toEqual([]);
});
