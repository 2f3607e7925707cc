import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { readHeldItems, readHeldWork, unavailableAmong } from './heldItems';
import { listHoldings } from './holdings';

export function serveOffline(api: Api): void {
  api.handle(routes.getTime, () => ({ now: new Date().toISOString() }));

  api.handle(routes.getManifest, async ({ body }, call) => ({
    holdings: await listHoldings(call, body.tags),
    unavailable: await unavailableAmong(call, body.seen),
    configVersion: call.actor.installation.version,
    now: new Date().toISOString(),
  }));

  api.handle(routes.getHeldItems, async ({ params, body }, call) => ({
    items: await readHeldItems(call, params.id, body.sequences),
  }));

  api.handle(routes.getHeldWork, async ({ params, body }, call) => ({
    details: await readHeldWork(call, params.id, body.sequences),
  }));
}
