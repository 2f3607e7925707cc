import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore } from './fileStore';

/** Where Expo's camera, picker, recorder and picture tools write. None of them deletes anything. */
const CAPTURE_FOLDERS = [
  'Audio',
  'Camera',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
];

const entriesOf = (folder: Directory) => (folder.exists ? folder.list() : []);

const fileAt = (path: string) => new File(Paths.document, path);

function withItsFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function moveTo(path: string, source: File): Promise<number> {
  await source.move(withItsFolder(fileAt(path)), { overwrite: true });
  return fileAt(path).size;
}

/** The module reports a refusal as an error, with the status in its text. */
function refusalIn(error: Error): { status: number } {
  const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
  if (!status) throw error;
  return { status: Number(status) };
}

export const phoneFiles: FileStore = {
  uriOf: async (path) => (fileAt(path).exists ? fileAt(path).uri : undefined),
  adopt: async (uri, path) => moveTo(path, new File(uri)),
  move: async (from, to) => moveTo(to, fileAt(from)),

  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
  },

  async dropLeftovers() {
    for (const name of CAPTURE_FOLDERS) {
      for (const entry of entriesOf(new Directory(Paths.cache, name))) entry.delete();
    }
  },

  async list(path) {
    return entriesOf(new Directory(Paths.document, path))
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size, savedAt: file.lastModified ?? 0 }));
  },

  async readStart(path, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  upload: (path, { uri, headers }, { mimeType, fields, signal, onProgress }) =>
    fileAt(path).upload(uri, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  download: async ({ uri, headers }, path, { signal, onProgress }) =>
    File.downloadFileAsync(uri, withItsFolder(fileAt(path)), {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
    }).then(() => ({ status: 200 }), refusalIn),

  stream: async (source) => source,
  embed: async (uri) => uri,

  // The other app sees the file's name, so it gets a copy under the real one. One copy is kept.
  async share(path, { fileName, mimeType }) {
    const folder = new Directory(fileAt(path).parentDirectory, 'shared');
    if (folder.exists) folder.delete();
    const copy = withItsFolder(new File(folder, fileName.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-')));
    await fileAt(path).copy(copy);
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
