import type { Api } from '../http/api';

export function serveAttachments(_api: Api): void {}
