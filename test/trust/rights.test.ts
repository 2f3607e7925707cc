import { routes } from '@pindocket/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { FILTERS, HIDES, ROUTE_RULES, entitledClient } from './routeRules';
import { SECRET, buildWorld } from './world';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.configure({
    users: [
      { id: 'idle-dispatcher', name: 'Has no services', roles: ['dispatcher'] },
      { id: 'reading-dispatcher', name: 'Only reads', roles: ['dispatcher', 'viewer'] },
    ],
  });
});
afterAll(() => server.stop());

test('every route has a rule, and the server serves exactly those routes', async () => {
  expect(Object.keys(ROUTE_RULES).sort()).toEqual(Object.keys(routes).sort());
  const { paths } = await (await fetch(`${server.origin}/api/openapi.json`)).json();
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(served.sort()).toEqual(
    Object.values(routes)
      .map(({ method, path }) => `${method} /api${path}`)
      .sort(),
  );
});

describe.each(Object.entries(ROUTE_RULES))('%s', (name, rule) => {
  const route = routes[name];
  const inConsole = rule.access === 'dispatch' || rule.access === 'admin';
  const signIn = (userId) => (inConsole ? server.consoleOf(userId) : server.phoneOf(userId));
  const [withNoRight, excluded, reader] = inConsole
    ? ['idle-dispatcher', 'dispatcher', 'reading-dispatcher']
    : ['newcomer', 'requester', 'viewer'];

  let world, request;
  beforeAll(async () => {
    world = await buildWorld(server);
    request = await rule.request(world);
  });
  const statusFor = async (client, input = request) =>
    (await (await client).send(route, input)).status;

  if (rule.access !== 'public') {
    test('needs a live session of the right kind', async () => {
      expect(await statusFor(server.stranger)).toBe(401);
      const revoked = await entitledClient(server, rule);
      await revoked.ok(routes.endSession);
      expect(await statusFor(revoked)).toBe(401);
      if (inConsole) expect(await statusFor(server.phoneOf('admin'))).toBe(401);
      if (rule.access === 'phone') expect(await statusFor(server.consoleOf('admin'))).toBe(401);
      if (rule.access === 'admin') expect(await statusFor(signIn('dispatcher'))).toBe(403);
    });
  }

  if (rule.guard === HIDES || rule.guard === FILTERS) {
    test.each([withNoRight, excluded])(`${rule.guard} for the %s`, async (userId) => {
      const { status, body } = await (await signIn(userId)).send(route, request);
      expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toContain(SECRET);
      expect(rule.guard === HIDES ? [404] : [200, 400, 404]).toContain(status);
    });
  }

  if (rule.writes) {
    test('refuses someone who may only read', async () => {
      expect([403, 404]).toContain(await statusFor(signIn(reader)));
    });
  }

  if (rule.hasChild) {
    test("does not reach another item's child", async () => {
      const params = { ...request.params, id: world.requestersJob.id };
      expect(await statusFor(signIn('requester'), { ...request, params })).toBe(404);
    });
  }

  test('serves the same request to someone with every right', async () => {
    expect(route.access).toBe(rule.access);
    expect(await statusFor(entitledClient(server, rule))).toBe(rule.succeedsWith ?? 200);
  });
});
