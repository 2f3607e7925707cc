import { TOTAL_CAP, routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { detailsOf } from '../items/details';
import { listItems, queryFor } from '../items/listItems';
import { openService } from '../rights/access';
import { createJobsFor } from '../schedules/createJobsFor';
import { changeItems, setDeleted, setLocation } from './changeRecords';
import { openSelected } from './selectedItems';

export function serveRecords(api: Api): void {
  api.handle(routes.countItems, async ({ params, query }, { stores, actor }) => {
    const service = openService(actor, params.id);
    return { count: await stores.items.count(queryFor(actor, service, query), TOTAL_CAP) };
  });

  api.handle(routes.listItemDetails, async ({ params, query: { ids, ...query } }, call) => {
    const service = openService(call.actor, params.id);
    const { items, nextCursor } = ids
      ? { items: await openSelected(call, service, ids), nextCursor: null }
      : await listItems(call, service.id, query);
    return { details: await detailsOf(call, service, items), nextCursor };
  });

  api.handle(routes.changeItems, ({ body }, call) =>
    call.write(async (work) => ({ count: await changeItems(work, body.items, body.values) })),
  );

  api.handle(routes.createJobs, ({ params, body }, call) =>
    call.write(async (work) => {
      const source = openService(work.actor, params.id);
      const items = await openSelected(work, source, body.ids);
      return { count: (await createJobsFor(work, source, items, body.job)).length };
    }),
  );

  api.handle(routes.setLocation, ({ params, body }, call) =>
    call.write(async (work) => {
      await setLocation(work, params.id, body.location);
      return { ok: true as const };
    }),
  );

  api.handle(routes.listDeletedItems, ({ params, query }, call) =>
    listItems(call, params.id, { ...query, deleted: 'only' }),
  );

  api.handle(routes.setDeleted, ({ params, body }, call) =>
    call.write(async (work) => ({ count: await setDeleted(work, params.id, body) })),
  );
}
