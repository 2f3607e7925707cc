import { Problem, routes } from '@pindocket/contract';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { LocationAccess } from '@/device/place.adapters';
import { TrackingListener } from '@/listeners/TrackingListener';
import { receiveBackgroundFixes } from '@/offline/tracking/tracking';
import { useConnectionStore } from '@/store/connection.store';
import { unregister } from '@/store/session.store';
import { stubRoute } from '../../../test/api';
import { setAppState } from '../../../test/appState';
import { registerPhone, renderPart } from '../../../test/render';
import { TrackingSwitch } from './TrackingSwitch';

const OK = { ok: true } as const;
const aFix = () => ({ lat: 50.9, lng: -1.4, accuracy: 8, takenAt: Date.now() });
const flip = () => userEvent.press(screen.getByRole('switch'));
const answer = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));
const setNetwork = (hasNetwork: boolean) =>
  act(async () => useConnectionStore.setState({ hasNetwork, isReachable: true }));

async function open(willGrant: LocationAccess = 'background') {
  await setNetwork(true);
  const adapters = await registerPhone();
  adapters.location.willGrant = willGrant;
  await renderPart(
    <>
      <TrackingSwitch />
      <TrackingListener />
    </>,
  );
  return adapters;
}

async function turnOn(willGrant?: LocationAccess) {
  const adapters = await open(willGrant);
  await flip();
  await answer('Turn on');
  return adapters;
}

test('is off at first, and warns of the battery and who will see before any prompt', async () => {
  const { location } = await open();
  await flip();
  expect(await screen.findByText(/drains the battery.*administrators will see/)).toBeOnTheScreen();
  await answer('Cancel');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(location).toMatchObject({ prompts: [], isTaskRunning: false });
});

test('asks for "always" and starts the task; switching off stops it and erases', async () => {
  const erase = stubRoute(routes.erasePosition, () => OK);
  const { location } = await turnOn();
  await waitFor(() => expect(location.isTaskRunning).toBe(true));
  expect(location.prompts).toEqual(['foreground', 'background']);
  await flip();
  await waitFor(() => expect(erase).toHaveBeenCalledTimes(1));
  expect(location.isTaskRunning).toBe(false);
});

test('refused "always", it tracks only in the foreground, in batches', async () => {
  const report = stubRoute(routes.reportPositions, () => OK);
  const { location } = await turnOn('foreground');
  await screen.findByText(/On only while Pindocket is open/);
  for (const lat of [50.1, 50.2, 50.3]) await act(async () => location.moveTo(lat, -1.4));
  await setAppState('background');

  const batches = () => report.mock.calls.map(([{ body }]) => body.positions.map(({ lat }) => lat));
  await waitFor(() => expect(batches()).toEqual([[50.1], [50.2, 50.3]]));
  expect([location.watchers.size, location.isTaskRunning]).toEqual([0, false]);
});

test('refused location altogether, it stays off and offers system settings', async () => {
  const { openSettings } = await turnOn('none');
  await answer('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('switched off with no signal, it erases later and sends nothing more', async () => {
  const report = stubRoute(routes.reportPositions, () => OK);
  const erase = stubRoute(routes.erasePosition, () => OK);
  await turnOn();
  await setNetwork(false);
  await act(() => receiveBackgroundFixes([aFix()]));
  await flip();
  await screen.findByText(/erased when you are next online/);
  await setNetwork(true);
  await waitFor(() => expect(erase).toHaveBeenCalledTimes(1));
  expect(report).not.toHaveBeenCalled();
});

test('a slow report cannot land after the erasure', async () => {
  let arrive = () => {};
  const report = stubRoute(
    routes.reportPositions,
    () => new Promise((resolve) => (arrive = () => resolve(OK))),
  );
  const erase = stubRoute(routes.erasePosition, () => OK);
  await turnOn();
  await act(async () => void receiveBackgroundFixes([aFix()]));
  await waitFor(() => expect(report).toHaveBeenCalled());
  await flip();
  expect(erase).not.toHaveBeenCalled();
  await act(async () => arrive());
  await waitFor(() => expect(erase).toHaveBeenCalled());
});

test.each([
  ['unregistering', unregister],
  ['a revoked session', () => receiveBackgroundFixes([aFix()])],
])('%s leaves no task or watcher', async (_, endSession) => {
  stubRoute(routes.reportPositions, () => Promise.reject(new Problem('session_ended')));
  const { location } = await turnOn();
  await waitFor(() => expect(location.isTaskRunning).toBe(true));
  await act(endSession);
  await waitFor(() => expect([location.watchers.size, location.isTaskRunning]).toEqual([0, false]));
  expect(screen.getByRole('switch')).not.toBeChecked();
});
