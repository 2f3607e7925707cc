import { create } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { createRecordStore } from '@/offline/recordStore';
import { type Draft, draftSchema } from '@/utils/drafts/draft';

const kept = createRecordStore('drafts', draftSchema);
/** What is being typed. Should its form end unasked, as by a kill or a 401, it becomes the draft. */
const backups = createRecordStore('typing', draftSchema);
export const draftRecordStores = [kept, backups];
const openForms = new Set<string>();

interface DraftsState {
  /** Oldest first. */
  drafts: Draft[];
  isLoaded: boolean;
}

export const useDraftsStore = create<DraftsState>(() => ({ drafts: [], isLoaded: false }));

function publish() {
  const [chosen, typed] = [kept.useStore.getState(), backups.useStore.getState()];
  const leftBehind = Object.entries(typed.records).filter(([id]) => !openForms.has(id));
  const drafts = Object.values({ ...chosen.records, ...Object.fromEntries(leftBehind) });
  drafts.sort((a, b) => a.order - b.order);
  useDraftsStore.setState((state) => ({
    drafts: shallow(state.drafts, drafts) ? state.drafts : drafts,
    isLoaded: chosen.isLoaded && typed.isLoaded,
  }));
}

kept.useStore.subscribe(publish);
backups.useStore.subscribe(publish);

export const allDrafts = (): Draft[] => useDraftsStore.getState().drafts;
export const findDraft = (id: string) => allDrafts().find((draft) => draft.id === id);

/** Counted rather than timed, since the phone's clock may be set back between two drafts. */
function placed(draft: Draft): Draft {
  const order = findDraft(draft.id)?.order ?? (allDrafts().at(-1)?.order ?? 0) + 1;
  return { ...draft, order };
}

export async function keepDraft(draft: Draft): Promise<void> {
  await kept.put(draft.id, placed(draft));
  await backups.remove(draft.id);
}

export async function removeDraft(id: string): Promise<void> {
  await kept.remove(id);
  await backups.remove(id);
}

/** Stores what an open form holds, without listing it. */
export async function backUpTyping(draft: Draft): Promise<void> {
  // An earlier backup that the form took up stays listed while the form is open.
  const takenUp = openForms.has(draft.id) ? undefined : findDraft(draft.id);
  const listed = takenUp && kept.put(draft.id, takenUp);
  openForms.add(draft.id);
  await listed;
  await backups.put(draft.id, placed(draft));
}

export const dropTyping = (id: string): Promise<void> => backups.remove(id);

export function closeForm(id: string): void {
  if (openForms.delete(id)) publish();
}

export const useDraftCount = (): number => useDraftsStore((state) => state.drafts.length);

export const useItemDrafts = (itemId: string): Draft[] =>
  useDraftsStore(useShallow(({ drafts }) => drafts.filter(({ base }) => base?.id === itemId)));
