import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from './phoneFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const server = { uri: 'https://plant-a.test/api/file', headers: { Authorization: 'Bearer t' } };
const transfer = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });

function inCache(content: string): string {
  const file = new File(Paths.cache, 'capture.jpg');
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFiles.remove('media');
});

test('a capture moves from the cache to the documents folder, and on from there', async () => {
  const uri = inCache('pixels');
  expect(await phoneFiles.adopt(uri, 'media/unsent/a.jpg')).toBe(6);
  expect(new File(uri).exists).toBe(false);
  expect(await phoneFiles.uriOf('media/unsent/a.jpg')).toContain(Paths.document.uri);

  await phoneFiles.move('media/unsent/a.jpg', 'media/held/b');
  expect(await phoneFiles.uriOf('media/unsent/a.jpg')).toBeUndefined();
  expect(await phoneFiles.list('media/held')).toMatchObject([{ name: 'b', sizeBytes: 6 }]);
  expect(String.fromCharCode(...(await phoneFiles.readStart('media/held/b', 3)))).toBe('pix');

  await phoneFiles.remove('media/held');
  await phoneFiles.remove('media/held');
  expect(await phoneFiles.list('media/held')).toEqual([]);
});

test("the camera's leftovers go, and neither a saved capture nor the rest of the cache does", async () => {
  await phoneFiles.adopt(inCache('pixels'), 'media/unsent/a.jpg');
  const original = new File(Paths.cache, 'Camera', 'original.jpg');
  const font = new File(Paths.cache, 'font.ttf');
  for (const file of [original, font]) file.create({ intermediates: true });

  await phoneFiles.dropLeftovers();
  expect([original.exists, font.exists]).toEqual([false, true]);
  expect(await phoneFiles.uriOf('media/unsent/a.jpg')).toBeDefined();
});

test('an upload is multipart, with the session and its progress', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 1, totalBytes: 4 });
    return { status: 200, body: '{}', headers: {} };
  });
  const how = { ...transfer(), mimeType: 'image/jpeg', fields: { id: 'a' } };
  await phoneFiles.upload('media/a.jpg', server, how);
  expect(upload.mock.calls[0]).toMatchObject([
    server.uri,
    {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { id: 'a' },
      headers: server.headers,
    },
  ]);
  expect(how.onProgress).toHaveBeenCalledWith(0.25);
});

test.each(['response has status 404', 'response has status: 404'])(
  'a download that fails with "%s" gives its status',
  async (message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));
    expect(await phoneFiles.download(server, 'media/a', transfer())).toEqual({ status: 404 });
  },
);

test('a document is shared under its own name, which cannot name another folder', async () => {
  await phoneFiles.adopt(inCache('%PDF'), 'media/held/x');
  await phoneFiles.share('media/held/x', { fileName: '../O&M.pdf', mimeType: 'application/pdf' });
  expect(jest.mocked(shareAsync).mock.calls[0]![0]).toMatch(/held\/shared\/\.\.-O&M\.pdf$/);
  expect(await phoneFiles.uriOf('media/held/x')).toBeDefined();
});
