import { attachmentRoutes } from './attachments.routes';
import { consoleRoutes } from './console.routes';
import { contributionRoutes } from './contributions.routes';
import { inboxRoutes } from './inbox.routes';
import { itemRoutes } from './items.routes';
import { offlineRoutes } from './offline.routes';
import { placeRoutes } from './places.routes';
import { recordsRoutes } from './records.routes';
import { scanRoutes } from './scan.routes';
import { sessionRoutes } from './session.routes';
import { transferRoutes } from './transfer.routes';

/** The whole API. The server, its clients, its OpenAPI page and its rights test all read this table. */
export const routes = {
  ...sessionRoutes,
  ...itemRoutes,
  ...contributionRoutes,
  ...attachmentRoutes,
  ...placeRoutes,
  ...scanRoutes,
  ...inboxRoutes,
  ...offlineRoutes,
  ...consoleRoutes,
  ...recordsRoutes,
  ...transferRoutes,
};
