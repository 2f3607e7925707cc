import swagger from '@fastify/swagger';
import { API_PREFIX, type Access, type Route, problemSchema } from '@pindocket/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { CONSOLE_COOKIE } from '../sessions/authenticate';
import type { Api } from './api';

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  phone: [{ phone: [] }],
  member: [{ phone: [] }, { console: [] }],
  dispatch: [{ console: [] }],
  admin: [{ console: [] }],
};

export async function serveOpenApi({ app }: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pindocket', version: '1' },
      components: {
        securitySchemes: {
          phone: { type: 'http', scheme: 'bearer' },
          console: { type: 'apiKey', in: 'cookie', name: CONSOLE_COOKIE },
        },
      },
    },
    transform(input) {
      const { route } = (input.route.config ?? {}) as { route?: Route };
      if (!route) return { url: input.url, schema: { hide: true } };
      const schema = {
        ...input.schema,
        ...(route.multipart && { consumes: ['multipart/form-data'], body: route.multipart }),
        security: SECURITY[route.access],
        response: { ...(route.response && { 200: route.response }), default: problemSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
