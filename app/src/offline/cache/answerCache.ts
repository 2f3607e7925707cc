import { z } from '@pindocket/contract';
import { type Folder, emptyFolder } from '../storage/folder';
import { createTurns } from '../storage/inTurn';
import { MAX_VALUE_BYTES, bytesOf, readCached } from '../storage/storedJson';

const INDEX = 'index';
const MAX_ANSWERS = 200;
const TOTAL_BYTES = 1.5 * MAX_VALUE_BYTES;

const indexSchema = z.array(z.object({ key: z.array(z.string()), bytes: z.number() }));
type Index = z.infer<typeof indexSchema>;

const nameOf = (key: readonly string[]) => JSON.stringify(key);

function newestThatFit(index: Index): Index {
  let total = 0;
  return index.slice(0, MAX_ANSWERS).filter(({ bytes }) => (total += bytes) <= TOTAL_BYTES);
}

/** The latest answers to reads that are not items, such as Home's counts and the list of people. */
export function createAnswerCache(folder: Folder) {
  const inTurn = createTurns();
  const quietly = (task: () => Promise<unknown>) => inTurn(task).then(Boolean, () => false);

  /** The index is written between removals and additions, so no stored answer is ever missing from it. */
  async function reindex(change: (index: Index) => Index) {
    const before = await readCached(folder, INDEX, indexSchema);
    if (!before) await emptyFolder(folder);
    const after = change(before ?? []);
    const kept = new Set(after.map(({ key }) => nameOf(key)));
    await folder.remove(
      (before ?? []).map(({ key }) => nameOf(key)).filter((name) => !kept.has(name)),
    );
    await folder.write(INDEX, JSON.stringify(after));
  }

  return {
    read: <Answer>(key: readonly string[], schema: z.ZodType<Answer>) =>
      readCached(folder, nameOf(key), schema),

    write: (key: readonly string[], answer: unknown) =>
      quietly(async () => {
        const text = JSON.stringify(answer);
        const bytes = bytesOf(text);
        if (bytes > MAX_VALUE_BYTES) return;
        const isOther = (row: Index[number]) => nameOf(row.key) !== nameOf(key);
        await reindex((index) =>
          newestThatFit([{ key: [...key], bytes }, ...index.filter(isOther)]),
        );
        await folder.write(nameOf(key), text);
      }),

    /** Drops the answers whose keys name any of these. */
    forget: (ids: ReadonlySet<string>) =>
      quietly(() =>
        reindex((index) => index.filter(({ key }) => !key.some((part) => ids.has(part)))),
      ),

    /** Tells whether there was anything to clear. */
    clear: () =>
      quietly(async () => {
        const names = await folder.names();
        await folder.remove(names);
        return names.length > 0;
      }),
  };
}
