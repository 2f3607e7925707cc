import { downloadFile } from '@/api/attachments.api';
import { getAdapters } from '@/device/adapters';
import { onClearCache, onUnregister, useSessionStore } from '@/store/session.store';
import { userFolder } from './folders';
import { type Shelf, createShelf } from './shelf';

/** For plans, photos and documents together. Unsent work is no part of it. */
const BUDGET_BYTES = 200 * 2 ** 20;

const heldFolder = () => `${userFolder()}/held`;
let openShelf: Shelf | undefined;

/** The registered user's copies of the server's files. */
export const shelf = (): Shelf =>
  (openShelf ??= createShelf(getAdapters().files, heldFolder(), BUDGET_BYTES));

/** Gives the path of the phone's copy, downloading it if there is none. */
export const obtainFile = (url: string): Promise<string> =>
  shelf().obtain(url, (path, signal) => downloadFile(url, path, signal));

function closeShelf(): void {
  openShelf?.close();
  openShelf = undefined;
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
