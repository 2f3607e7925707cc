import type { KeyValueStore } from '@/offline/storage/keyValueStore';

const MEGABYTE = 1024 * 1024;
const READABLE_BYTES = 2 * MEGABYTE;

/** A store that knows its values' sizes without reading them. */
export interface SizedStore {
  sizes(): Promise<Map<string, number>>;
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string, bytes: number): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/**
 * AsyncStorage as it behaves on Android: a write past the total is refused, while a value of over
 * 2 MB is taken and then cannot be read back.
 */
export function withAndroidLimits(
  store: SizedStore,
  totalBytes = () => 64 * MEGABYTE,
): KeyValueStore {
  const known = store.sizes();

  async function multiRemove(keys: readonly string[]) {
    const sizes = await known;
    for (const key of keys) sizes.delete(key);
    await store.remove(keys);
  }

  return {
    getAllKeys: async () => [...(await known).keys()],
    removeItem: (key) => multiRemove([key]),
    multiRemove,

    async getItem(key) {
      const bytes = (await known).get(key) ?? 0;
      if (bytes > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return (await store.get(key)) ?? null;
    },

    async setItem(key, value) {
      const sizes = await known;
      const bytes = new TextEncoder().encode(key + value).length;
      const others = [...sizes.values()].reduce((sum, size) => sum + size, -(sizes.get(key) ?? 0));
      if (others + bytes > totalBytes())
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      sizes.set(key, bytes);
      await store.set(key, value, bytes);
    },
  };
}
