import { once } from 'node:events';
import { LIVE, routes } from '@pindocket/contract';
import { connect } from '@pindocket/server/database/connect';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSecondServer } from '../support/secondServer';
import { BACKENDS, startTestServer } from '../support/testServer';

function dial(origin, token) {
  const socket = io(origin, {
    path: LIVE.path,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

async function listen(origin, phone) {
  const socket = dial(origin, phone.headers.authorization.replace('Bearer ', ''));
  await once(socket, 'connect');
  return socket;
}

const writeTo = async (server, userId) =>
  (await server.consoleOf('admin')).ok(routes.sendAnnouncement, {
    body: { to: { userId }, title: 'Hello' },
  });

describe.each(BACKENDS)('the live socket on %s', (kind) => {
  let server;
  beforeAll(async () => void (server = await startTestServer(kind)));
  afterAll(() => server.stop());

  test("refuses a missing token, a wrong one and the console's", async () => {
    const { headers } = await server.consoleOf('admin');
    for (const token of [undefined, { not: 'text' }, 'wrong', headers.cookie.split('=')[1]]) {
      const [error] = await once(dial(server.origin, token), 'connect_error');
      expect(error.message).toBe('The session has ended');
    }
  });

  test('hints to the reader alone, with no content, once the message can be read', async () => {
    const [mate, tech] = await Promise.all(['mate', 'tech7'].map(server.phoneOf));
    const [mates, techs] = [await listen(server.origin, mate), await listen(server.origin, tech)];
    const heardByTech = vi.fn();
    techs.onAny(heardByTech);
    const read = once(mates, LIVE.inboxChanged).then(async (hint) => [
      hint,
      (await mate.ok(routes.listInbox)).unread,
    ]);
    await writeTo(server, 'mate');
    expect(await read).toEqual([[], 1]);
    expect(heardByTech).not.toHaveBeenCalled();
  });

  test("closes with its session, and leaves the user's other phone connected", async () => {
    const [lost, kept] = await Promise.all(['mate', 'mate'].map(server.phoneOf));
    const [losts, kepts] = [await listen(server.origin, lost), await listen(server.origin, kept)];
    await Promise.all([once(losts, 'disconnect'), lost.ok(routes.endSession)]);
    await server.configure({ users: [{ id: 'newcomer', name: 'Noor Aziz', disabled: true }] });
    await Promise.all([once(kepts, LIVE.inboxChanged), writeTo(server, 'mate')]);
    expect([losts.connected, kepts.connected]).toEqual([false, true]);
  });
});

describe('the live socket with two servers', () => {
  let server, second;
  beforeAll(async () => {
    server = await startTestServer();
    second = await startSecondServer(server.backend);
  });
  afterAll(async () => {
    await second.stop();
    await server.stop();
  });

  test('a message and a revocation on one reach a phone on the other', async () => {
    const socket = await listen(second.origin, await server.phoneOf('viewer'));
    await Promise.all([once(socket, LIVE.inboxChanged), writeTo(server, 'viewer')]);
    const closed = once(socket, 'disconnect');
    await server.configure({ users: [{ id: 'viewer', name: 'Vic Lund', disabled: true }] });
    expect((await closed)[0]).toBe('io server disconnect');
  });

  test('after the database connections are cut, phones are told to catch up and hints flow again', async () => {
    const socket = await listen(second.origin, await server.phoneOf('mate'));
    const other = await listen(server.origin, await server.phoneOf('tech7'));
    const caughtUp = Promise.all([socket, other].map((each) => once(each, LIVE.inboxChanged)));
    const { pool } = connect(server.backend.settings.databaseUrl);
    await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await pool.end();
    await caughtUp;
    await Promise.all([once(socket, LIVE.inboxChanged), writeTo(server, 'mate')]);
    expect(socket.connected).toBe(true);
  });

  test('a server stops with a phone connected, and the phone keeps trying', async () => {
    const third = await startSecondServer(server.backend);
    const socket = await listen(third.origin, await server.phoneOf('mate'));
    await Promise.all([once(socket, 'disconnect'), third.stop()]);
    expect(socket.active).toBe(true);
  });
});
