import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import type { FileStore, MediaSource } from '@/device/media/fileStore';
import { postForm } from './postForm';

interface Kept {
  blob: Blob;
  savedAt: number;
}

const store = createStore('pindocket-files', 'files');
const addresses = new Map<string, string>();

async function blobAt(path: string): Promise<Blob> {
  const kept = await get<Kept>(path, store);
  if (!kept) throw new Error(`No file at ${path}`);
  return kept.blob;
}

async function keep(path: string, blob: Blob): Promise<number> {
  await set(path, { blob, savedAt: Date.now() } satisfies Kept, store);
  addresses.delete(path);
  return blob.size;
}

export async function fetchBlob({ uri, headers }: MediaSource): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.blob();
}

/** The phone's documents folder, in IndexedDB. */
export const browserFiles: FileStore = {
  async uriOf(path) {
    const kept = await get<Kept>(path, store);
    if (kept && !addresses.has(path)) addresses.set(path, URL.createObjectURL(kept.blob));
    return kept && addresses.get(path);
  },

  adopt: async (uri, path) => keep(path, await fetchBlob({ uri })),

  async move(from, to) {
    const sizeBytes = await keep(to, await blobAt(from));
    await del(from, store);
    return sizeBytes;
  },

  async remove(path) {
    const within = (await keys<string>(store)).filter((key) => `${key}/`.startsWith(`${path}/`));
    await Promise.all(within.map((key) => del(key, store)));
  },

  list: async (folder) =>
    (await entries<string, Kept>(store))
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, { blob, savedAt }]) => ({
        name: path.slice(folder.length + 1),
        sizeBytes: blob.size,
        savedAt,
      })),

  // A browser's captures are blobs, which go with the page.
  dropLeftovers: async () => undefined,

  readStart: async (path, length) =>
    new Uint8Array(await (await blobAt(path)).slice(0, length).arrayBuffer()),

  async upload(path, to, { fields, ...transfer }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await blobAt(path), path.split('/').at(-1));
    return postForm(to, form, transfer);
  },

  async download({ uri, headers }, path, { signal, onProgress }) {
    const response = await fetch(uri, { headers, signal });
    const total = Number(response.headers.get('content-length'));
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        onProgress((received += chunk.length) / total);
        output.enqueue(chunk);
      },
    });
    if (response.ok) {
      await keep(path, await new Response(response.body?.pipeThrough(counter), response).blob());
    }
    return { status: response.status };
  },

  // A media element cannot send the session's header.
  stream: async (source) => ({ uri: URL.createObjectURL(await fetchBlob(source)) }),

  // An SVG that is drawn as an image loads nothing from outside itself.
  async embed(uri) {
    const blob = await fetchBlob({ uri });
    return new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.readAsDataURL(blob);
    });
  },

  async share(path, { fileName }) {
    const href = URL.createObjectURL(await blobAt(path));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
