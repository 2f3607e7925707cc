import { type ItemDetails, Problem } from '@pindocket/contract';
import { currentWorkspace } from '@/store/workspace.store';
import { isUnreachable } from '@/utils/describeError';
import type { HeldRecord } from '../held/heldStatus';
import { findHeldItem } from '../items';
import { findPlansFor } from '../plans';
import { createTurns } from '../storage/inTurn';
import { obtainFile, shelf } from './heldFiles';
import type { WantedFile } from './shelf';

const TYPICAL_THUMBNAIL_BYTES = 30_000;

const inTurn = createTurns();
let latestWork: readonly ItemDetails[] | undefined;

/** Plans come first, then thumbnails, then pictures and documents from the newest. Clips are streamed. */
async function filesOf(work: readonly ItemDetails[]): Promise<WantedFile[]> {
  const plans = await findPlansFor(work.map(({ item }) => item));
  const attachments = work
    .flatMap((details) => details.attachments)
    .filter(({ type }) => type !== 'video' && type !== 'audio')
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const thumbnails = attachments.flatMap(({ thumbUrl: url }) =>
    url ? { url, sizeBytes: TYPICAL_THUMBNAIL_BYTES } : [],
  );
  return [...plans.map(({ imageUrl: url }) => ({ url })), ...thumbnails, ...attachments];
}

async function hasLeftThePhone(fileName: string): Promise<boolean> {
  const itemId = /^_api_items_([^_]+)_/.exec(fileName)?.[1];
  return itemId !== undefined && !(await findHeldItem(itemId));
}

const isGone = (error: unknown) => error instanceof Problem && error.code === 'not_found';

/** Tells whether every file that the server still has is here now. */
async function fetchAll(urls: readonly string[], isWanted: () => boolean): Promise<boolean> {
  let isComplete = true;
  for (const url of urls) {
    if (!isWanted()) return false;
    try {
      await obtainFile(url);
    } catch (error) {
      if (isUnreachable(error)) return false;
      isComplete &&= isGone(error);
    }
  }
  return isComplete;
}

/** Keeps this work's files on the phone, in place of the last call's. The next call makes good a failure. */
export function holdFilesOf(work: readonly ItemDetails[]): Promise<void> {
  const { held } = currentWorkspace();
  const target = shelf();
  latestWork = work;
  const isWanted = () => latestWork === work && !target.closed.aborted;

  async function hold(onMissing: () => void): Promise<HeldRecord['files']> {
    if (!isWanted()) return 'missing';
    const wanted = await filesOf(work);
    const { missing } = await target.want(wanted);
    await target.dropUnwanted(hasLeftThePhone);
    if (missing.length > 0) onMissing();
    if (!(await fetchAll(missing, isWanted))) return 'missing';
    // A plan's size is known only once it is here.
    return (await target.want(wanted)).isCut ? 'cut' : undefined;
  }

  return held.trackFiles((onMissing) => inTurn(() => hold(onMissing)));
}
