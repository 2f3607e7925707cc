import type { ItemDetails } from '@pindocket/contract';
import { downloadFile } from '@/api/attachments.api';
import { getAdapters } from '@/device/adapters';
import { onClearCache, onUnregister, useSessionStore } from '@/store/session.store';
import { isUnreachable } from '@/utils/describeError';
import { findHeldItem } from '../items';
import { createTurns } from '../storage/inTurn';
import { userFolder } from './folders';
import { type Shelf, type WantedFile, createShelf } from './shelf';

/** For plans, photos and documents together. Unsent work is no part of it. */
const BUDGET_BYTES = 200 * 2 ** 20;
const TYPICAL_THUMBNAIL_BYTES = 30_000;

type Group = 'plans' | 'attachments';

const heldFolder = () => `${userFolder()}/held`;
const inTurn = createTurns();
let openShelf: Shelf | undefined;
let groups: Partial<Record<Group, readonly WantedFile[]>> = {};

/** The registered user's copies of the server's files. */
export const shelf = (): Shelf =>
  (openShelf ??= createShelf(getAdapters().files, heldFolder(), BUDGET_BYTES));

/** Gives the path of the phone's copy, downloading it if there is none. */
export const obtainFile = (url: string): Promise<string> =>
  shelf().obtain(url, (path, signal) => downloadFile(url, path, signal));

/** Keeps these on the phone in place of the group's last list. The next call makes good a failure. */
export async function holdFiles(group: Group, files: readonly WantedFile[]): Promise<void> {
  const asked = (groups = { ...groups, [group]: files });
  await inTurn(async () => {
    if (groups !== asked) return;
    const missing = await shelf().want([...(asked.plans ?? []), ...(asked.attachments ?? [])]);
    for (const url of missing) {
      if (groups !== asked) return;
      if (await obtainFile(url).then(() => false, isUnreachable)) return;
    }
  }).catch(() => undefined);
}

async function hasLeftThePhone(fileName: string): Promise<boolean> {
  const itemId = /^_api_items_([^_]+)_/.exec(fileName)?.[1];
  return itemId !== undefined && !(await findHeldItem(itemId));
}

/** Every thumbnail comes first, then pictures and documents from the newest. Clips are streamed. */
export async function holdAttachments(work: readonly ItemDetails[]): Promise<void> {
  const attachments = work
    .flatMap((details) => details.attachments)
    .filter(({ type }) => type !== 'video' && type !== 'audio')
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const thumbnails = attachments.flatMap(({ thumbUrl: url }) =>
    url ? { url, sizeBytes: TYPICAL_THUMBNAIL_BYTES } : [],
  );
  await holdFiles('attachments', [...thumbnails, ...attachments]);
  await openShelf?.dropUnwanted(hasLeftThePhone).catch(() => undefined);
}

function closeShelf(): void {
  openShelf?.close();
  openShelf = undefined;
  groups = {};
}

const wipe = (folder: () => string) => () => {
  closeShelf();
  return getAdapters().files.remove(folder());
};

useSessionStore.subscribe((session, before) => {
  if (session.registration !== before.registration) closeShelf();
});
onClearCache(wipe(heldFolder));
onUnregister(wipe(userFolder));
