import cors from '@fastify/cors';
import type { Backend } from '@pindocket/server/backend';
import { buildServer } from '@pindocket/server/buildServer';

/**
 * The real server, listening and opened to the browser preview, which comes from another origin.
 * Cookies stay out, so another site's page still cannot use the console's session.
 */
export async function startPreviewServer(backend: Backend) {
  const server = await buildServer(backend);
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Content-Range', 'Content-Disposition'],
    maxAge: 86_400,
  });
  const { host, port } = backend.settings;
  return {
    origin: await server.listen({ host, port }),
    async stop() {
      const closed = server.close();
      // A browser keeps spare connections open, and closing would wait for them.
      const cutter = setInterval(() => server.server.closeAllConnections(), 50);
      await closed.finally(() => clearInterval(cutter));
    },
  };
}
