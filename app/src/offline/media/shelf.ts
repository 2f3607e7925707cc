import type { FileStore, StoredFile } from '@/device/media/fileStore';
import { toFileName } from './folders';

export interface WantedFile {
  url: string;
  sizeBytes?: number;
}

/** Writes the file for a key at the path that it is given. */
export type Fetch = (path: string, signal: AbortSignal) => Promise<unknown>;

const bytesOf = (files: readonly StoredFile[]) =>
  files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

/** Copies of the server's files in one folder, by address, within a budget. */
export function createShelf(files: FileStore, folder: string, budgetBytes: number) {
  const lifetime = new AbortController();
  const arriving = new Map<string, Promise<string>>();
  const nameOf = (key: string) => `${toFileName(key)}.held`;
  const pathOf = (key: string) => `${folder}/${nameOf(key)}`;
  /** The names of what the user's own work needs, most needed first. */
  let ranks = new Map<string, number>();
  let usedBytes = Infinity;

  /** What was merely looked at goes first, oldest first, and then what is needed least. */
  async function makeRoom(keptName: string) {
    const held = await files.list(folder);
    const rankOf = ({ name }: StoredFile) => ranks.get(name) ?? ranks.size;
    usedBytes = bytesOf(held);
    for (const file of held.sort((a, b) => rankOf(b) - rankOf(a) || a.savedAt - b.savedAt)) {
      if (usedBytes <= budgetBytes) return;
      if (file.name === keptName || arriving.has(file.name.replace(/\.part$/, ''))) continue;
      await files.remove(`${folder}/${file.name}`);
      usedBytes -= file.sizeBytes;
    }
  }

  async function adopt(key: string, from: string): Promise<string> {
    const sizeBytes = await files.move(from, pathOf(key));
    if ((usedBytes += sizeBytes) > budgetBytes) await makeRoom(nameOf(key));
    return pathOf(key);
  }

  const find = async (key: string) => ((await files.uriOf(pathOf(key))) ? pathOf(key) : undefined);

  // A file takes its name only when whole, so a kill never leaves half of one to be shown.
  async function bring(key: string, fetch: Fetch): Promise<string> {
    const part = `${pathOf(key)}.part`;
    try {
      await fetch(part, lifetime.signal);
      return await adopt(key, part);
    } catch (error) {
      await files.remove(part);
      throw error;
    }
  }

  /** Gives the file's path, fetching it first unless it is here or on its way. */
  function obtain(key: string, fetch: Fetch): Promise<string> {
    const name = nameOf(key);
    const path =
      arriving.get(name) ??
      find(key)
        .then((found) => found ?? bring(key, fetch))
        .finally(() => arriving.delete(name));
    arriving.set(name, path);
    return path;
  }

  return {
    close: () => lifetime.abort(),
    closed: lifetime.signal,
    find,
    adopt,
    obtain,

    /** Takes a new list of what to keep. Names the files that fit but are not here, and tells if any do not fit. */
    async want(wanted: readonly WantedFile[]) {
      ranks = new Map(wanted.map(({ url }, rank) => [nameOf(url), rank]));
      const sizes = new Map((await files.list(folder)).map((file) => [file.name, file.sizeBytes]));
      let room = budgetBytes;
      const fitting = wanted.filter(({ url, sizeBytes = 0 }) => {
        const bytes = sizes.get(nameOf(url)) ?? sizeBytes;
        if (bytes > room) return false;
        room -= bytes;
        return true;
      });
      const missing = fitting.map(({ url }) => url).filter((url) => !sizes.has(nameOf(url)));
      return { missing, isCut: fitting.length < wanted.length };
    },

    async dropUnwanted(isToGo: (name: string) => Promise<boolean>) {
      for (const { name } of await files.list(folder)) {
        if (!ranks.has(name) && (await isToGo(name))) await files.remove(`${folder}/${name}`);
      }
    },
  };
}

export type Shelf = ReturnType<typeof createShelf>;
