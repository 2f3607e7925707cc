import cookie from '@fastify/cookie';
import { API_PREFIX, type ParsedInput, type Route, type RouteAnswer } from '@pindocket/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Backend } from '../backend';
import { OutdatedConfiguration } from '../configuration/configuration.store';
import { type InstallationCache, cacheInstallation } from '../configuration/installation';
import { repeatKeyOf, writeOnce } from '../repeats/writeOnce';
import type { Work } from '../rights/actor';
import { type Caller, authenticate } from '../sessions/authenticate';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A signed-in request. It is a `Work` too, so a handler passes it straight to a rule that reads. */
export interface Call extends Exchange, Work, Caller {
  /** Runs a rule in one transaction, and only once for each `Idempotency-Key`. */
  write<Answer>(rule: (work: Work) => Promise<Answer>): Promise<Answer>;
}

type Handler<R extends Route> = (
  input: ParsedInput<R>,
  call: R['access'] extends 'public' ? Exchange : Call,
) => Promise<RouteAnswer<R> | FastifyReply> | RouteAnswer<R> | FastifyReply;

export interface Api {
  app: FastifyInstance;
  backend: Backend;
  installations: InstallationCache;
  /** Serves one route of the contract, behind its access rule and its schemas. */
  handle<R extends Route>(route: R, handler: Handler<R>): void;
}

function schemaOf({ summary, params, query, body, response }: Route) {
  return {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}

/** A client may send every parameter, as in `?search=&cursor=`, and fill only some. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export async function createApi(app: FastifyInstance, backend: Backend): Promise<Api> {
  const { stores } = backend;
  const installations = cacheInstallation(stores);
  await app.register(cookie, { hook: false });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by the same schemas, and the API tests check every answer against them.
  app.setSerializerCompiler(() => JSON.stringify);

  function callOf(
    { access }: Route,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Exchange | Call {
    const caller = request.getDecorator<Caller | null>('caller');
    if (!caller) return { request, reply };
    const { actor, session } = caller;
    async function write<Answer>(
      rule: (work: Work) => Promise<Answer>,
      writer = actor,
    ): Promise<Answer> {
      try {
        return await writeOnce({ stores, actor: writer }, repeatKeyOf(request), rule);
      } catch (error) {
        if (!(error instanceof OutdatedConfiguration)) throw error;
        return write(rule, (await authenticate(request, access, stores, installations)).actor);
      }
    }
    return { request, reply, stores, actor, session, write };
  }

  return {
    app,
    backend,
    installations,
    handle(route, handler) {
      app.route({
        method: route.method,
        url: API_PREFIX + route.path,
        schema: schemaOf(route),
        config: { route },
        // Before the body is read, so a stranger's upload costs nothing.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
          if (route.query) request.query = withoutBlanks(request.query as object);
          if (route.access === 'public') return;
          const caller = await authenticate(request, route.access, stores, installations);
          request.setDecorator('caller', caller);
        },
        async handler(request, reply) {
          const { params, query, body } = request;
          const call = callOf(route, request, reply);
          return handler(...([{ params, query, body }, call] as Parameters<typeof handler>));
        },
      });
    },
  };
}
