import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { API_PREFIX, Problem } from '@pindocket/contract';
import type { FastifyInstance } from 'fastify';
import { newToken } from '../sessions/secrets';

const BUILD = join(
  createRequire(import.meta.url).resolve('@pindocket/console/package.json'),
  '../dist',
);

/** Where the console's `vite.config.ts` leaves room for a nonce. */
const NONCE_MARK = '__CSP_NONCE__';

const policyWith = (nonce: string) =>
  [
    "default-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');

/** Serves the console's build: its files by name, and its one page at every other address. */
export async function servePages(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(BUILD, 'static'),
    prefix: '/static/',
    decorateReply: false,
    immutable: true,
    maxAge: '1y',
  });

  app.get('/*', { schema: { hide: true } }, async (request, reply) => {
    if (request.url.startsWith(`${API_PREFIX}/`)) throw new Problem('not_found');
    const page = await readFile(join(BUILD, 'index.html'), 'utf8').catch(() => {
      throw new Problem('not_found', { message: 'The console is not built. Run `npm run build`' });
    });
    const nonce = newToken();
    return reply
      .type('text/html; charset=utf-8')
      .headers({
        'content-security-policy': policyWith(nonce),
        'cache-control': 'no-store',
        'referrer-policy': 'same-origin',
        'x-content-type-options': 'nosniff',
      })
      .send(page.replaceAll(NONCE_MARK, nonce));
  });
}
