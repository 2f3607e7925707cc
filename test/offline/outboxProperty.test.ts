import { setTimeout } from 'node:timers/promises';
import { routes } from '@pindocket/contract';
import { savePlan } from '@pindocket/server/layouts/plans';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { storeItems } from '../support/bulk';
import { deleteItem } from '../support/deleteItem';
import { FAULT_NAMES, startFaultyLink } from '../support/faultyLink';
import { plainJpeg, plainPng } from '../support/mediaFixtures';
import { isTurnedDown, simulatedPhone } from '../support/simulatedPhone';
import { site } from '../support/site';
import { startTestServer } from '../support/testServer';

const OPERATIONS = Number(process.env.OUTBOX_OPERATIONS ?? 300);
const SEED = Number(process.env.OUTBOX_SEED ?? 2027);
const OPERATIONS_A_DAY = 100;
const JOBS = 6;

let server, office, link, photo;

beforeAll(async () => {
  server = await startTestServer();
  office = await server.phoneOf('mate');
  link = await startFaultyLink(server.origin);
  photo = await plainJpeg();
  await savePlan(server.backend, { id: 'roof', name: 'Roof', picture: await plainPng() });
});
afterAll(async () => {
  link.stop();
  await server.stop();
});

/** Each piece of work carries its own ID, so that the server's records can be counted by it. */
const WORK = {
  comment: (phone, job, id) => phone.comment(job, id, id),
  tick: (phone, job, id, n) => phone.tick(job, 1 + (n % 2), { done: n % 3 > 0, note: id }, id),
  upload: (phone, job, id) => phone.photo(job, photo, id),
  pin: (phone, job, id, n) => phone.queue(job, 'pin', { layoutId: 'roof', x: n / 100, y: 0 }, id),
  forward: (phone, job, id) =>
    phone.queue(job, 'forward', { toUserId: 'mate', toName: 'Émile', message: id }, id),
};

const MISHAPS = {
  'a pause': () => setTimeout(15),
  'signal lost': (phone) => phone.setNetwork(false),
  'signal back': (phone) => phone.setNetwork(true),
  'storage full': (phone) => (phone.storageBytes = 2000),
  'cache cleared': (phone) => phone.app.clearCache(),
  'session revoked': (phone) => phone.revokeSession(),
  'killed now': (phone) => phone.switchOff(),
  'killed amid a write': (phone, n) => phone.killAfterStorageCalls(n % 7),
  'Retry all': (phone) => phone.app.runner.retry(() => true),
};

const oneOf = (names, inEvery) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: inEvery - 1 }, fc.constantFrom(...names));
const exactly = (length, arbitrary) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

const days = fc.record({
  // Some faults last, so that operations also run out of attempts.
  faults: exactly(100, fc.tuple(oneOf(FAULT_NAMES, 3), fc.constantFrom(1, 1, 1, 2, 15))).map(
    (spells) =>
      spells.flatMap(([fault, requests]) => Array.from({ length: requests }, () => fault)),
  ),
  steps: exactly(
    OPERATIONS_A_DAY,
    fc.record({
      kind: fc.constantFrom(...Object.keys(WORK)),
      job: fc.nat(JOBS - 1),
      mishap: oneOf(['a pause', 'a pause', 'signal back', ...Object.keys(MISHAPS)], 2),
    }),
  ),
});

const isRunning = (phone) => !phone.app.closed.aborted;
const startAgain = (phone) => (phone.session.isEnded ? phone.register() : phone.restart());

/** Whether the task finished, which it does not when it fails or the app dies under it. */
const finishes = (phone, task) =>
  Promise.race([
    phone.stopped.then(() => false),
    (async () => task())().then(
      () => true,
      () => false,
    ),
  ]);

/** Gives the work in the order in which the phone accepted it. */
async function liveThrough({ steps, faults }, phone, jobs) {
  let requests = 0;
  link.faultOf = () => faults[requests++ % faults.length];
  const accepted = [];
  for (const [n, { kind, job, mishap }] of steps.entries()) {
    if (n === 80) await deleteItem(server, jobs[0].id);
    if (mishap && isRunning(phone)) await finishes(phone, () => MISHAPS[mishap](phone, n));
    const id = `${jobs[job].id}:${n}`;
    // The user is never told that work is safe before it is, so they do it again.
    while (
      !isRunning(phone) ||
      !(await finishes(phone, () => WORK[kind](phone, jobs[job], id, n)))
    ) {
      phone.storageBytes = Infinity;
      if (!isRunning(phone)) await startAgain(phone);
    }
    accepted.push({ id, kind, n, itemId: jobs[job].id });
  }
  return accepted;
}

const atRest = (phone) =>
  vi.waitUntil(() => phone.unsent().every(isTurnedDown), { timeout: 50_000, interval: 10 });

/** What the server has for one item, even a deleted one. `ids` are in order of arrival, by kind. */
async function arrivedOn({ id: itemId }) {
  const { stores } = server.backend;
  const [item] = await stores.items.find(site().services[0], [itemId]);
  const { comments, attachments } = (await stores.parts.ofItems([itemId])).get(itemId);
  const history = (await stores.history.list(itemId, 1000)).reverse();
  const notes = history
    .flatMap(({ changes }) => changes)
    .filter(({ field }) => field === 'check.note');
  const { messages } = await office.ok(routes.listInbox, { query: { limit: OPERATIONS_A_DAY } });
  return {
    ids: [
      comments.map(({ text }) => text),
      attachments.map(({ id }) => id),
      notes.map(({ to }) => to),
      messages.map(({ body }) => body),
    ].flat(),
    pinCount: history.filter(({ kind }) => kind === 'pin').length,
    pin: item.layoutPin,
  };
}

async function checkAgainstServer(phone, job, accepted) {
  const { ids, pinCount, pin } = await arrivedOn(job);
  const own = accepted.filter(({ itemId }) => itemId === job.id);
  const ofKind = (wanted) => own.filter(({ kind }) => kind === wanted);
  const isShown = ({ id }) => phone.unsent().some((op) => op.id === id);
  const wentWell = ({ id }) => !phone.turnedDown.has(id);
  const ticksByEntry = [0, 1].map((entry) => ofKind('tick').filter(({ n }) => n % 2 === entry));
  // A tick that was shown as failed gives way to the user's later word on the same entry.
  const replaced = ticksByEntry
    .flatMap((ticks) => ticks.slice(0, -1))
    .filter((op) => !wentWell(op));

  for (const op of own.filter(({ kind }) => kind !== 'pin')) {
    const copies = ids.filter((id) => id === op.id).length;
    expect(isShown(op) || replaced.includes(op) ? [0, 1] : [1], op.id).toContain(copies);
  }
  for (const lane of [ofKind('comment'), ...ticksByEntry]) {
    const made = lane.filter(wentWell).map(({ id }) => id);
    expect(ids.filter((id) => made.includes(id))).toEqual(made);
  }

  const pins = ofKind('pin');
  expect(pinCount).toBeLessThanOrEqual(pins.length);
  expect(pinCount).toBeGreaterThanOrEqual(pins.filter(wentWell).length);
  const last = pins.at(-1);
  if (last && !isShown(last)) expect(pin.x).toBe(last.n / 100);
}

async function checkOneDay(day, totals) {
  const jobs = await storeItems(
    server,
    'jobs',
    Array.from({ length: JOBS }, () => ({ summary: 'Round' })),
  );
  const phone = simulatedPhone(server, link);
  await phone.register();
  link.faultOf = () => undefined;
  for (const job of jobs) await phone.open(job);
  const accepted = await liveThrough(day, phone, jobs);

  link.faultOf = () => undefined;
  Object.assign(phone, { storageBytes: Infinity, hasNetwork: true });
  await phone.register();
  await atRest(phone);
  for (const job of jobs) await checkAgainstServer(phone, job, accepted);

  phone.app.runner.retry(() => true);
  await atRest(phone);
  for (const job of jobs) await checkAgainstServer(phone, job, accepted);
  expect(phone.unsent().filter(({ itemId }) => itemId !== jobs[0].id)).toEqual([]);
  phone.switchOff();

  totals.accepted += accepted.length;
  totals.shownAsFailed += phone.turnedDown.size;
  totals.leftOnDeletedJobs += phone.unsent().length;
}

test(
  'whatever goes wrong, accepted work reaches the server exactly once or is shown as failed',
  { timeout: 60_000 + OPERATIONS * 200 },
  async ({ annotate }) => {
    const totals = { accepted: 0, shownAsFailed: 0, leftOnDeletedJobs: 0 };
    const numRuns = Math.ceil(OPERATIONS / OPERATIONS_A_DAY);
    const property = fc.asyncProperty(days, (day) => checkOneDay(day, totals));
    await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true, unbiased: true });
    await annotate(JSON.stringify({ ...totals, requestsServed: link.traffic.length }));
  },
);
