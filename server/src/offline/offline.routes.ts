import type { Api } from '../http/api';

export function serveOffline(_api: Api): void {}
