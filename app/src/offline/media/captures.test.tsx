import { routes } from '@pindocket/contract';
import { waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { NewItemScreen } from '@/screens/details/NewItemScreen';
import { allDrafts } from '@/store/drafts.store';
import { startNew } from '@/utils/drafts/draft';
import { stubRoute } from '../../../test/api';
import { detailsOf, press, restart } from '../../../test/details';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { ITEM, anAttachment, queuedPayloads } from '../../../test/media';
import { registerPhone, renderScreen } from '../../../test/render';
import { rememberDetails } from '../items';
import { outbox } from '../outbox/outbox';
import { sendDraft } from '../drafts/sendDraft';
import { capturesFor } from './captures';
import { addFromGallery } from './gallery';
import { sweepUnsentFiles } from './sweep';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(() => new Promise(() => undefined)),
}));

const photo = (name: string) => ({ uri: `file:///cache/${name}-4x3.jpg`, width: 4, height: 3 });

beforeEach(() => jest.clearAllMocks());

test('photos that are still being added when their draft is saved reach the new item', async () => {
  const { files } = await registerPhone();
  const draft = startNew('jobs', [], { values: {}, titles: {} });
  let finishFirst = (_sizeBytes: number) => {};
  files.adopt.mockImplementationOnce(() => new Promise((resolve) => (finishFirst = resolve)));
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [photo('a'), photo('b')] });
  const adding = addFromGallery({ draftId: draft.id });
  await waitFor(() => expect(files.adopt).toHaveBeenCalled());

  stubRoute(routes.createItem, () => {
    setTimeout(() => finishFirst(2048));
    return { item: anItem() };
  });
  await Promise.all([sendDraft(draft), adding]);
  expect(await queuedPayloads()).toMatchObject([ITEM, ITEM]);
});

test('a kill behind the gallery of an untouched form leaves a draft for its photos', async () => {
  const config = aConfig({ services: [aService({ photosOnCreate: true })] });
  const adapters = await registerPhone({ config });
  await renderScreen('NewItem', NewItemScreen, { serviceId: 'jobs' });
  await press('Gallery');
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
  await restart({ adapters });
  await waitFor(() => expect(allDrafts()).toMatchObject([{ kind: 'new' }]));
});

test('a voice clip that found storage full is saved at the second try', async () => {
  const { storage, files } = await registerPhone();
  const { saveVoice } = capturesFor(ITEM);
  const save = () => saveVoice('file:///cache/clip.m4a', 4000);
  const full = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  await expect(save()).rejects.toThrow('Free some space');

  full.mockRestore();
  files.adopt.mockRejectedValue(new Error('The first try moved this file'));
  await save();
  const [queued] = await queuedPayloads();
  expect([...files.stored]).toEqual([[queued?.file, 'file:///cache/clip.m4a']]);
});

async function killedWithAnUnrecordedVideo() {
  const adapters = await registerPhone();
  const full = jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('Full'));
  await expect(capturesFor(ITEM).saveVideo('file:///cache/clip.mov', 4000)).rejects.toThrow();
  full.mockRestore();
  await restart({ adapters });
  return adapters;
}

test('a video that found storage full outlives a kill, and is queued once there is room', async () => {
  const filmedFrom = Date.now();
  const { storage, files } = await killedWithAnUnrecordedVideo();
  const filmedBy = Date.now();
  const full = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full'));
  await sweepUnsentFiles().catch(() => undefined);
  full.mockRestore();
  await sweepUnsentFiles();
  await sweepUnsentFiles();

  const ops = await outbox.queuedUploads();
  expect(ops).toMatchObject([
    { ...ITEM, payload: { type: 'video', mimeType: 'video/quicktime', durationMs: 4000 } },
  ]);
  const { payload, moment } = ops[0]!;
  expect(files.stored.get(payload.file)).toBe('file:///cache/clip.mov');
  expect(files.stored.get(payload.thumbFile ?? '')).toBe('file:///cache/poster.jpg');
  expect(Date.parse(moment.shown)).toBeGreaterThanOrEqual(filmedFrom);
  expect(Date.parse(moment.shown)).toBeLessThanOrEqual(filmedBy);
});

test('the leftover of a video that has arrived is not queued again', async () => {
  const { files } = await killedWithAnUnrecordedVideo();
  const id = /unsent\/([^.]+)/.exec([...files.stored.keys()].join())?.[1];
  rememberDetails({ ...detailsOf(anItem()), attachments: [anAttachment({ id })] });
  await sweepUnsentFiles();
  expect([await queuedPayloads(), files.stored.size]).toEqual([[], 0]);
});

test("a capture that outlasts its session never becomes the next user's", async () => {
  const adapters = await registerPhone();
  const { savePhoto } = capturesFor(ITEM);
  await restart({ adapters, config: aConfig({ user: { ...aConfig().user, id: 'mate' } }) });
  await expect(savePhoto(photo('a'))).rejects.toMatchObject({ code: 'session_ended' });
  expect(await queuedPayloads()).toEqual([]);
});
