import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { runInApp } from './tools';

export const PLATFORMS = ['ios', 'android'] as const;

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Builds the app's production bundles, and gives each with what went into it. */
export async function exportBundles() {
  const folder = await mkdtemp(join(tmpdir(), 'pindocket-bundles-'));
  const read = (path: string) => readFile(join(folder, path));
  const readJson = async <Value>(path: string) => JSON.parse(String(await read(path))) as Value;
  try {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runInApp('expo', ['export', ...platforms, '--source-maps', '--output-dir', folder]);
    const { fileMetadata } = await readJson<Metadata>('metadata.json');
    return await Promise.all(
      PLATFORMS.map(async (platform) => {
        const { bundle } = fileMetadata[platform];
        const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
        const fonts = sources
          .filter((source) => source.endsWith('.ttf'))
          .map((font) => basename(font, '.ttf'));
        return { platform, bytecode: await read(bundle), sources, fonts: fonts.sort() };
      }),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
