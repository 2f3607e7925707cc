import { readInvitationLink, routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { apiClient } from '../support/apiClient';
import { readQrCodes } from '../support/readQrCodes';
import { codeIn, startTestServer } from '../support/testServer';

let server, admin;
beforeAll(async () => {
  server = await startTestServer('postgres', { env: { LOG_LEVEL: 'silent' } });
  admin = await server.consoleOf('admin');
});
afterAll(() => server.stop());

const ask = (userId) => server.stranger.send(routes.requestConsoleCode, { body: { userId } });
const signIn = (userId, code, headers) =>
  server.stranger.send(routes.signInToConsole, { body: { userId, code }, headers });

async function codeFor(userId) {
  server.mailbox.length = 0;
  await ask(userId);
  return codeIn(await vi.waitUntil(() => server.mailbox[0]?.text, 10_000));
}

async function change(sections) {
  const { version } = await admin.ok(routes.getConfiguration);
  return admin.send(routes.changeConfiguration, { body: { version, ...sections } });
}

describe('signing in to the console', () => {
  test('a code works once, and gives a cookie that scripts and other sites cannot use', async () => {
    const code = await codeFor('Admin ');
    const cookie = (await signIn('admin', code.toLowerCase())).headers.get('set-cookie');
    expect(cookie.split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Max-Age=43200']),
    );
    expect((await signIn('admin', code)).status).toBe(401);

    const browser = apiClient(server.origin, { cookie: cookie.split(';')[0] });
    expect((await browser.ok(routes.getConfig)).user).toMatchObject({ id: 'admin', admin: true });
    await browser.ok(routes.endSession);
    expect((await browser.send(routes.getConfig)).status).toBe(401);
  });

  test('asking for a code answers alike for anyone, and mails only those who may come in', async () => {
    server.mailbox.length = 0;
    for (const userId of ['nobody', 'tech7', 'dispatcher']) {
      expect(await ask(userId)).toMatchObject({ status: 200, body: { ok: true } });
    }
    await vi.waitUntil(() => server.mailbox.length, 10_000);
    expect(server.mailbox.map(({ to }) => to)).toEqual(['dispatcher@plant-a.example']);
  });

  test('a stalled or failing mail server does not give away that a user exists', async () => {
    let fail;
    const send = vi.spyOn(server.backend.mail, 'send');
    send.mockImplementationOnce(() => new Promise((_, reject) => (fail = reject)));
    expect((await ask('admin')).status).toBe(200);
    await vi.waitUntil(() => fail, 10_000);
    fail(new Error('Connection refused'));
    expect(await codeFor('admin')).toBeTruthy();
  });

  test("the console's and the phone's codes do not open each other's door", async () => {
    expect((await signIn('admin', await server.invite('admin'))).status).toBe(401);
    const body = {
      domainId: 'plant-a',
      userId: 'admin',
      deviceId: 'd',
      code: await codeFor('admin'),
    };
    expect((await server.stranger.send(routes.register, { body })).status).toBe(401);
  });

  test('guesses and requests are limited, whether or not the user exists', async () => {
    const code = await codeFor('dispatcher');
    for (const attempt of [
      () => ask('ghost'),
      () => signIn('ghost', 'X'),
      () => signIn('dispatcher', 'X'),
    ]) {
      const answers = await Promise.all(Array.from({ length: 12 }, attempt));
      expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
    }
    expect((await signIn('dispatcher', code)).status).toBe(429);
  });

  test("administration is closed to a dispatcher, and to an administrator's phone", async () => {
    const [dispatcher, phone] = [
      await server.consoleOf('dispatcher'),
      await server.phoneOf('admin'),
    ];
    for (const route of [routes.getConfiguration, routes.listDevices, routes.takeStarter]) {
      expect((await dispatcher.send(route)).status).toBe(403);
      expect((await phone.send(route)).status).toBe(401);
    }
  });
});

describe('changing the configuration', () => {
  test('what is downloaded goes back in unchanged', async () => {
    const { configuration } = await admin.ok(routes.getConfiguration);
    expect((await change(configuration)).body.configuration).toEqual(configuration);
  });

  test('of two changes made from one version, one wins and the other is told', async () => {
    const { version } = await admin.ok(routes.getConfiguration);
    const answers = await Promise.all(
      ['North', 'South'].map((name) =>
        admin.send(routes.changeConfiguration, { body: { version, name } }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await admin.ok(routes.getConfiguration)).toEqual(
      answers.find(({ status }) => status === 200).body,
    );
  });

  test('mistakes of form and of meaning both come back by path, and change nothing', async () => {
    const before = await admin.ok(routes.getConfiguration);
    const [jobs, assets] = before.configuration.services;
    const faultsOf = async (parts) =>
      (await change({ services: [{ ...jobs, ...parts }, assets] })).body.fields;
    expect(await faultsOf({ idPrefix: '1' })).toEqual({
      'services.0.idPrefix': 'Use 1 to 8 capital letters',
    });
    expect(
      await faultsOf({ fields: jobs.fields.filter(({ key }) => key !== 'due') }),
    ).toMatchObject({
      'services.0.presetFilters.1.conditions.0': 'Jobs has no field "due"',
    });
    expect(await admin.ok(routes.getConfiguration)).toEqual(before);
  });

  test('the last administrator cannot be disabled', async () => {
    const { body } = await change({
      users: [{ id: 'admin', name: 'Ada', admin: true, disabled: true }],
    });
    expect(body.code).toBe('last_administrator');
  });

  test('the starter fills an empty installation, and never replaces services', async () => {
    expect((await admin.send(routes.takeStarter)).status).toBe(409);
    const users = [{ id: 'first', name: 'First', admin: true, roles: ['porter'] }];
    const empty = await startTestServer('memory', {
      configuration: { users, roles: [{ id: 'porter', name: 'Porter' }] },
    });
    const { configuration } = await (
      await empty.consoleOf('first')
    )
      .ok(routes.takeStarter)
      .finally(empty.stop);
    expect(configuration.services.map(({ id }) => id)).toContain('work-orders');
    expect(configuration.users).toMatchObject(users);
  });
});

describe('invitations and devices', () => {
  test('the code and its QR picture go to the user, and never to the console', async () => {
    const invite = (channel) =>
      admin.ok(routes.inviteUser, { params: { id: 'tech7' }, body: { channel } });
    expect(await invite('mail')).toEqual({ channel: 'mail' });
    const [{ text, attachments }] = server.mailbox;
    const [link] = await readQrCodes(attachments[0].content);
    expect(readInvitationLink(link)).toEqual({
      domainId: 'plant-a',
      userId: 'tech7',
      code: codeIn(text),
    });
    expect(await invite('sms')).toEqual({ channel: 'sms' });
    expect(server.mailbox[0]).toEqual({
      to: '+447700900107',
      text: expect.stringContaining('pindocket://register'),
    });
  });

  test('a device shows its last position, and revoking it signs out that phone alone', async () => {
    const [lost, kept] = [await server.phoneOf('mate'), await server.phoneOf('mate')];
    await lost.ok(routes.reportPositions, {
      body: { positions: [{ lat: 51.5, lng: -0.1, accuracy: 8, ageMs: 0 }] },
    });
    const { devices } = await admin.ok(routes.listDevices);
    const located = devices.filter(({ position }) => position);
    expect(located).toMatchObject([
      { userName: 'Émile Roux', position: { lat: 51.5, accuracy: 8 } },
    ]);

    await admin.ok(routes.revokeDevice, { params: located[0] });
    expect((await lost.send(routes.getConfig)).status).toBe(401);
    expect((await kept.send(routes.getConfig)).status).toBe(200);
    expect((await admin.send(routes.revokeDevice, { params: { id: 'nonsense' } })).status).toBe(
      404,
    );
  });
});
