import type { Api } from '../http/api';

export function servePositions(_api: Api): void {}
