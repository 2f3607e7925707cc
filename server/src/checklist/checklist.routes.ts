import type { Api } from '../http/api';

export function serveChecklist(_api: Api): void {}
