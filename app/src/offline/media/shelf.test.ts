import { createMediaAdapters } from '../../../test/adapters/media';
import { createShelf } from './shelf';

const FILE_BYTES = 2048;

function shelfFor(fileCount: number) {
  const { files } = createMediaAdapters();
  const shelf = createShelf(files, 'held', fileCount * FILE_BYTES);
  const obtain = (url: string) => shelf.obtain(url, (path) => files.adopt(url, path));
  return { shelf, files, obtain, held: () => [...files.stored.values()] };
}

test('two views that want one file fetch it once', async () => {
  const { files, obtain } = shelfFor(2);
  await Promise.all([obtain('/a'), obtain('/a')]);
  await obtain('/a');
  expect(files.adopt).toHaveBeenCalledTimes(1);
});

test('a fetch that fails leaves no part behind', async () => {
  const { shelf, files, held } = shelfFor(2);
  const cutOff = (path: string) => files.adopt('half', path).then(() => Promise.reject('cut off'));
  await expect(shelf.obtain('/a', cutOff)).rejects.toBe('cut off');
  expect(held()).toEqual([]);
});

test('past the budget, what was only looked at goes before what work needs', async () => {
  const { shelf, obtain, held } = shelfFor(2);
  await shelf.want([{ url: '/plan' }]);
  for (const url of ['/plan', '/seen', '/latest']) await obtain(url);
  expect(held()).toEqual(['/plan', '/latest']);
});

test('only the missing files that fit the budget are asked for', async () => {
  const { shelf, obtain } = shelfFor(2);
  await obtain('/here');
  const sized = (url: string, files = 1) => ({ url, sizeBytes: files * FILE_BYTES });
  const wanted = [{ url: '/here' }, sized('/huge', 5), sized('/next'), sized('/last')];
  expect(await shelf.want(wanted)).toEqual({ missing: ['/next'], isCut: true });
});
