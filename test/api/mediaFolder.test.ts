import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS, pathOf, routes } from '@pindocket/contract';
import { buildServer } from '@pindocket/server/buildServer';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { formOf, mediaContainer } from '../support/mediaFixtures';
import { startTestServer } from '../support/testServer';

vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  return { ...fs, writeFile: vi.fn(fs.writeFile) };
});

const SOON = { timeout: 30_000 };
let server, tech, job, mediaDir;
beforeEach(async () => {
  server = await startTestServer('memory', { env: { LOG_LEVEL: 'silent' } });
  tech = await server.phoneOf('tech7');
  job = await tech.create('jobs', { summary: 'Leak' });
  mediaDir = server.backend.settings.mediaDir;
});
afterEach(() => server.stop());

const storedFiles = async () =>
  (await readdir(mediaDir, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );

const uploadVideo = (file, type = 'video') =>
  tech.send(routes.uploadAttachment, {
    params: { id: job.id },
    body: formOf({ id: 'v1', type, file }),
  });

/** Sends an upload as far as its file's first bytes, and leaves the rest to the test. */
function beginUpload(headers) {
  const upload = request(server.origin + pathOf(routes.uploadAttachment, { id: job.id }), {
    method: 'POST',
    headers: { ...tech.headers, 'content-type': 'multipart/form-data; boundary=b', ...headers },
  });
  upload.on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="v.mp4"\r\n\r\n');
  upload.write(mediaContainer('isom'));
  const answer = new Promise((resolve) => upload.once('response', resolve))
    .then(json)
    .finally(() => upload.destroy());
  return { upload, answer };
}

test('an upload that is cut off leaves no file', async () => {
  const { upload } = beginUpload();
  await expect.poll(storedFiles, SOON).toHaveLength(1);
  upload.destroy();
  await expect.poll(storedFiles, SOON).toHaveLength(0);
  expect((await tech.details(job.id)).attachments).toEqual([]);
});

test('a body that ends inside its file is refused, and leaves none', async () => {
  const { upload, answer } = beginUpload();
  upload.end();
  expect(await answer).toMatchObject({ code: 'invalid_request' });
  expect(await storedFiles()).toEqual([]);
});

test('a refused file is not kept', async () => {
  expect((await uploadVideo(mediaContainer('isom'), 'photo')).status).toBe(415);
  expect(await storedFiles()).toEqual([]);
});

test('a declared size past the limit is refused before the file is sent', async () => {
  const { answer } = beginUpload({ 'content-length': LIMITS.uploadBytes * 2 });
  expect(await answer).toEqual({ code: 'too_large', message: 'A file may hold at most 100 MB' });
});

test('an undeclared size is refused as it passes the limit', async () => {
  const { upload, answer } = beginUpload();
  upload.write(Buffer.alloc(LIMITS.uploadBytes));
  expect(await answer).toMatchObject({ code: 'too_large' });
  expect(await storedFiles()).toEqual([]);
});

test('a full disk is reported, leaves no half file, and the retry succeeds', async () => {
  const video = mediaContainer('isom', 2_000_000);
  writeFile.mockImplementationOnce(async (path, chunks) => {
    for await (const chunk of chunks) {
      await writeFile(path, chunk);
      throw Object.assign(new Error('no space left'), { code: 'ENOSPC', syscall: 'write' });
    }
  });
  expect((await uploadVideo(video)).body.code).toBe('storage_full');
  expect(await storedFiles()).toEqual([]);
  expect((await uploadVideo(video)).body.sizeBytes).toBe(video.length);
});

test("a server that starts deletes a killed writer's half file, and not a living one's", async () => {
  const script = `
    import { withStaging } from '@pindocket/server/media/staging';
    await withStaging(process.argv[1], (staging) => staging.receive(process.stdin));`;
  const options = ['--import=tsx', '--input-type=module', '--eval', script, mediaDir];
  const writer = spawn(process.execPath, options);
  const startAnother = async () => (await buildServer(server.backend)).close();
  try {
    writer.stdin.write('half');
    await expect.poll(storedFiles, SOON).toHaveLength(1);
    await startAnother();
    expect(await storedFiles()).toHaveLength(1);
  } finally {
    writer.kill('SIGKILL');
  }
  await once(writer, 'exit');
  await startAnother();
  expect(await storedFiles()).toEqual([]);
});
