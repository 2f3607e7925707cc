import type { Secret, SessionAdapters } from '@/device/session.adapters';
import { installationOrigin } from '@/utils/config/installationOrigin';

function createSecret(): Secret {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async (value) => void (kept = value),
    remove: async () => void (kept = null),
  };
}

export const createSessionAdapters = (): SessionAdapters => ({
  token: createSecret(),
  revocations: createSecret(),
  originOf: installationOrigin,
});
