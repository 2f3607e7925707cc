import { Problem, normaliseSignInName, routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { redeemCode } from './codes';
import { revokeSessions } from './sessions';

export function serveSessions(api: Api): void {
  const { stores, settings } = api.backend;

  api.handle(routes.register, async ({ body: { domainId, ...body } }, { request }) => {
    if (normaliseSignInName(domainId) !== settings.domainId) {
      throw new Problem('installation_not_found');
    }
    const claim = { ...body, kind: 'phone', clientAddress: request.ip } as const;
    return { sessionToken: await redeemCode(stores, await api.installations.current(), claim) };
  });

  api.handle(routes.endSession, async (_, { session }) => {
    await revokeSessions(stores, { id: session.id });
    return { ok: true as const };
  });
}
