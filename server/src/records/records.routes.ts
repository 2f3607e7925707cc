import type { Api } from '../http/api';

export function serveRecords(_api: Api): void {}
