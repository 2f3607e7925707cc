import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { answerScan } from './answerScan';

export function serveScan(api: Api): void {
  api.handle(routes.resolveScan, ({ body }, call) => answerScan(call, body.text, body.serviceId));
}
