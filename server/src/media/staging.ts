import { createHash } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { newIncomingPath } from './incoming';

/** A whole file that has arrived, and is not yet part of the media folder. */
export interface StagedFile {
  path: string;
  sizeBytes: number;
  sha256: string;
}

export interface Staging {
  /** Writes a stream, or a list of buffers, to disk and flushes it. */
  receive(source: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<StagedFile>;
  /** Moves the file into the media folder for good, and gives its name there. */
  keep(file: StagedFile, extension: string): Promise<string>;
}

/** A rename survives a power cut only once its folder is flushed. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/**
 * Lends a staging area, and deletes whatever the work did not keep. A file is named by its content,
 * so keeping it twice, or from two servers, leaves one.
 */
export async function withStaging<Result>(
  mediaDir: string,
  work: (staging: Staging) => Promise<Result>,
): Promise<Result> {
  const paths: string[] = [];
  const staging: Staging = {
    async receive(source) {
      const path = newIncomingPath(mediaDir);
      paths.push(path);
      const hash = createHash('sha256');
      let sizeBytes = 0;
      async function* measured() {
        for await (const chunk of source) {
          hash.update(chunk);
          sizeBytes += chunk.length;
          yield chunk;
        }
      }
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, measured(), { flush: true });
      return { path, sizeBytes, sha256: hash.digest('hex') };
    },

    async keep({ path, sha256 }, extension) {
      const name = `${sha256.slice(0, 2)}/${sha256}.${extension}`;
      const folder = dirname(join(mediaDir, name));
      const isNewFolder = await mkdir(folder, { recursive: true });
      await rename(path, join(mediaDir, name));
      await flushFolder(folder);
      if (isNewFolder) await flushFolder(mediaDir);
      return name;
    },
  };
  try {
    return await work(staging);
  } finally {
    await Promise.all(paths.map((path) => rm(path, { force: true })));
  }
}
