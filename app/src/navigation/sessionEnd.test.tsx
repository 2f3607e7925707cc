import { Problem, routes } from '@pindocket/contract';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { OfflineListeners } from '@/listeners/OfflineListeners';
import { addFromGallery } from '@/offline/media/gallery';
import { allDrafts } from '@/store/drafts.store';
import { currentWorkspace } from '@/store/workspace.store';
import { stubRoute } from '../../test/api';
import { detailsOf, press, restart, type } from '../../test/details';
import { aConfig, aService, anItem } from '../../test/fixtures';
import { launchApp } from '../../test/launch';
import { ITEM, queuedPayloads } from '../../test/media';
import { renderPart } from '../../test/render';
import { endSession, goTo, launchOn, registerAgain } from '../../test/sessionEnd';
import { anEntry, stubItem } from '../../test/talk';
import { navigationRef } from './navigationRef';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const unsent = () => currentWorkspace().queue.ops();

async function recordVoice() {
  const phone = await launchOn('RecordVoice', ITEM);
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await press('Start recording');
  await screen.findByText('Recording');
  return phone;
}

test('a 401 takes the token at once, but lets a recording be finished and saved', async () => {
  const phone = await recordVoice();
  await endSession();
  expect(await phone.token.read()).toBeNull();
  expect(screen.getByText(/Save or discard this/)).toBeOnTheScreen();
  await press('Stop recording');
  await press('Save');

  await registerAgain(phone);
  expect(await queuedPayloads()).toMatchObject([{ ...ITEM, type: 'audio' }]);
});

test('after a 401, an unsaved capture opens no way into the rest of the app', async () => {
  const phone = await recordVoice();
  await goTo('UnsentWork', undefined);
  await endSession();
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('RecordVoice'));
  await press('Back');
  await press('Discard');

  await registerAgain(phone);
  expect(await queuedPayloads()).toEqual([]);
});

test('photos that are being picked at a 401 are all kept', async () => {
  const phone = await launchOn('UnsentWork', undefined);
  const assets = ['a', 'b'].map((name) => ({
    uri: `file:///${name}-4x3.jpg`,
    width: 4,
    height: 3,
  }));
  let pick = () => {};
  jest
    .mocked(launchImageLibraryAsync)
    .mockReturnValue(new Promise((resolve) => (pick = () => resolve({ canceled: false, assets }))));
  const adding = addFromGallery(ITEM);
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
  await endSession();
  await act(() => (pick(), adding));

  await registerAgain(phone);
  expect(await queuedPayloads()).toMatchObject([ITEM, ITEM]);
});

test('a checklist note that is open at a 401 is queued once its user is back', async () => {
  stubItem({ checklist: [anEntry('Latches', 'result')] });
  const phone = await launchOn('Checklist', ITEM);
  await press('Fail', 'radio');
  await type('What is wrong?', 'Closer leaks');
  await endSession();
  await screen.findByText('Register this device');
  expect(screen.queryByText(/could not be saved/)).toBeNull();

  await registerAgain(phone);
  await renderPart(<OfflineListeners />);
  const ticks = [{ result: 'fail' }, { result: 'fail', note: 'Closer leaks' }];
  await waitFor(() => expect(unsent().map(({ payload }) => payload)).toMatchObject(ticks));
  await waitFor(async () =>
    expect((await phone.storage.getAllKeys()).join()).not.toContain('openNotes'),
  );
});

test('a checklist note that was closed is not queued a second time', async () => {
  stubItem({ checklist: [anEntry('Latches', 'result')] });
  const adapters = await launchOn('Checklist', ITEM);
  await press('Fail', 'radio');
  await type('What is wrong?', 'Closer leaks');
  await press('Clear result');
  await screen.findByText('0 of 1 done');

  await restart({ adapters });
  await renderPart(<OfflineListeners />);
  await act(() => currentWorkspace().outboxLoaded);
  expect(unsent().map(({ payload }) => payload)).toMatchObject([{ done: true }, { done: false }]);
});

describe.each([
  ['no inputs', []],
  ['inputs that were left as they came', [{ key: 'note', label: 'Note', type: 'text' as const }]],
])('an action with %s', (_, inputs) => {
  const service = aService({
    actions: [{ id: 'start', label: 'Start', allowedStatuses: ['Open'], inputs }],
    grants: { ...aService().grants, actions: { start: [[]] } },
  });

  async function start() {
    stubRoute(routes.getItem, () => detailsOf(anItem(), service));
    const phone = await launchOn('Details', ITEM, aConfig({ services: [service] }));
    await press('Actions');
    await press(/^Start/);
    if (inputs.length > 0) await screen.findByLabelText('Note').then(() => press('Start'));
    return phone;
  }

  test('becomes a draft when it meets a 401', async () => {
    const run = stubRoute(routes.runAction, () => Promise.reject(new Problem('session_ended')));
    await registerAgain(await start());
    const key = run.mock.lastCall?.[0].headers['Idempotency-Key'];
    await waitFor(() => expect(allDrafts()).toMatchObject([{ action: { id: 'start' }, key }]));
  });
});

test('Register still says that the session has ended after a restart', async () => {
  const phone = await launchOn('UnsentWork', undefined);
  await endSession();
  await screen.findByText('Register this device');
  await cleanupAsync();

  await launchApp(phone);
  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('tech7');
});
