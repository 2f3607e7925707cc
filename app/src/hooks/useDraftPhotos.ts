import { useShallow } from 'zustand/react/shallow';
import { type DraftPhoto, draftPhotos, photosOfDraft } from '@/offline/media/draftPhotos';
import { shareFile } from '@/offline/media/sources';

export { removeDraftPhoto } from '@/offline/media/draftPhotos';

export const useDraftPhotos = (draftId: string): DraftPhoto[] =>
  draftPhotos.useStore(useShallow((state) => photosOfDraft(draftId, state)));

export const shareDraftPhoto = ({ payload }: DraftPhoto): Promise<void> =>
  shareFile({ ...payload, itemId: 'draft' });
