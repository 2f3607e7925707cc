import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { phoneVideo } from '@/device/media/phoneVideo';
import { navigationRef } from '@/navigation/navigationRef';
import { sweepUnsentFiles } from '@/offline/media/sweep';
import { restart } from '../../../../test/details';
import { ITEM, phoneWith, pushScreen, queuedPayloads } from '../../../../test/media';
import { endSession, launchOn, registerAgain } from '../../../../test/sessionEnd';
import { CameraScreen } from './CameraScreen';

const mockLens = {
  takePictureAsync: jest.fn(async () => ({ uri: 'file:///cache/4000x3000.jpg' })),
  stopRecording: jest.fn(),
  recordAsync: jest.fn(
    (_options: object) =>
      new Promise((resolve) => {
        mockLens.stopRecording.mockImplementation(() => resolve({ uri: 'file:///cache/clip.mov' }));
      }),
  ),
};

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: {
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
    CameraView({ ref, onCameraReady }: { ref: unknown; onCameraReady: () => void }) {
      useImperativeHandle(ref, () => mockLens);
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

const press = async (name: string, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function show(oneShot = false) {
  const adapters = await phoneWith();
  adapters.video.record = phoneVideo.record;
  const options = { reaches: ['Annotate' as const] };
  await pushScreen('Camera', CameraScreen, { destination: ITEM, oneShot }, options);
  return adapters;
}

beforeEach(() => jest.clearAllMocks());

test('from the shortcut, the shutter saves at once, closes the camera and offers Annotate', async () => {
  await show(true);
  await press('Take photo');
  await screen.findByText('Photo saved');
  expect(await queuedPayloads()).toMatchObject([{ type: 'photo', widthPx: 2560, heightPx: 1920 }]);
  expect(navigationRef.getCurrentRoute()?.name).not.toBe('Camera');
  expect(getRecordingPermissionsAsync).not.toHaveBeenCalled();
  await press('Annotate');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Annotate');
});

test('from Attachments, the camera stays open for more', async () => {
  await show();
  await press('Take photo');
  await screen.findByText('1 photo saved');
  await press('Take photo');
  await screen.findByText('2 photos saved');
  expect(await queuedPayloads()).toHaveLength(2);
});

test('a video is limited in length and size, and closing the camera saves it', async () => {
  await show();
  await press('Video', 'radio');
  await press('Start recording');
  const [options] = mockLens.recordAsync.mock.calls[0] as [{ maxFileSize: number }];
  expect(options).toMatchObject({ maxDuration: 120 });
  expect(options.maxFileSize).toBeLessThan(100 * 2 ** 20);
  await press('Close');
  await screen.findByText('Video saved');
  expect(await queuedPayloads()).toMatchObject([
    { type: 'video', mimeType: 'video/quicktime', thumbFile: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('a photo that cannot be stored is reported, never shown as saved', async () => {
  const { files } = await show(true);
  files.adopt.mockRejectedValueOnce(new Error('No space left'));
  await press('Take photo');
  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Camera');
  expect(await queuedPayloads()).toEqual([]);
});

async function filmOntoFullStorage() {
  const adapters = await show();
  await press('Video', 'radio');
  await press('Start recording');
  const full = jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('Full'));
  await press('Stop recording');
  await screen.findByText(/Free some space/);
  return { ...adapters, full };
}

test('a video that meets full storage is kept, and saved at the next try', async () => {
  const { files, full } = await filmOntoFullStorage();
  expect([...files.stored.values()]).toContain('file:///cache/clip.mov');
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();

  full.mockRestore();
  await press('Save again');
  await screen.findByText('Video saved');
  const [queued, ...others] = await queuedPayloads();
  expect([files.stored.get(queued?.file ?? ''), others]).toEqual(['file:///cache/clip.mov', []]);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

test('such a video is deleted only when its user says so', async () => {
  const { files } = await filmOntoFullStorage();
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(files.stored.size).toBe(0));
});

test('such a video outlasts an app that unmounts its screens as it closes, as on Android', async () => {
  const { full, ...adapters } = await filmOntoFullStorage();
  full.mockRestore();
  await restart({ adapters });
  await sweepUnsentFiles();
  const [queued] = await queuedPayloads();
  expect(adapters.files.stored.get(queued?.file ?? '')).toBe('file:///cache/clip.mov');
});

test('a 401 while filming loses no video', async () => {
  const phone = await launchOn('Camera', { destination: ITEM });
  await press('Video', 'radio');
  await press('Start recording');
  await endSession();
  await press('Stop recording');
  await registerAgain(phone);
  expect(await queuedPayloads()).toMatchObject([{ type: 'video' }]);
});

test('a 401 just after the shutter loses no photo', async () => {
  const phone = await launchOn('Camera', { destination: ITEM });
  let develop = () => {};
  mockLens.takePictureAsync.mockReturnValueOnce(
    new Promise((resolve) => (develop = () => resolve({ uri: 'file:///cache/4x3.jpg' }))),
  );
  await press('Take photo');
  await press('Close');
  await endSession();
  await act(async () => develop());
  await registerAgain(phone);
  expect(await queuedPayloads()).toMatchObject([{ type: 'photo' }]);
});

test('a camera that is allowed already is not asked for again', async () => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  await show();
  await press('Take photo');
  await screen.findByText('1 photo saved');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('without the camera it explains why and links to the settings', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never);
  const { openSettings } = await show();
  await press('Open settings');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(openSettings).toHaveBeenCalled();
});
