import type { Api } from '../http/api';

export function serveInbox(_api: Api): void {}
