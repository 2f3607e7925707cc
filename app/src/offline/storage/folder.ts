import type { KeyValueStore } from './keyValueStore';

/** A release that changes a stored shape raises this, and moves the user's unsent work across. */
const FORMAT = 'v1';

export interface Owner {
  domainId: string;
  userId: string;
}

/** The keys under one prefix, by the rest of their names. */
export interface Folder {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

const prefixOf = (...parts: string[]) =>
  parts.map((part) => `${encodeURIComponent(part)}/`).join('');

export function subfolder(parent: Folder, ...path: string[]): Folder {
  const prefix = prefixOf(...path);
  return {
    names: async () =>
      (await parent.names())
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length)),
    read: (name) => parent.read(prefix + name),
    write: (name, text) => parent.write(prefix + name, text),
    remove: (names) => parent.remove(names.map((name) => prefix + name)),
  };
}

const allOwners = (store: KeyValueStore): Folder =>
  subfolder(
    {
      names: async () => [...(await store.getAllKeys())],
      read: (key) => store.getItem(key),
      write: (key, text) => store.setItem(key, text),
      // AsyncStorage refuses an empty list.
      remove: (keys) => (keys.length > 0 ? store.multiRemove(keys) : Promise.resolve()),
    },
    'offline',
    FORMAT,
  );

/** All that one user has on this phone. */
export const ownerFolder = (store: KeyValueStore, { domainId, userId }: Owner): Folder =>
  subfolder(allOwners(store), domainId, userId);

/** Removes one subfolder from every owner but this one. */
export async function removeFromOthers(store: KeyValueStore, owner: Owner, part: string) {
  const folder = allOwners(store);
  const own = prefixOf(owner.domainId, owner.userId);
  const names = await folder.names();
  await folder.remove(names.filter((name) => !name.startsWith(own) && name.split('/')[2] === part));
}

/** What was still under way when a session ended changes nothing afterwards. */
export const untilClosed = (folder: Folder, closed: AbortSignal): Folder => ({
  ...folder,
  write: (name, text) =>
    closed.aborted ? Promise.reject(new Error('The session has ended')) : folder.write(name, text),
  remove: (names) => (closed.aborted ? Promise.resolve() : folder.remove(names)),
});

export const emptyFolder = async (folder: Folder): Promise<void> =>
  folder.remove(await folder.names());

/** The same folder for work that must not be lost: a write that fails has room made, and is tried again. */
export const withPriority = (folder: Folder, makeRoom: () => Promise<boolean>): Folder => ({
  ...folder,
  async write(name, text) {
    for (;;) {
      try {
        return await folder.write(name, text);
      } catch (error) {
        if (!(await makeRoom())) throw error;
      }
    }
  },
});
