import { Problem, type RouteInput, normaliseSignInName, routes } from '@pindocket/contract';
import { type Connection, request } from './client';

/** Trades a code for a token, once the address has shown itself to be the installation meant. */
export async function redeemCode(
  origin: string,
  body: RouteInput<typeof routes.register>['body'],
): Promise<string> {
  const via = { origin };
  const installation = await request(routes.getInstallation, { via }).catch(() => null);
  if (!installation || normaliseSignInName(installation.domainId) !== body.domainId) {
    throw new Problem('installation_not_found');
  }
  return (await request(routes.register, { via, body })).sessionToken;
}

export const fetchConfig = (via?: Connection) => request(routes.getConfig, { via });

export const revokeSession = (via: Connection) => request(routes.endSession, { via });
