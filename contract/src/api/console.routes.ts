import { configurationChangeSchema, configurationSchema } from '../model/configuration';
import { geoPointSchema } from '../model/item';
import { nameSchema, okSchema, timestampSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams } from './route';

export const CONSOLE_CODE_MINUTES = 15;

const channelSchema = z.enum(['mail', 'sms']);

const versionedConfigurationSchema = z.object({
  version: z.int(),
  configuration: configurationSchema,
});
export type VersionedConfiguration = z.infer<typeof versionedConfigurationSchema>;

const deviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  name: z.string().optional(),
  registeredAt: timestampSchema,
  seenAt: timestampSchema,
  /** Only while its user has tracking on. `accuracy` is in metres. */
  position: geoPointSchema
    .extend({ accuracy: z.number().nullable(), at: timestampSchema })
    .optional(),
});
export type Device = z.infer<typeof deviceSchema>;

export const consoleRoutes = defineRoutes({
  requestConsoleCode: {
    method: 'POST',
    path: '/console/codes',
    summary: 'Sends a sign-in code to a user who may open the console. It answers alike for anyone',
    access: 'public',
    body: z.object({ userId: nameSchema }),
    response: okSchema,
  },
  signInToConsole: {
    method: 'POST',
    path: '/console/session',
    summary: "Trades a sign-in code for the console's cookie",
    access: 'public',
    body: z.object({ userId: nameSchema, code: nameSchema }),
    response: okSchema,
  },
  getConfiguration: {
    method: 'GET',
    path: '/console/configuration',
    summary: 'The whole configuration, with its version',
    access: 'admin',
    response: versionedConfigurationSchema,
  },
  changeConfiguration: {
    method: 'PATCH',
    path: '/console/configuration',
    summary: 'Replaces the sections given, unless the configuration has moved on from `version`',
    access: 'admin',
    body: configurationChangeSchema.extend({ version: z.int() }),
    response: versionedConfigurationSchema,
  },
  takeStarter: {
    method: 'POST',
    path: '/console/starter',
    summary: 'Applies the starter configuration to an installation that has no services',
    access: 'admin',
    response: versionedConfigurationSchema,
  },
  inviteUser: {
    method: 'POST',
    path: '/console/users/:id/invitations',
    summary: 'Sends a user a registration code',
    access: 'admin',
    params: idParams,
    body: z.object({ channel: channelSchema.optional() }),
    response: z.object({ channel: channelSchema }),
  },
  listDevices: {
    method: 'GET',
    path: '/console/devices',
    summary: 'The registered phones, by last contact',
    access: 'admin',
    response: z.object({ devices: z.array(deviceSchema) }),
  },
  revokeDevice: {
    method: 'DELETE',
    path: '/console/devices/:id',
    summary: "Ends a phone's session",
    access: 'admin',
    params: idParams,
    response: okSchema,
  },
});
