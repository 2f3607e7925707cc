import type { Api } from '../http/api';

export function serveScan(_api: Api): void {}
