import { once } from 'node:events';
import { createServer } from 'node:http';
import { Problem, routes } from '@pindocket/contract';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { UnreachableError, connectClient, onReachability, request } from '../../app/src/api/client';

const SIGN_IN_PAGE = '<html><body>Accept the terms to use the guest Wi-Fi</body></html>';

const page = (status) => (_, reply) =>
  reply.writeHead(status, { 'content-type': 'text/html' }).end(SIGN_IN_PAGE);
const json = (status, body) => (_, reply) =>
  reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const redirect = (incoming, reply) =>
  incoming.url === '/portal'
    ? page(200)(incoming, reply)
    : reply.writeHead(302, { location: '/portal' }).end();

const answer = vi.fn();
const onSessionEnded = vi.fn();
const heard = vi.fn();
const server = createServer(answer);
let host;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  host = `127.0.0.1:${server.address().port}`;
  return onReachability(heard);
});
afterAll(() => void server.close());
beforeEach(() => {
  vi.resetAllMocks();
  connectClient({ origin: `http://${host}`, token: 'first', onSessionEnded });
});

test("the app's client sends its token and key, and gives the checked answer", async () => {
  answer.mockImplementation(json(200, { ok: true }));
  await expect(request(routes.endSession, { idempotencyKey: 'key-1' })).resolves.toEqual({
    ok: true,
  });
  expect(answer.mock.calls[0][0].headers).toMatchObject({
    authorization: 'Bearer first',
    'idempotency-key': 'key-1',
  });
  expect(heard.mock.calls).toEqual([[true]]);
});

test.each([
  ['a sign-in page', page(200)],
  ['a sign-in page sent as a 401', page(401)],
  ['a redirect to a sign-in page', redirect],
  ["another system's JSON", json(200, { captive: true })],
  ["another system's 401", json(401, { code: 'portal', message: 'Sign in' })],
  ["a proxy's error page", page(502)],
  ['a dropped connection', (incoming) => incoming.socket.destroy()],
])('%s counts as offline and leaves the session alone', async (_, handler) => {
  answer.mockImplementation(handler);
  await expect(request(routes.getConfig, {})).rejects.toBeInstanceOf(UnreachableError);
  expect(heard.mock.calls).toEqual([[false]]);
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a failed TLS handshake counts as offline', async () => {
  connectClient({ origin: `https://${host}`, token: 'first', onSessionEnded });
  await expect(request(routes.getConfig, {})).rejects.toBeInstanceOf(UnreachableError);
  expect(heard.mock.calls).toEqual([[false]]);
});

test('a request that the app gave up says nothing about the connection', async () => {
  const controller = new AbortController();
  answer.mockImplementation(() => controller.abort());
  await expect(request(routes.getConfig, { signal: controller.signal })).rejects.toThrow();
  expect(heard).not.toHaveBeenCalled();
});

test("the installation's 401 ends the session", async () => {
  answer.mockImplementation(json(401, new Problem('session_ended')));
  await expect(request(routes.getConfig, {})).rejects.toMatchObject({ code: 'session_ended' });
  expect(onSessionEnded).toHaveBeenCalledOnce();
});

test('a late 401 for an earlier session does not end the next one', async () => {
  answer.mockImplementation(json(401, new Problem('session_ended')));
  const late = request(routes.getConfig, {});
  connectClient({ origin: `http://${host}`, token: 'second', onSessionEnded });
  await expect(late).rejects.toBeInstanceOf(Problem);
  expect(onSessionEnded).not.toHaveBeenCalled();
});
