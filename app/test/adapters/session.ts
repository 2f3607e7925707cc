import type { SessionAdapters } from '@/device/session.adapters';
import { installationOrigin } from '@/utils/config/installationOrigin';

export function createSessionAdapters(): SessionAdapters {
  let kept: string | null = null;
  return {
    token: {
      read: async () => kept,
      write: async (token) => void (kept = token),
      remove: async () => void (kept = null),
    },
    originOf: installationOrigin,
  };
}
