import type { Api } from '../http/api';

export function serveComments(_api: Api): void {}
