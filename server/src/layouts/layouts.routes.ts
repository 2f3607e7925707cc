import type { Api } from '../http/api';

export function serveLayouts(_api: Api): void {}
