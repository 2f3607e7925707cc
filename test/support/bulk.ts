import { routes } from '@pindocket/contract';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { insertItems } from '@pindocket/server/items/insertItems';
import { systemActor } from '@pindocket/server/rights/actor';

/** Stores many items in one transaction, as an import does. */
export async function storeItems({ backend }, serviceId, valuesList) {
  const actor = systemActor(await loadInstallation(backend.stores));
  const items = valuesList.map((values) => ({ values }));
  return backend.stores.transaction((stores) =>
    insertItems({ stores, actor }, actor.services.get(serviceId), items, { kind: 'imported' }),
  );
}

/** Follows a list's cursor to its end. */
export async function listAll(client, id, query) {
  const items = [];
  let cursor;
  do {
    const page = await client.ok(routes.listItems, { params: { id }, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
