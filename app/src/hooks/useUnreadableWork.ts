import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { draftPhotos } from '@/offline/media/draftPhotos';
import { outbox } from '@/offline/outbox/outbox';
import type { Unreadable } from '@/offline/storage/storedJson';
import { draftRecordStores } from '@/store/drafts.store';
import { useWorkspace } from '@/store/workspace.store';

export interface UnreadableWork extends Unreadable {
  discard: () => Promise<void>;
}

const stores = [...draftRecordStores, draftPhotos];

const amongDrafts = (): UnreadableWork[] =>
  stores.flatMap((store, place) =>
    store.useStore.getState().unreadable.map(({ name, text }) => ({
      name: `${place}/${name}`,
      text,
      discard: () => store.remove(name),
    })),
  );

function subscribe(onChange: () => void) {
  const stops = stores.map((store) => store.useStore.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

/** Operations, drafts and drafts' photos that are in storage, but damaged or from a later release. */
export function useUnreadableWork(): UnreadableWork[] {
  const ops = useStore(useWorkspace().queue.state, ({ unreadable }) => unreadable);
  useSyncExternalStore(subscribe, () => amongDrafts().length);
  return [
    ...ops.map((op) => ({ ...op, discard: () => outbox.discard(op.name) })),
    ...amongDrafts(),
  ];
}
