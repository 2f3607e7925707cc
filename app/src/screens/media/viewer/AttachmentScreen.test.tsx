import type { Attachment } from '@pindocket/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { navigationRef } from '@/navigation/navigationRef';
import { ITEM, anAttachment, phoneWith } from '../../../../test/media';
import { renderScreen } from '../../../../test/render';
import { AttachmentScreen } from './AttachmentScreen';

const LOUDSPEAKER = expect.objectContaining({
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
});
const STREAM = {
  uri: 'https://plant-a.test/api/items/JOB-1/attachments/a1/file',
  headers: { Authorization: 'Bearer token-1' },
};

async function view(changes: Partial<Attachment>, isReachable = true) {
  const adapters = await phoneWith([anAttachment(changes)]);
  if (!isReachable) adapters.files.download.mockRejectedValue(new Error('No route'));
  const params = { ...ITEM, attachmentId: 'a1' };
  await renderScreen('Attachment', AttachmentScreen, params, { reaches: ['Annotate'] });
  return adapters;
}
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

test('a photo shows when it was captured and when it arrived, and offers Annotate', async () => {
  await view({ late: true });
  expect(await screen.findByText(/Captured .* 2027.*Arrived .* 2027/)).toBeOnTheScreen();
  expect(screen.getByText('This arrived after the item was closed.')).toBeOnTheScreen();
  await press('Annotate');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ destination: ITEM, photoId: 'a1' });
});

test('a photo that is neither held nor reachable says so', async () => {
  await view({}, false);
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('a video streams with the session, through the loudspeaker', async () => {
  await view({ type: 'video' });
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(STREAM));
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(LOUDSPEAKER);
});

test('a voice clip streams with the session, through the loudspeaker', async () => {
  await view({ type: 'audio', durationMs: 65_000 });
  await press('Play');
  const { calls, results } = jest.mocked(useAudioPlayer).mock;
  expect(screen.getByText('1:05')).toBeOnTheScreen();
  expect(calls[0]?.[0]).toEqual(STREAM);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(LOUDSPEAKER);
  expect(results[0]?.value.play).toHaveBeenCalled();
});

test('a document is downloaded and handed to another app under its name', async () => {
  const named = { fileName: 'Manual.pdf', mimeType: 'application/pdf' };
  const { files } = await view({ type: 'document', ...named });
  await press('Open document');
  await waitFor(() => expect(files.share).toHaveBeenCalledWith(expect.any(String), named));
  expect(files.stored.get(files.share.mock.calls[0]![0])).toBe(STREAM.uri);
});
