import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { forwardItem } from './forwardItem';
import { listInbox, markRead } from './readInbox';
import { sendAnnouncement } from './sendAnnouncement';

export function serveInbox(api: Api): void {
  api.handle(routes.listInbox, ({ query }, call) => listInbox(call, query));

  api.handle(routes.markRead, ({ body }, call) => markRead(call, body));

  api.handle(routes.forwardItem, ({ params, body }, call) =>
    call.write((work) => forwardItem(work, params.id, body)),
  );

  api.handle(routes.sendAnnouncement, ({ body }, call) =>
    call.write(async (work) => ({ recipients: await sendAnnouncement(work, body) })),
  );
}
