import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { runInPreview } from '@pindocket/dev/tools';
import Fastify from 'fastify';

/** Serves the preview's production web build from a folder, and exports it there if it is missing. */
export async function servePreview(folder: string) {
  if (!existsSync(join(folder, 'index.html'))) {
    await runInPreview('expo', ['export', '--platform', 'web', '--output-dir', folder]);
  }
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: folder, maxAge: '1h' });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
