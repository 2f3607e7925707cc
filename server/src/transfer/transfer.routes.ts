import type { Api } from '../http/api';

export function serveTransfer(_api: Api): void {}
