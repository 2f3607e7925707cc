import type { Api } from '../http/api';

export function serveConsole(_api: Api): void {}
