import { buildServer } from '@pindocket/server/buildServer';
import { openBackend } from '@pindocket/server/openBackend';

/** Another server of the same installation, which shares nothing with the first but its database. */
export async function startSecondServer({ settings }) {
  const backend = await openBackend(settings);
  const app = await buildServer(backend);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    origin,
    backend,
    async stop() {
      await app.close();
      await backend.close();
    },
  };
}
