import type { Folder } from '@/offline/storage/folder';

export const memoryFolder = (values = new Map<string, string>()): Folder => ({
  names: async () => [...values.keys()],
  read: async (name) => values.get(name) ?? null,
  write: async (name, text) => void values.set(name, text),
  remove: async (names) => names.forEach((name) => values.delete(name)),
});
