import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { pathOf, routes } from '@pindocket/contract';
import {
  UnreachableError,
  connectClient,
  http,
  onReachability,
  readAnswer,
  request,
} from '../../app/src/api/client';
import { entryOf } from '../../app/src/offline/cache/entry';
import { setUploadHandler } from '../../app/src/offline/outbox/uploadHandler';
import { openWorkspace } from '../../app/src/offline/workspace';
import { withAndroidLimits } from '../../dev/preview/storage/androidLimits';
import { formOf } from './mediaFixtures';

export const MEGABYTE = 1024 * 1024;

export const isTurnedDown = ({ state, failure }) =>
  state === 'failed' && failure.cause !== 'connection';

/** One run of the app's view of the disk. After a kill, no call through it has any effect or answer. */
function storageOf(phone, run) {
  async function whileAlive(call) {
    await setImmediate();
    if (run.callsLeft-- <= 0) run.kill();
    return run.isKilled ? new Promise(() => undefined) : call();
  }
  const { disk } = phone;
  return withAndroidLimits(
    {
      sizes: async () =>
        new Map([...disk].map(([key, value]) => [key, Buffer.byteLength(key + value)])),
      get: (key) =>
        whileAlive(() =>
          phone.refusesRead(key) ? Promise.reject(new Error('Locked')) : disk.get(key),
        ),
      set: (key, value) => whileAlive(() => disk.set(key, value)),
      remove: (keys) => whileAlive(() => keys.forEach((key) => disk.delete(key))),
    },
    () => phone.storageBytes,
  );
}

const uploaderOf = ({ files }, connection) => ({
  async send({ id, itemId, payload }, { ageMs, signal }) {
    const url = connection.origin + pathOf(routes.uploadAttachment, { id: itemId });
    const form = formOf({ id, type: payload.type, ageMs, file: files.get(payload.file) });
    const reply = await http.post(url, form, { connection, signal }).catch(() => {
      throw new UnreachableError();
    });
    return readAnswer(routes.uploadAttachment, reply, connection);
  },
  release: async ({ payload }) => files.delete(payload.file),
});

/** The app's real client, cache and outbox in Node, on storage with Android's limits. One at a time. */
export function simulatedPhone(server, link, { retryDelaysMs = [2, 5, 10] } = {}) {
  let run;
  const phone = {
    disk: new Map(),
    files: new Map(),
    storageBytes: 64 * MEGABYTE,
    refusesRead: (_key) => false,
    hasNetwork: true,
    /** How far the phone's clock is from the true time. */
    clockError: 0,
    /** The operations that Unsent work has shown as turned down, at any time. */
    turnedDown: new Set(),
    session: undefined,
    app: undefined,
    /** Resolves when this run of the app ends. */
    stopped: undefined,

    async register(userId = 'tech7') {
      const api = await server.phoneOf(userId);
      phone.session = { userId, api, isEnded: false };
      await phone.restart();
    },

    /** Kills the app wherever it is, and starts it again. */
    async restart() {
      run?.kill();
      const { session } = phone;
      const connection = {
        origin: link.origin,
        token: session.api.headers.authorization.replace('Bearer ', ''),
        onSessionEnded() {
          session.isEnded = true;
          app.close();
        },
      };
      let wasReachable = true;
      const stopListening = onReachability((isReachable) => {
        const isBack = isReachable && !wasReachable;
        wasReachable = isReachable;
        if (isBack) app.runner.onServerReached();
      });
      const thisRun = (run = { callsLeft: Infinity, isKilled: false });
      run.kill = () => {
        thisRun.isKilled = true;
        stopListening();
        app.close();
      };
      connectClient(connection);
      setUploadHandler(uploaderOf(phone, connection));
      const app = (phone.app = openWorkspace({
        owner: { domainId: 'plant-a', userId: session.userId },
        storage: storageOf(phone, run),
        hasNetwork: () => phone.hasNetwork,
        time: { wall: () => Date.now() + phone.clockError, uptime: () => Date.now() },
        retryDelaysMs,
      }));
      phone.stopped = once(app.closed, 'abort');
      app.queue.state.subscribe(({ ops }) => {
        for (const { id } of ops.filter(isTurnedDown)) phone.turnedDown.add(id);
      });
      await app.outboxLoaded;
    },

    killAfterStorageCalls: (calls) => (run.callsLeft = calls),
    switchOff: () => run?.kill(),
    revokeSession: () => phone.session.api.send(routes.endSession),

    setNetwork(hasNetwork) {
      phone.hasNetwork = hasNetwork;
      if (hasNetwork) phone.app.runner.onNetworkJoined();
    },

    async open({ id }) {
      const { items } = phone.app;
      const askedAt = items.now();
      await items.learn([entryOf(await request(routes.getItem, { params: { id } }))], { askedAt });
    },

    queue: (item, kind, payload, id = randomUUID()) =>
      phone.app.enqueue({ id, itemId: item.id, kind, payload }),
    comment: (item, text, id) => phone.queue(item, 'comment', { text }, id),
    tick: (item, entry, answer = { done: true }, id) =>
      phone.queue(item, 'tick', { entryId: `${item.id}.${entry}`, text: 'To-do', ...answer }, id),
    photo(item, bytes, id = randomUUID()) {
      phone.files.set(id, bytes);
      const payload = { type: 'photo', file: id, mimeType: 'image/jpeg', sizeBytes: bytes.length };
      return phone.queue(item, 'upload', payload, id);
    },
    unsent: () => phone.app.queue.ops(),
  };
  return phone;
}
