import type { FirstWrite, RepeatStore } from '@pindocket/server/repeats/repeats.store';
import type { OpenTable } from './tables';

export function repeatsInMemory(open: OpenTable): RepeatStore {
  const repeats = open<FirstWrite & { createdAt: Date }>('repeats');
  return {
    async record(userId, key, write) {
      if (repeats.get(`${userId} ${key}`)) return false;
      repeats.set(`${userId} ${key}`, { ...write, createdAt: new Date() });
      return true;
    },
    find: async (userId, key) => repeats.get(`${userId} ${key}`),
    forgetBefore: async (moment) => void repeats.removeWhere(({ createdAt }) => createdAt < moment),
  };
}
