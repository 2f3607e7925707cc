import { LIMITS } from '../limits';
import { userConfigSchema } from '../model/configuration';
import { nameSchema, okSchema, textSchema } from '../model/primitives';
import { personSchema } from '../model/user';
import * as z from '../zod';
import { defineRoutes } from './route';

export const sessionRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server reaches its database',
    access: 'public',
    response: okSchema,
  },
  getInstallation: {
    method: 'GET',
    path: '/installation',
    summary: 'Names the installation, so that a phone knows where it sends a code',
    access: 'public',
    response: z.object({ domainId: z.string(), name: z.string() }),
  },
  register: {
    method: 'POST',
    path: '/register',
    summary: 'Trades a registration code for a session',
    access: 'public',
    body: z.object({
      domainId: textSchema(260).min(1, 'Required'),
      userId: nameSchema,
      deviceId: nameSchema,
      deviceName: nameSchema.optional(),
      code: nameSchema,
    }),
    response: z.object({ sessionToken: z.string() }),
  },
  endSession: {
    method: 'DELETE',
    path: '/session',
    summary: 'Revokes the calling session',
    access: 'member',
    response: okSchema,
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: "The configuration, cut to the user's rights, behind an ETag",
    access: 'member',
    response: userConfigSchema,
  },
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'The active users, by name, behind an ETag',
    access: 'member',
    query: z.object({ search: z.string().max(LIMITS.searchLength).optional() }),
    response: z.object({ people: z.array(personSchema) }),
  },
});
