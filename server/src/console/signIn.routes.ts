import { normaliseSignInName, routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { CONSOLE_COOKIE } from '../sessions/authenticate';
import { limitAttempts, redeemCode } from '../sessions/codes';
import { sendConsoleCode } from './signIn';

const SESSION_MS = 12 * 3_600_000;

export function serveSignIn(api: Api): void {
  const { app, backend, installations } = api;
  const sending = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => void (await Promise.all(sending)));

  api.handle(routes.requestConsoleCode, async ({ body: { userId } }, { request }) => {
    await limitAttempts(backend.stores, `asking ${request.ip} ${normaliseSignInName(userId)}`);
    // Not awaited: the time that sending takes, or its failure, would tell who exists.
    const delivery = sendConsoleCode(backend, await installations.current(), userId)
      .catch((err: unknown) => app.log.error({ err }, 'A sign-in code was not sent'))
      .finally(() => sending.delete(delivery));
    sending.add(delivery);
    return { ok: true as const };
  });

  api.handle(routes.signInToConsole, async ({ body }, { request, reply }) => {
    const token = await redeemCode(backend.stores, await installations.current(), {
      ...body,
      kind: 'console',
      deviceId: 'console',
      clientAddress: request.ip,
      expiresAt: new Date(Date.now() + SESSION_MS),
    });
    const cookie = app.serializeCookie(CONSOLE_COOKIE, token, {
      httpOnly: true,
      sameSite: 'strict',
      // The browser's own word, which holds even where a proxy does not pass the protocol on.
      secure: !request.headers.origin?.startsWith('http://'),
      path: '/',
      maxAge: SESSION_MS / 1000,
    });
    reply.header('set-cookie', cookie);
    return { ok: true as const };
  });
}
