import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { MediaListeners } from '@/listeners/MediaListeners';
import { navigationRef } from '@/navigation/navigationRef';
import { addFromGallery } from '@/offline/media/gallery';
import { abandonSession } from '@/store/session.store';
import { ITEM, anAttachment, phoneWith, queuedPayloads } from '../../../../test/media';
import { registerPhone, renderPart, renderScreen } from '../../../../test/render';
import { AttachmentsScreen } from './AttachmentsScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const gallery = jest.mocked(picker);
const chosen = (...assets: Partial<picker.ImagePickerAsset>[]): picker.ImagePickerResult => ({
  canceled: false,
  assets: assets.map((asset) => ({
    uri: `file:///cache/${asset.fileName}`,
    width: 0,
    height: 0,
    ...asset,
  })),
});
const show = () =>
  renderScreen('Attachments', AttachmentsScreen, ITEM, { reaches: ['Attachment'] });
const button = (name: string | RegExp) => screen.findByRole('button', { name });

async function openGallery() {
  await userEvent.press(await button('Add attachment'));
  await userEvent.press(await button(/Gallery/));
}

beforeEach(() => jest.clearAllMocks());

test('each tile names its kind, person, date and state, and opens the viewer', async () => {
  await phoneWith([
    anAttachment(),
    anAttachment({ id: 's', type: 'signature', signerName: 'Dr Patel', late: true }),
  ]);
  await show();
  await button(/^Photo, Émile Roux, \d Jan 2027.*, Done$/);
  await userEvent.press(await button(/^Signature, Dr Patel, .*, Done, Late$/));
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ ...ITEM, attachmentId: 's' });
});

test('a user who may only read sees the empty state and no way to add', async () => {
  await phoneWith([], false);
  await show();
  expect(await screen.findByText('No attachments yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add attachment' })).toBeNull();
});

test('a large HEIC photo is queued as a JPEG of 2,560 px, and shows its progress', async () => {
  const { files } = await phoneWith();
  gallery.launchImageLibraryAsync.mockResolvedValue(chosen({ fileName: '3024x4032.heic' }));
  await show();
  await openGallery();
  await button(/^Photo, Sam Okafor, .*, Uploading$/);

  const [payload] = await queuedPayloads();
  expect(payload).toMatchObject({ mimeType: 'image/jpeg', widthPx: 1920, heightPx: 2560 });
  expect(payload?.file).toMatch(/^media\/.*\.jpg$/);
  expect(files.stored.get(payload!.file)).toBe('file:///cache/1920x2560.jpeg');
  await waitFor(() => expect(files.upload).toHaveBeenCalled());
  await act(async () => files.upload.mock.calls[0]![2].onProgress(0.4));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test.each([
  [{ fileName: 'tour.mov', type: 'video', duration: 150_000 } as const, /tour.mov: .*2 minutes/],
  [{ fileName: 'odd.heic' }, /odd.heic: This picture cannot be read/],
])(
  'a file that cannot be added is named with its reason, and the others go in',
  async (bad, reason) => {
    await phoneWith();
    const clip = { fileName: 'fan.mp4', type: 'video', duration: 9000 } as const;
    gallery.launchImageLibraryAsync.mockResolvedValue(chosen(bad, clip));
    await show();
    await openGallery();
    expect(await screen.findByText(reason)).toHaveTextContent(/^1 of 2 added/);
    expect(await queuedPayloads()).toMatchObject([{ type: 'video', durationMs: 9000 }]);
  },
);

test('without the photo permission, Gallery explains why and links to the settings', async () => {
  const { openSettings } = await phoneWith();
  gallery.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
  await show();
  await openGallery();
  await userEvent.press(await button('Open settings'));
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
  expect(gallery.launchImageLibraryAsync).not.toHaveBeenCalled();
});

describe('when the app is killed behind the gallery', () => {
  beforeEach(async () => {
    const adapters = await phoneWith();
    gallery.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    void addFromGallery(ITEM);
    await waitFor(() => expect(gallery.launchImageLibraryAsync).toHaveBeenCalled());
    await abandonSession();
    await registerPhone({ adapters });
  });

  test('the chosen photo still reaches its item', async () => {
    gallery.getPendingResultAsync.mockResolvedValueOnce(chosen({ fileName: '800x600.jpg' }));
    await renderPart(<MediaListeners />);
    await screen.findByText('1 file added');
    expect(await queuedPayloads()).toMatchObject([{ ...ITEM, type: 'photo', widthPx: 800 }]);
  });

  test('the user is asked to pick again if the choice is gone', async () => {
    await renderPart(<MediaListeners />);
    expect(await screen.findByText(/for JOB-1\. Please pick them again/)).toBeOnTheScreen();
  });
});
