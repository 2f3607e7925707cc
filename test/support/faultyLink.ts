import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Problem } from '@pindocket/contract';

const SIGN_IN_PAGE = '<html><body>Sign in to Guest Wi-Fi</body></html>';

const page = (status) => (reply) =>
  reply.writeHead(status, { 'content-type': 'text/html' }).end(SIGN_IN_PAGE);
const redirect = (scheme) => (reply, host) =>
  reply.writeHead(302, { location: `${scheme}://${host}/sign-in` }).end();
const problem = (code) => (reply) => {
  const answer = new Problem(code);
  reply.writeHead(answer.status, { 'content-type': 'application/json' });
  reply.end(JSON.stringify(answer));
};
const hangUp = (reply) => reply.destroy();

/** What each fault answers, and whether the server has done the work by then. */
const FAULTS = {
  'dropped request': { answer: hangUp },
  'dropped reply': { answer: hangUp, arrives: true },
  'database down': { answer: problem('database_unavailable') },
  'error after the commit': { answer: problem('server_error'), arrives: true },
  'gateway timeout': { answer: page(504), arrives: true },
  'sign-in page': { answer: page(200) },
  'sign-in page as a 401': { answer: page(401) },
  'redirect to a sign-in page': { answer: redirect('http') },
  'failed TLS handshake': { answer: redirect('https') },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** A loopback proxy between a phone and a test server, which fails whichever requests it is told to. */
export async function startFaultyLink(serverOrigin) {
  const link = {
    origin: '',
    /** `{url, bytes}` for each request that reached the server, counting both bodies. */
    traffic: [],
    /** Gives a fault's name, or nothing to let the request through. */
    faultOf: (_request) => undefined,
    /** May keep the server's reply back for a while. */
    beforeReply: async (_request) => undefined,
  };

  async function carry(incoming, reply) {
    const { url, method, headers } = incoming;
    const sent = await buffer(incoming);
    const fault = url === '/sign-in' ? FAULTS['sign-in page'] : FAULTS[link.faultOf(incoming)];
    if (fault && !fault.arrives) return fault.answer(reply, headers.host);
    const [answer] = await once(
      request(serverOrigin + url, { method, headers }).end(sent),
      'response',
    );
    const received = await buffer(answer);
    link.traffic.push({ url, bytes: sent.length + received.length });
    await link.beforeReply(incoming);
    if (fault) return fault.answer(reply, headers.host);
    reply.writeHead(answer.statusCode, answer.headers).end(received);
  }

  const proxy = createServer((incoming, reply) =>
    carry(incoming, reply).catch(() => reply.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.origin = `http://127.0.0.1:${proxy.address().port}`;
  return Object.assign(link, { stop: () => proxy.close().closeAllConnections() });
}
