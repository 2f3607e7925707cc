import type { FastifyError, FastifyInstance } from 'fastify';

export const loggerOptions = (level: string) => ({
  level,
  serializers: {
    // Drivers hang rows, queries and connection settings on their errors. None may reach a log.
    err: ({ name, code, message, stack = '' }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});

/** Logs each request by its route's pattern, since an address can hold what a user searched for. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime });
  });
}
