import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { createItem } from './createItem';
import { readDetails } from './details';
import { countHomePresets, listItems } from './listItems';
import { runAction } from './runAction';
import { saveItem } from './saveItem';

export function serveItems(api: Api): void {
  api.handle(routes.listItems, ({ params, query }, call) => listItems(call, params.id, query));

  api.handle(routes.getHomeCounts, async (_, call) => ({ counts: await countHomePresets(call) }));

  api.handle(routes.getItem, ({ params }, call) => readDetails(call, params.id));

  api.handle(routes.createItem, ({ params, body }, call) =>
    call.write(async (work) => ({ item: await createItem(work, params.id, body.values) })),
  );

  api.handle(routes.saveItem, ({ params, body }, call) =>
    call.write(async (work) => ({ item: await saveItem(work, params.id, body) })),
  );

  api.handle(routes.runAction, ({ params, body }, call) =>
    call.write((work) => runAction(work, params, body)),
  );
}
