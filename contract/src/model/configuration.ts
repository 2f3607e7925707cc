import { isTimeZone } from '../rules/days';
import * as z from '../zod';
import { basemapSchema, layoutSchema } from './layout';
import { keySchema, nameSchema, textSchema } from './primitives';
import { qrRouteSchema } from './qrRoute';
import { roleSchema } from './role';
import { scheduleSchema } from './schedule';
import { serviceConfigSchema, serviceDefSchema } from './service';
import { userSchema } from './user';

/** Everything that the administrator sets, apart from the plans' pictures. */
export const configurationSchema = z.strictObject({
  name: nameSchema,
  timeZone: z.string().refine(isTimeZone, 'Use a time zone such as Europe/London'),
  services: z.array(serviceDefSchema).max(100),
  roles: z.array(roleSchema).max(200),
  users: z.array(userSchema),
  qrRoutes: z.array(qrRouteSchema).max(100),
  schedules: z.array(scheduleSchema).max(200),
  basemap: basemapSchema.nullable(),
});
export type Configuration = z.infer<typeof configurationSchema>;

/**
 * A change to the configuration. A section that is present replaces the stored one, and one that
 * is absent stays. Users are the exception: they are added or updated by ID, and never removed.
 */
export const configurationChangeSchema = configurationSchema.partial();
export type ConfigurationChange = z.infer<typeof configurationChangeSchema>;

const filePlanSchema = z
  .strictObject({
    id: keySchema,
    name: nameSchema,
    /** A path from the configuration file's folder. */
    file: textSchema(1000).optional(),
    /** The picture itself, as the console's download holds it. */
    picture: z.base64().optional(),
  })
  .refine(({ file, picture }) => !file !== !picture, 'Give either "file" or "picture"');

/** The file that `admin apply` reads. */
export const configurationFileSchema = configurationChangeSchema.extend({
  plans: z.array(filePlanSchema).optional(),
});
export type ConfigurationFile = z.input<typeof configurationFileSchema>;

/** What `GET /config` gives one user. */
export const userConfigSchema = z.object({
  /** Grows with every change to the configuration, its users or its plans. */
  version: z.int(),
  installation: z.object({ domainId: z.string(), name: z.string(), timeZone: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), role: z.string(), admin: z.boolean() }),
  services: z.array(serviceConfigSchema),
  qrRoutes: z.array(qrRouteSchema),
  layouts: z.array(layoutSchema),
  basemap: basemapSchema.nullable(),
});
export type UserConfig = z.infer<typeof userConfigSchema>;
