import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';

let folder: string;
const read = (path: string) => readFile(join(folder, path));
const readJson = async (path: string) => JSON.parse(String(await read(path)));

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'pindocket-bundles-'));
  await expo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder);
});
afterAll(() => rm(folder, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let bundle: Buffer;
  let sources: string[];

  beforeAll(async () => {
    const path = (await readJson('metadata.json')).fileMetadata[platform].bundle;
    bundle = await read(path);
    sources = (await readJson(`${path}.map`)).sources;
  });

  test('holds only the app, the contract and their libraries', () => {
    const own = sources.filter(
      (source) => /\.tsx?$/.test(source) && !source.includes('node_modules/'),
    );
    expect(own).toContain('/app/src/device/productionAdapters.ts');
    const shipped = /^\/(app\/(src\/|App\.tsx$|index\.ts$)|contract\/src\/)/;
    expect(own.filter((source) => !shipped.test(source) || source.includes('.test.'))).toEqual([]);
  });

  test('holds nothing of the preview or the demo', () => {
    expect(
      sources.filter((source) => /^\/(dev|test)\/|react-native-web|idb-keyval/.test(source)),
    ).toEqual([]);
    expect(bundle.includes('arbour')).toBe(false);
  });

  test("carries only the fonts in use, and Paper's default icons", () => {
    const fonts = sources
      .filter((source) => source.endsWith('.ttf'))
      .map((font) => basename(font, '.ttf'));
    expect(fonts.sort()).toEqual([
      'Ionicons',
      // Paper requires this set even when it is given another. The app never loads it.
      'MaterialCommunityIcons',
      'Poppins_400Regular',
      'Poppins_500Medium',
      'Poppins_600SemiBold',
    ]);
  });

  test('is Hermes bytecode of under 6.5 MB', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bundle.length).toBeLessThan(6_500_000);
  });
});
