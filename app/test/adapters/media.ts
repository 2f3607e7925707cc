import type { MediaAdapters } from '@/device/media.adapters';
import type { FileStore } from '@/device/media/fileStore';
import type { VideoTools } from '@/device/media/videoTools';

const SIZE_BYTES = 2048;

/** Each file holds the address that it came from. Uploads get no answer until a test gives one. */
function createFiles() {
  const stored = new Map<string, string>();
  const within = (folder: string) =>
    [...stored.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
  const files = {
    stored,
    uriOf: async (path: string) => (stored.has(path) ? `file:///documents/${path}` : undefined),
    adopt: jest.fn(async (uri: string, path: string) => {
      stored.set(path, uri);
      return SIZE_BYTES;
    }),
    async move(from: string, to: string) {
      const content = stored.get(from);
      if (!content) throw new Error(`No file at ${from}`);
      stored.set(to, content).delete(from);
      return SIZE_BYTES;
    },
    remove: async (path: string) => within(path).forEach((file) => stored.delete(file)),
    list: async (folder: string) =>
      within(folder).map((path) => ({
        name: path.slice(folder.length + 1),
        sizeBytes: SIZE_BYTES,
        savedAt: 0,
      })),
    dropLeftovers: jest.fn(async () => {}),
    readStart: async () => new Uint8Array([0xff, 0xd8]),
    upload: jest.fn<ReturnType<FileStore['upload']>, Parameters<FileStore['upload']>>(
      (_path, _to, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', reject)),
    ),
    download: jest.fn(async ({ uri }: { uri: string }, path: string) => {
      stored.set(path, uri);
      return { status: 200 };
    }),
    stream: (async (source) => source) as FileStore['stream'],
    embed: async (uri: string) => uri,
    share: jest.fn<Promise<void>, Parameters<FileStore['share']>>(),
  };
  return files satisfies FileStore;
}

const createVideo = (): VideoTools => ({
  record() {
    let stop = () => {};
    const finished = new Promise<string>((resolve) => {
      stop = () => resolve('file:///cache/clip.mov');
    });
    return { stop, finished };
  },
  posterOf: async () => 'file:///cache/poster.jpg',
  durationMsOf: ({ duration }) => duration ?? 0,
});

export const createMediaAdapters = () =>
  ({
    files: createFiles(),
    video: createVideo(),
    openSettings: jest.fn(async () => {}),
  }) satisfies MediaAdapters;
