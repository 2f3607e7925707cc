import { loadInstallation } from '@pindocket/server/configuration/installation';
import { updateItem } from '@pindocket/server/items/updateItems';
import { openItem } from '@pindocket/server/rights/access';
import { systemActor } from '@pindocket/server/rights/actor';

/** Deletes an item as an administrator would, on either backend. */
export async function deleteItem({ backend }, itemId) {
  const actor = systemActor(await loadInstallation(backend.stores));
  await backend.stores.transaction(async (stores) => {
    const { service, item } = await openItem({ stores, actor }, itemId, 'update');
    const set = { deletedAt: new Date().toISOString() };
    await updateItem({ stores, actor }, service, { item, set }, { kind: 'deleted' });
  });
}
