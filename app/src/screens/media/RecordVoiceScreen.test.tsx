import { act, screen, userEvent } from '@testing-library/react-native';
import * as mockedAudio from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type * as AudioMock from '../../../test/__mocks__/expo-audio';
import { ITEM, phoneWith, pushScreen, queuedPayloads } from '../../../test/media';
import { RecordVoiceScreen } from './RecordVoiceScreen';

const audio = mockedAudio as unknown as typeof AudioMock;
const audioMode = () => audio.setAudioModeAsync.mock.lastCall?.[0];
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));
const recordFor = (durationMillis: number) =>
  act(async () => audio.useRecording.setState({ durationMillis }));

async function show() {
  await phoneWith();
  await pushScreen('RecordVoice', RecordVoiceScreen, ITEM);
}

test('a clip is timed, and queued once it is saved', async () => {
  await show();
  await press('Start recording');
  expect(audioMode()).toMatchObject({ allowsRecording: true, playsInSilentMode: true });
  await recordFor(7000);
  expect(screen.getByText('0:07 / 5:00')).toBeOnTheScreen();
  await press('Stop recording');
  expect(audioMode()).toMatchObject({ allowsRecording: false });
  await press('Save');
  await screen.findByText('Voice clip saved');
  expect(await queuedPayloads()).toMatchObject([{ type: 'audio', durationMs: 7000 }]);
});

test('recording stops by itself at five minutes, and the clip is kept', async () => {
  await show();
  await press('Start recording');
  await recordFor(300_080);
  await press('Save');
  await screen.findByText('Voice clip saved');
  expect(await queuedPayloads()).toMatchObject([{ durationMs: 300_000 }]);
});

test('the screen stays awake for just as long as the recording runs', async () => {
  jest.clearAllMocks();
  await show();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press('Start recording');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Stop recording');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('leaving in mid-recording switches the recording mode off', async () => {
  await show();
  await press('Start recording');
  await press('Back');
  expect(audioMode()).toMatchObject({ allowsRecording: true });
  await press('Discard');
  expect(audioMode()).toMatchObject({ allowsRecording: false });
  expect(await queuedPayloads()).toEqual([]);
});

test('a recorder that cannot start switches it off too', async () => {
  audio.recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('In a call'));
  await show();
  await press('Start recording');
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(audioMode()).toMatchObject({ allowsRecording: false });
});

test('without the microphone it explains why, and cannot record', async () => {
  audio.getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await show();
  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});
