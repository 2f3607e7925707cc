import { type DataItem, Problem } from '@pindocket/contract';
import type { FirstWrite, RepeatStore } from '@pindocket/server/repeats/repeats.store';
import type { OpenTable } from './tables';

const isCreate = ({ answer }: FirstWrite) =>
  (answer as { item?: DataItem } | undefined)?.item?.version === 1;

export function repeatsInMemory(open: OpenTable): RepeatStore {
  const repeats = open<FirstWrite & { createdAt: Date }>('repeats');
  return {
    async record(userId, key, write) {
      if (repeats.get(`${userId} ${key}`)) throw new Problem('key_reused');
      repeats.set(`${userId} ${key}`, { ...write, createdAt: new Date() });
    },
    find: async (userId, key) => repeats.get(`${userId} ${key}`),
    forgetBefore: async (moment) =>
      void repeats.removeWhere((write) => write.createdAt < moment && !isCreate(write)),
  };
}
