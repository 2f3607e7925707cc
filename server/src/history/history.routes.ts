import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { readHistory } from './readHistory';

export function serveHistory(api: Api): void {
  api.handle(routes.getHistory, ({ params, query }, call) => readHistory(call, params.id, query));
}
