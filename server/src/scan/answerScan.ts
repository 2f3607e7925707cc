import { type FindScanned, type RouteAnswer, resolveScan, type routes } from '@pindocket/contract';
import { detailsOfOne } from '../items/details';
import { findReadable } from '../items/findReadable';
import { presentItem } from '../items/presentItems';
import { openService, readableIn } from '../rights/access';
import type { Work } from '../rights/actor';

const findWithinRights =
  (work: Work): FindScanned =>
  async (service, by, key) => {
    if (by === 'id') return (await findReadable(work, [key])).get(key);
    const tagged = { ...readableIn(work.actor, service), tagKeys: [key] };
    return (await work.stores.items.list(tagged, { limit: 1 }))[0];
  };

export async function answerScan(
  work: Work,
  text: string,
  lookupServiceId?: string,
): Promise<RouteAnswer<typeof routes.resolveScan>> {
  const { actor } = work;
  const { qrRoutes } = actor.installation.configuration;
  const scope = { services: [...actor.services.values()], qrRoutes, lookupServiceId };
  const target = await resolveScan(text, scope, findWithinRights(work));
  if (!target || target.kind === 'openService') return { target };

  const service = openService(actor, target.item.serviceId);
  const details = lookupServiceId ? undefined : await detailsOfOne(work, service, target.item);
  const item = details?.item ?? (await presentItem(work, service, target.item));
  return { target: { ...target, item }, details };
}
