import type { ItemDetails } from '@pindocket/contract';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { rememberDetails } from '@/offline/items';
import { createAdapters } from '../../../test/adapters';
import { setAppState } from '../../../test/appState';
import { anItem } from '../../../test/fixtures';
import { registerPhone, renderScreen } from '../../../test/render';
import { MapScreen } from './MapScreen';

const site = { lat: 50.9, lng: -1.4 };

async function openMap(changes: Partial<ItemDetails> = {}, adapters = createAdapters()) {
  await registerPhone({ adapters });
  const rights = { edit: true, contribute: true, actions: [] };
  const parts = { rights, comments: [], checklist: [], team: [], attachments: [] };
  await act(async () =>
    rememberDetails({ item: anItem({ location: site }), ...parts, ...changes }),
  );
  await renderScreen('Map', MapScreen, { itemId: 'JOB-1' }, { reaches: ['Details'] });
  await fireEventAsync(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  return adapters;
}

afterEach(() => jest.useRealTimers());

test('shows the item and the user on plain ground, with distance and accuracy', async () => {
  const { location } = await openMap();
  await waitFor(() => expect(location.watchers.size).toBe(1));
  await act(async () => location.moveTo(50.901, -1.4));
  expect(screen.getByLabelText('Position of the item')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.getByText('111 m from you · Accurate to 8 m')).toBeOnTheScreen();
  expect(location.prompts).toEqual(['foreground']);
});

test('where no position ever comes, the item shows at once and a message follows', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'requestAnimationFrame'],
  });
  await openMap();
  expect(screen.getByLabelText('Position of the item')).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();
});

test('GPS is off whenever the map is out of sight', async () => {
  const { location } = await openMap();
  const expectWatchers = (count: number) =>
    waitFor(() => expect(location.watchers.size).toBe(count));
  await expectWatchers(1);
  await setAppState('background');
  await expectWatchers(0);
  await setAppState('active');
  await expectWatchers(1);
  await act(async () => navigationRef.navigate('Details', { itemId: 'JOB-1' }));
  await expectWatchers(0);
  await act(async () => navigationRef.goBack());
  await expectWatchers(1);
  await screen.unmountAsync();
  expect([location.watchers.size, location.isTaskRunning]).toEqual([0, false]);
});

test('without permission the item still shows, with a way to settings', async () => {
  const adapters = createAdapters();
  const { location } = adapters;
  location.willGrant = 'none';
  await openMap({}, adapters);
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(adapters.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Position of the item')).toBeOnTheScreen();

  await setAppState('background');
  location.access = 'foreground';
  await setAppState('active');
  await waitFor(() => expect(location.watchers.size).toBe(1));
  expect(location.prompts).toHaveLength(1);
});

test("an item with no position of its own stands at its asset's", async () => {
  await openMap({ item: anItem(), borrowedLocation: { ...site, from: 'Air handler 3' } });
  expect(screen.getByLabelText('Position of the item')).toBeOnTheScreen();
  expect(screen.getByText('JOB-1 · At Air handler 3')).toBeOnTheScreen();
});
