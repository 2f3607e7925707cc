import { fastifyCookie } from '@fastify/cookie';
import { type Access, Problem } from '@pindocket/contract';
import type { FastifyRequest } from 'fastify';
import type { InstallationCache } from '../configuration/installation';
import { type Actor, actorFor, mayUseConsole } from '../rights/actor';
import type { Stores } from '../stores';
import { hashSecret } from './secrets';
import type { LiveSession, SessionKind } from './sessions.store';

export const CONSOLE_COOKIE = 'pindocket_console';

const LAST_CONTACT_PRECISION_MS = 60_000;

export interface Caller {
  actor: Actor;
  session: LiveSession;
}

interface Credential {
  kind: SessionKind;
  token: string;
}

/** Over plain HTTP, and in older browsers, only `Origin` tells which page a request comes from. */
function isFromAnotherOrigin({ headers, host }: FastifyRequest): boolean {
  const { 'sec-fetch-site': site, origin } = headers;
  return site ? site !== 'same-origin' : !!origin && !origin.endsWith(`://${host}`);
}

function credentialOf(request: FastifyRequest, access: Access): Credential | undefined {
  const { authorization, cookie } = request.headers;
  if (authorization && (access === 'phone' || access === 'member')) {
    return { kind: 'phone', token: authorization.replace(/^Bearer /i, '') };
  }
  // SameSite lets a sibling subdomain's page send the cookie, so writes check the origin as well.
  const isForeignWrite = request.method !== 'GET' && isFromAnotherOrigin(request);
  if (!cookie || access === 'phone' || isForeignWrite) return undefined;
  const token = fastifyCookie.parse(cookie)[CONSOLE_COOKIE];
  return token ? { kind: 'console', token } : undefined;
}

/** Asks the store each time, so that a revocation or a change of rights holds at once on every server. */
export async function findCaller(
  stores: Stores,
  installations: InstallationCache,
  { kind, token }: Credential,
): Promise<Caller | undefined> {
  const session = await stores.sessions.findLive(hashSecret(token));
  if (session?.kind !== kind) return undefined;
  const installation = await installations.atLeast(session.configurationVersion);
  const user = installation.activeUser(session.userId);
  if (!user || (kind === 'console' && !mayUseConsole(installation, user))) return undefined;
  if (Date.now() - session.seenAt.getTime() > LAST_CONTACT_PRECISION_MS) {
    await stores.sessions.markSeen(session.id);
  }
  return { session, actor: actorFor(installation, user, kind) };
}

export async function authenticate(
  request: FastifyRequest,
  access: Access,
  stores: Stores,
  installations: InstallationCache,
): Promise<Caller> {
  const credential = credentialOf(request, access);
  const caller = credential && (await findCaller(stores, installations, credential));
  if (!caller) throw new Problem('session_ended');
  if (access === 'admin' && !caller.actor.isAdministering) throw new Problem('not_allowed');
  return caller;
}
