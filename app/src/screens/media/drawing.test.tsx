import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Image } from 'react-native-svg';
import { capturesFor } from '@/offline/media/captures';
import { useSigningStore } from '@/store/signing.store';
import { ITEM, phoneWith, pushScreen, queuedPayloads } from '../../../test/media';
import { SignatureScreen } from './SignatureScreen';
import { AnnotateScreen } from './annotate/AnnotateScreen';

type Size = { width: number; height: number };

/** The size of a snapshot as each platform makes it, which is how the manipulator's mock reads one. */
const mockSnapshot = jest.fn((view: Size, asked?: Size) => {
  const { width, height } = asked ?? view;
  const scale = Platform.OS === 'android' && asked ? 1 : PixelRatio.get();
  return `${width * scale}x${height * scale}`;
});

jest.mock('react-native-svg', () => {
  const svg = jest.requireActual('react-native-svg');
  class Svg extends svg.default {
    toDataURL = (done: (text: string) => void, asked?: never) =>
      done(mockSnapshot(this.props, asked));
  }
  return { ...svg, __esModule: true, default: Svg };
});

const button = (name: string) => screen.getByRole('button', { name });

async function drawOn(name: string, distance: number) {
  const layout = { width: 360, height: 500 };
  const surface = await screen.findByRole('img', { name });
  await act(async () => fireEvent(surface, 'layout', { nativeEvent: { layout } }));
  const [from, to] = [
    { x: 90, y: 150 },
    { x: 90 + distance, y: 150 },
  ];
  await act(async () =>
    fireGestureHandler(getByGestureTestId('stroke'), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );
}

beforeEach(() => mockSnapshot.mockClear());

describe('the Signature Pad', () => {
  const onLeft = jest.fn();
  beforeEach(async () => {
    await phoneWith();
    useSigningStore.setState({ onLeft: onLeft.mockClear() });
    await pushScreen('Signature', SignatureScreen, { ...ITEM, actionLabel: 'Complete' });
  });

  test('needs a stroke, and queues a PNG with the name', async () => {
    await drawOn('Signature pad', 0);
    expect(button('Save')).toBeDisabled();
    await drawOn('Signature pad', 100);
    fireEvent.changeText(screen.getByLabelText(/Signer's name/), ' Dr Patel ');
    await userEvent.press(button('Save'));
    await waitFor(() => expect(onLeft.mock.calls).toEqual([[true]]));
    expect(await queuedPayloads()).toMatchObject([
      { type: 'signature', mimeType: 'image/png', signerName: 'Dr Patel', widthPx: 1200 },
    ]);
  });

  test('asks before a signature is thrown away, and tells the action that there is none', async () => {
    await drawOn('Signature pad', 100);
    await waitFor(() => expect(button('Save')).toBeEnabled());
    await userEvent.press(button('Back'));
    await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    await waitFor(() => expect(onLeft.mock.calls).toEqual([[false]]));
    expect(await queuedPayloads()).toEqual([]);
  });
});

test("Annotate waits for the whole photo to load, and draws at the photo's own size", async () => {
  const { files } = await phoneWith();
  const original = { uri: 'file:///cache/2560x1440.jpg', width: 2560, height: 1440 };
  const photoId = await capturesFor(ITEM).savePhoto(original);
  files.uriOf = async (path) => files.stored.get(path);
  await pushScreen('Annotate', AnnotateScreen, { destination: ITEM, photoId });
  await drawOn('Photo to mark', 40);
  await userEvent.press(button('Save as new photo'));

  const [left, right] = await waitFor(() => screen.UNSAFE_getAllByType(Image));
  await act(async () => left?.props.onLoad());
  await userEvent.press(screen.getByRole('radio', { name: 'Yellow' }));
  expect(mockSnapshot).not.toHaveBeenCalled();
  await act(async () => right?.props.onLoad());
  await screen.findByText('Annotated photo saved');

  expect(mockSnapshot).toHaveReturnedWith('2560x1440');
  expect(await queuedPayloads()).toMatchObject([{}, { annotatedFrom: photoId, widthPx: 2560 }]);
});
