import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { INVITATION_ADDRESS } from '@pindocket/contract';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Set it to the address of PostgreSQL, such as postgres://user:password@host/pindocket')
    .regex(/^postgres(ql)?:\/\//, 'Start it with postgres://'),
  DOMAIN_ID: z.string().trim().toLowerCase().default('localhost'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Use a port number').int().min(0).max(65535).default(4000),
  MEDIA_DIR: z.string().default('.data/media'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use smtp://… or smtps://…' }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: z.url({ protocol: /^https?$/, error: "Use the gateway's https address" }).optional(),
  SMS_TOKEN: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  CODE_LIFETIME_HOURS: z.coerce.number('Use a number of hours').positive().default(72),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = ReturnType<typeof parseSettings>;

export function parseSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error([...lines, 'See .env.example for every setting.'].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    domainId: data.DOMAIN_ID,
    host: data.HOST,
    port: data.PORT,
    mediaDir: resolve(data.MEDIA_DIR),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Pindocket <pindocket@${data.DOMAIN_ID.replace(/:\d+$/, '')}>`,
    smsUrl: data.SMS_URL,
    smsToken: data.SMS_TOKEN,
    trustProxy: data.TRUST_PROXY,
    codeLifetimeHours: data.CODE_LIFETIME_HOURS,
    logLevel: data.LOG_LEVEL,
    invitationAddress: INVITATION_ADDRESS,
  };
}

/** The process's environment, with `.env` filling its gaps. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return parseSettings(process.env);
}
