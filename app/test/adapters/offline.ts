import type { OfflineAdapters } from '@/device/offline.adapters';

export function createOfflineAdapters(): OfflineAdapters {
  const values = new Map<string, string>();
  return {
    shareText: jest.fn(async () => undefined),
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    },
  };
}
