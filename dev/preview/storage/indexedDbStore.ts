import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import type { SizedStore } from './androidLimits';

// Each value's size lies beside it under an array key, and those sort after every string.
const sizeKeyOf = (key: string) => [key];

/** The browser's own AsyncStorage holds only 5 million characters, far less than a phone. */
export function indexedDbStore(): SizedStore {
  const store = createStore('pindocket-storage', 'values');
  return {
    sizes: () =>
      store('readonly', async (values) => {
        const request = values.getAll(IDBKeyRange.lowerBound([])) as IDBRequest<[string, number][]>;
        return new Map(await promisifyRequest(request));
      }),
    get: (key) => get<string>(key, store),
    set: (key, value, bytes) =>
      setMany(
        [
          [key, value],
          [sizeKeyOf(key), [key, bytes]],
        ],
        store,
      ),
    remove: (keys) => delMany([...keys, ...keys.map(sizeKeyOf)], store),
  };
}
