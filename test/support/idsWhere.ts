import { type DataItem, LIMITS, routes } from '@pindocket/contract';
import type { Site } from './browser/demoSite';

/** The sorted IDs of the items that pass a test's own check, with no filter of the server's involved. */
export async function idsWhere(site: Site, serviceId: string, check: (item: DataItem) => boolean) {
  const phone = await site.phoneOf('tech');
  const items: DataItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await phone.ok(routes.listItems, {
      params: { id: serviceId },
      query: { cursor, limit: LIMITS.pageSize },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items
    .filter(check)
    .map(({ id }) => id)
    .sort();
}
