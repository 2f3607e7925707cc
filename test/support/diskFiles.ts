import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { formOf } from './mediaFixtures';

export const CHUNK_BYTES = 200_000;

/** The app's file store on a real folder and real HTTP. `afterChunk` sets an upload's pace. */
export function diskFiles(root, afterChunk = async () => {}) {
  const at = (path) => join(root, path);
  async function withItsFolder(path) {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }
  async function adopt(uri, path) {
    const { size } = await stat(uri);
    await rename(uri, await withItsFolder(path));
    return size;
  }

  return {
    adopt,
    uriOf: async (path) => (existsSync(at(path)) ? at(path) : undefined),
    move: (from, to) => adopt(at(from), to),
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    dropLeftovers: async () => undefined,
    readStart: async (path, length) => (await readFile(at(path))).subarray(0, length),

    async list(folder) {
      const files = [];
      for (const name of await readdir(at(folder)).catch(() => [])) {
        const file = await stat(join(at(folder), name)).catch(() => undefined);
        if (file) files.push({ name, sizeBytes: file.size, savedAt: file.mtimeMs });
      }
      return files;
    },

    async upload(path, { uri, headers }, { fields, signal, onProgress }) {
      const form = new Response(formOf({ ...fields, file: await readFile(at(path)) }));
      const body = Buffer.from(await form.arrayBuffer());
      const sending = request(uri, {
        method: 'POST',
        signal,
        headers: { ...headers, ...Object.fromEntries(form.headers), 'content-length': body.length },
      });
      async function* chunks() {
        for (let sent = 0; sent < body.length; sent += CHUNK_BYTES) {
          yield body.subarray(sent, sent + CHUNK_BYTES);
          onProgress(Math.min(1, (sent + CHUNK_BYTES) / body.length));
          await afterChunk();
        }
      }
      const [[answer]] = await Promise.all([once(sending, 'response'), pipeline(chunks, sending)]);
      return { status: answer.statusCode, body: await text(answer) };
    },

    async download({ uri, headers }, path, { signal }) {
      const answer = await fetch(uri, { headers, signal });
      const bytes = Buffer.from(await answer.arrayBuffer());
      if (answer.ok) await writeFile(await withItsFolder(path), bytes);
      return { status: answer.status };
    },
  };
}
