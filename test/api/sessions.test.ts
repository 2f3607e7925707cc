import { readInvitationLink, routes } from '@pindocket/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { apiClient } from '../support/apiClient';
import { site } from '../support/site';
import { BACKENDS, startTestServer } from '../support/testServer';

describe.each(BACKENDS)('registration on %s', (kind) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer(kind, { env: { TRUST_PROXY: '127.0.0.1' } });
  });
  afterEach(() => vi.useRealTimers());
  afterAll(() => server.stop());

  const register = (userId, code, { domainId = 'plant-a', from = '127.0.0.2' } = {}) =>
    server.stranger.send(routes.register, {
      body: { domainId, userId, code, deviceId: 'phone-1' },
      headers: { 'x-forwarded-for': from },
    });
  const phoneWith = ({ body }) =>
    apiClient(server.origin, { authorization: `Bearer ${body.sessionToken}` });

  test('the installation names itself to anyone', async () => {
    expect(await server.stranger.ok(routes.getInstallation)).toEqual({
      domainId: 'plant-a',
      name: 'Plant A',
    });
  });

  test("a mailed code registers once, despite the keyboard's capitals and spaces", async () => {
    const code = await server.invite('tech7');
    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
    expect(readInvitationLink(server.mailbox[0].text)).toEqual({
      domainId: 'plant-a',
      userId: 'tech7',
      code,
    });

    const answer = await register('Tech7 ', `${code.toLowerCase()}\r\n`, { domainId: 'Plant-a ' });
    expect((await phoneWith(answer).ok(routes.getConfig)).user.id).toBe('tech7');
    expect((await register('tech7', code)).status).toBe(401);
  });

  test('a code can go by SMS', async () => {
    const code = await server.invite('tech7', 'sms');
    expect(server.mailbox[0].to).toBe('+447700900107');
    expect((await register('tech7', code)).status).toBe(200);
  });

  test("a wrong code, another's code and an unknown user look alike", async () => {
    const code = await server.invite('mate');
    const answers = [
      await register('mate', 'AAAA-AAAA-AAAA'),
      await register('viewer', code),
      await register('nobody', code),
    ];
    for (const { status, body } of answers)
      expect([status, body.message]).toEqual([401, 'Code not recognised']);
  });

  test('a wrong domain is not found, and spends no code', async () => {
    const code = await server.invite('mate');
    const { status, body } = await register('mate', code, { domainId: 'plant-b' });
    expect([status, body.message]).toEqual([404, 'Installation not found']);
    expect((await register('mate', code)).status).toBe(200);
  });

  test('a code expires', async () => {
    const code = await server.invite('mate');
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 73 * 3_600_000 });
    expect((await register('mate', code)).status).toBe(401);
  });

  test('of 50 registrations racing on one code, one wins', async () => {
    const code = await server.invite('viewer');
    const racers = Array.from({ length: 50 }, (_, index) =>
      register('viewer', code, { from: `127.0.1.${index}` }),
    );
    expect((await Promise.all(racers)).map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(49).fill(401),
    ]);
  });

  test('failed attempts are limited by user and address together', async () => {
    const code = await server.invite('requester');
    for (let attempt = 0; attempt < 10; attempt++) await register('requester', 'AAAA-AAAA-AAAA');
    expect((await register('requester', code)).status).toBe(429);
    expect((await register('newcomer', await server.invite('newcomer'))).status).toBe(200);
    expect((await register('requester', code, { from: '127.0.0.3' })).status).toBe(200);
  });

  test('ending a session, or disabling its user, takes effect at once and for good', async () => {
    const [first, second] = await Promise.all(['mate', 'mate'].map(server.phoneOf));
    await first.ok(routes.endSession);
    expect((await first.send(routes.getConfig)).status).toBe(401);
    expect((await second.send(routes.getConfig)).status).toBe(200);

    const mate = site().users.find(({ id }) => id === 'mate');
    await server.configure({ users: [{ ...mate, disabled: true }] });
    await server.configure({ users: [mate] });
    expect((await second.send(routes.getConfig)).status).toBe(401);
  });
});
