import { type Attachment, routes } from '@pindocket/contract';
import { act } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { outbox } from '@/offline/outbox/outbox';
import { stubRoute } from './api';
import { anItem } from './fixtures';
import { registerPhone, renderScreen } from './render';

export const ITEM = { itemId: 'JOB-1' };

export const anAttachment = (changes: Partial<Attachment> = {}): Attachment => ({
  id: 'a1',
  ...ITEM,
  type: 'photo',
  url: `/api/items/JOB-1/attachments/${changes.id ?? 'a1'}/file`,
  mimeType: 'image/jpeg',
  sizeBytes: 2048,
  createdBy: 'mate',
  createdByName: 'Émile Roux',
  createdAt: '2027-01-04T11:00:00.000Z',
  capturedAt: '2027-01-04T09:00:00.000Z',
  late: false,
  uploadState: 'done',
  ...changes,
});

/** Registers a phone whose server has one item with these attachments, and gives its adapters. */
export function phoneWith(attachments: Attachment[] = [], contribute = true) {
  const rights = { edit: true, contribute, actions: [] };
  const parts = { comments: [], checklist: [], team: [], attachments };
  stubRoute(routes.getItem, () => ({ item: anItem(), rights, ...parts }));
  return registerPhone();
}

export const queuedPayloads = async () =>
  (await outbox.queuedUploads()).map(({ itemId, payload }) => ({ itemId, ...payload }));

/** Draws a screen with another beneath it, so that it can go back. */
export const pushScreen: typeof renderScreen = async (name, component, params, options) => {
  await renderScreen(name, component, params, { reaches: ['Tabs', ...(options?.reaches ?? [])] });
  const routes = [{ name: 'Tabs' }, navigationRef.getCurrentRoute()!];
  await act(async () => navigationRef.reset({ index: 1, routes }));
};
