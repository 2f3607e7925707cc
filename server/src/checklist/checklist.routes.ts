import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { setChecklistEntry } from './setChecklistEntry';

export function serveChecklist(api: Api): void {
  api.handle(routes.setChecklistEntry, ({ params, body }, call) =>
    call.write((work) => setChecklistEntry(work, params, body)),
  );
}
