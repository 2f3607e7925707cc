import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';

export function servePositions(api: Api): void {
  api.handle(routes.reportPositions, async ({ body }, { stores, session }) => {
    const { ageMs, ...latest } = body.positions.reduce((a, b) => (b.ageMs <= a.ageMs ? b : a));
    await stores.positions.keepLatest({
      ...latest,
      userId: session.userId,
      sessionId: session.id,
      at: new Date(Date.now() - ageMs),
    });
    return { ok: true as const };
  });

  api.handle(routes.erasePosition, async (_, { stores, session }) => {
    await stores.positions.erase(session.userId);
    return { ok: true as const };
  });
}
