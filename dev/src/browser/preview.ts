import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import { runInPreview } from '../tools';

/** Exports the preview's production web build, and gives its folder. One in PREVIEW_DIR is reused. */
export async function exportPreview(defaultFolder: string): Promise<string> {
  const kept = process.env.PREVIEW_DIR;
  const folder = resolve(kept || defaultFolder);
  if (!kept || !existsSync(join(folder, 'index.html'))) {
    await runInPreview('expo', ['export', '--platform', 'web', '--output-dir', folder]);
  }
  return folder;
}

export async function servePreview(folder: string, ...beside: FastifyPluginAsync[]) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: folder, maxAge: '1h' });
  for (const plugin of beside) await server.register(plugin);
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
