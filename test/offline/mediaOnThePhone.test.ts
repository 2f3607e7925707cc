import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { routes } from '@pindocket/contract';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { CHUNK_BYTES, diskFiles } from '../support/diskFiles';
import { FAULT_NAMES, startFaultyLink } from '../support/faultyLink';
import { formOf, mediaContainer, plainJpeg, smallPdf } from '../support/mediaFixtures';
import { startTestServer } from '../support/testServer';

vi.mock('expo-crypto', () => import('node:crypto'));

const HOUR = 3_600_000;
const photo = await plainJpeg();
let server, tech, link, job, home, documents, stored, afterChunk, app;

/** Kills the app, and loads its own modules afresh on what it left on the disk. */
async function launch({ hasNetwork = true } = {}) {
  app?.currentWorkspace().close();
  vi.resetModules();
  const { provideAdapters } = await import('../../app/src/device/adapters');
  provideAdapters({
    files: diskFiles(documents, () => afterChunk?.()),
    video: { posterOf: () => inCache(photo) },
    token: { write: async () => {}, remove: async () => {} },
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
      multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
    },
  });
  app = {
    ...(await import('../../app/src/store/connection.store')),
    ...(await import('../../app/src/store/session.store')),
    ...(await import('../../app/src/store/workspace.store')),
    ...(await import('../../app/src/offline/outbox/outbox')),
    ...(await import('../../app/src/offline/media/captures')),
    ...(await import('../../app/src/offline/media/draftPhotos')),
    ...(await import('../../app/src/offline/media/heldFiles')),
    ...(await import('../../app/src/offline/media/sources')),
    ...(await import('../../app/src/offline/media/sweep')),
    ...(await import('../../app/src/offline/media/workFiles')),
  };
  setNetwork(hasNetwork);
  const sessionToken = tech.headers.authorization.replace('Bearer ', '');
  await app.beginSession({
    domainId: 'plant-a',
    userId: 'tech7',
    origin: link.origin,
    sessionToken,
  });
  await app.currentWorkspace().outboxLoaded;
}

async function inCache(bytes) {
  const uri = join(home, 'cache', randomUUID());
  await mkdir(dirname(uri), { recursive: true });
  await writeFile(uri, bytes);
  return uri;
}

const setNetwork = (hasNetwork) => app.useConnectionStore.setState({ hasNetwork });
const captures = (destination = { itemId: job.id }) => app.capturesFor(destination);
const takePhoto = async (bytes = photo, { from, destination } = {}) =>
  captures(destination).savePhoto({ uri: await inCache(bytes), width: 64, height: 48 }, from);
const unsent = () => app.currentWorkspace().queue.ops();
const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 20 });
const allSent = () => eventually(() => expect(unsent()).toEqual([]));
const onServer = async () => (await tech.details(job.id)).attachments;
const bytesOf = (attachmentId) =>
  tech.ok(routes.getAttachmentFile, { params: { id: job.id, attachmentId } });
const filesIn = async (folder) =>
  (await readdir(documents, { recursive: true })).filter((path) => path.includes(`/${folder}/`));

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [tech, link] = await Promise.all([server.phoneOf('tech7'), startFaultyLink(server.origin)]);
  job = await tech.create('jobs', { summary: 'Leak' });
  home = await mkdtemp(join(tmpdir(), 'pindocket-phone-'));
  [documents, stored, afterChunk] = [join(home, 'documents'), new Map(), undefined];
  await launch({ hasNetwork: false });
});
afterEach(async () => {
  vi.useRealTimers();
  app.currentWorkspace().close();
  link.stop();
  await rm(home, { recursive: true, force: true, maxRetries: 5 });
});
afterAll(() => server.stop());

test('200 photos queued offline arrive once, byte for byte, across restarts and a flaky link', async () => {
  const taken = new Map();
  for (let count = 0; count < 200; count++) {
    const bytes = Buffer.concat([photo, Buffer.from(`photo ${count}`)]);
    taken.set(await takePhoto(bytes), bytes);
  }
  let calls = 0;
  link.faultOf = () => ++calls % 4 === 0 && FAULT_NAMES[(calls / 4) % FAULT_NAMES.length];
  const sendDownTo = (count) =>
    eventually(() => {
      app.outbox.retryAll();
      expect(unsent().length).toBeLessThanOrEqual(count);
    });
  for (const left of [130, 60, 0]) {
    await launch();
    await sendDownTo(left);
  }

  expect(calls).toBeGreaterThan(250);
  expect((await onServer()).map(({ id }) => id).sort()).toEqual([...taken.keys()].sort());
  for (const [id, bytes] of taken) expect(bytes.equals(await bytesOf(id))).toBe(true);
}, 180_000);

test('a photo whose reply was lost keeps its file, and is stored once', async () => {
  link.faultOf = () => 'dropped reply';
  const id = await takePhoto();
  setNetwork(true);
  await eventually(() => expect(unsent()[0].failure).toMatchObject({ cause: 'connection' }));
  expect(await onServer()).toMatchObject([{ id }]);
  expect(await filesIn('unsent')).toHaveLength(1);

  link.faultOf = () => undefined;
  app.outbox.retryAll();
  await eventually(async () => expect(await filesIn('held')).toHaveLength(1));
  expect(await onServer()).toMatchObject([{ id }]);
  expect(await filesIn('unsent')).toEqual([]);
});

test('queued photos outlive the cache folder and Clear cache, and a lost one shows as failed', async () => {
  const original = await takePhoto();
  const copy = await takePhoto(await plainJpeg(64, 48, 'red'), { from: original });
  const lost = await takePhoto();
  await rm(join(documents, unsent()[2].payload.file));
  await rm(join(home, 'cache'), { recursive: true });
  await launch({ hasNetwork: false });
  await app.clearCache();
  setNetwork(true);

  const failure = { message: 'The file is no longer on this phone' };
  await eventually(() => expect(unsent()).toMatchObject([{ id: lost, state: 'failed', failure }]));
  expect(await onServer()).toMatchObject([{ id: original }, { id: copy, annotatedFrom: original }]);
});

test('a voice clip plays and uploads after the documents folder has moved', async () => {
  const clip = mediaContainer('M4A ');
  const id = await captures().saveVoice(await inCache(clip), 4200);
  await rename(documents, (documents = join(home, 'moved')));
  await launch({ hasNetwork: false });

  expect(await readFile((await app.playable(unsent()[0].payload)).uri)).toEqual(clip);
  expect([...stored.values()].join()).not.toContain(home);
  setNetwork(true);
  await allSent();
  expect(await onServer()).toMatchObject([{ id, type: 'audio', durationMs: 4200 }]);
});

test('a 30 MB video at 200 kB/s finishes at its first attempt', async () => {
  const video = mediaContainer('isom', 150 * CHUNK_BYTES);
  const id = await captures().saveVideo(await inCache(video), 60_000);
  let seconds = 0;
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  afterChunk = () => vi.advanceTimersByTime(1000) && seconds++;
  const outcome = new Promise((resolve) =>
    app.currentWorkspace().queue.state.subscribe(({ ops: [op] }) => {
      if (!op || op.failure) resolve(op?.failure ?? 'sent');
    }),
  );
  setNetwork(true);

  expect(await outcome).toBe('sent');
  expect(seconds).toBeGreaterThanOrEqual(150);
  expect(video.equals(await bytesOf(id))).toBe(true);
});

test("a draft's photo outlives a restart, and arrives with the time at which it was taken", async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 2 * HOUR });
  stored.clear();
  await launch({ hasNetwork: false });
  const id = await takePhoto(photo, { destination: { draftId: 'kept' } });
  await takePhoto(photo, { destination: { draftId: 'dropped' } });
  vi.useRealTimers();
  await launch();
  await app.discardDraftPhotos('dropped');
  await app.queueDraftPhotos('kept', job.id);
  await app.queueDraftPhotos('kept', job.id);
  await eventually(async () => expect(await filesIn('unsent')).toEqual([]));

  const [{ createdAt, capturedAt }] = await onServer();
  expect(await onServer()).toMatchObject([{ id }]);
  expect((Date.parse(createdAt) - Date.parse(capturedAt)) / HOUR).toBeCloseTo(2, 1);
});

test('the sweep deletes only the files that nothing names', async () => {
  await takePhoto();
  await takePhoto(photo, { destination: { draftId: 'draft' } });
  const named = await filesIn('unsent');
  await writeFile(join(documents, dirname(named[0]), 'orphan.jpg'), photo);
  for (const path of await filesIn('unsent')) await utimes(join(documents, path), 1, 1);
  await launch({ hasNetwork: false });
  await app.sweepUnsentFiles();
  expect(await filesIn('unsent')).toEqual(named);
});

test("own work's photos and documents open offline, and leave with their item", async () => {
  for (const [type, file] of [
    ['photo', photo],
    ['document', smallPdf()],
    ['video', mediaContainer('isom')],
  ]) {
    await tech.ok(routes.uploadAttachment, { params: job, body: formOf({ id: type, type, file }) });
  }
  const work = await tech.details(job.id);
  setNetwork(true);
  link.faultOf = () => 'sign-in page';
  await app.holdFilesOf([work]);
  expect(await filesIn('held')).toEqual([]);

  link.faultOf = () => undefined;
  await app.holdFilesOf([work]);
  link.faultOf = () => 'dropped request';
  await launch({ hasNetwork: false });
  const [picture, document] = work.attachments;
  expect(await readFile((await app.wholeFile(picture)).uri)).toEqual(photo);
  expect(await readFile((await app.wholeFile(document)).uri)).toEqual(smallPdf());
  expect(await filesIn('held')).toHaveLength(3);

  await app.holdFilesOf([]);
  expect(await filesIn('held')).toEqual([]);
});

test('Unregister leaves no file on the phone', async () => {
  await takePhoto();
  await app.unregister();
  expect(await readdir(join(documents, 'media'))).toEqual([]);
});
