import { routes } from '@pindocket/contract';
import { defineTask } from 'expo-task-manager';
import { connectClient } from '@/api/client';
import { outbox } from '@/offline/outbox/outbox';
import { switchTracking } from '@/offline/tracking/tracking';
import { useSessionStore } from '@/store/session.store';
import { useTrackingStore } from '@/store/tracking.store';
import { currentWorkspace } from '@/store/workspace.store';
import { stubRoute } from '../../test/api';
import { registerPhone } from '../../test/render';
import { placeAdapters } from './place.adapters';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[taskName, runTask]] = jest.mocked(defineTask).mock.calls as [Parameters<typeof defineTask>];

const deliver = (latitude: number) =>
  runTask({
    data: {
      locations: [{ coords: { latitude, longitude: -1.4, accuracy: -1 }, timestamp: Date.now() }],
    },
    error: null,
    executionInfo: { eventId: 'event', taskName },
  });

/** A new process has storage and nothing in memory, and no listener hears of the loss. */
function restartWithNoScreen() {
  connectClient(null);
  Object.assign(useSessionStore.getState(), { isRestored: false, registration: null });
  useTrackingStore.setState({ choice: undefined });
}

async function trackedPhone() {
  const adapters = await registerPhone();
  adapters.location.access = 'background';
  await switchTracking(true);
  return adapters;
}

test('a locked keychain costs the background task neither session nor outbox', async () => {
  const report = stubRoute(routes.reportPositions, () => ({ ok: true as const }));
  const { token, location } = await trackedPhone();
  await outbox.queueComment('JOB-1', 'Belt replaced');
  restartWithNoScreen();

  jest.spyOn(token, 'read').mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await deliver(50.1);
  expect(report).not.toHaveBeenCalled();
  expect(location.isTaskRunning).toBe(true);

  await deliver(50.2);
  expect(report.mock.calls).toMatchObject([
    [
      {
        headers: { Authorization: 'Bearer token-1' },
        body: { positions: [{ lat: 50.2, accuracy: null }] },
      },
    ],
  ]);
  await currentWorkspace().outboxLoaded;
  expect(currentWorkspace().queue.ops()).toMatchObject([{ payload: { text: 'Belt replaced' } }]);
});

test('a task that has outlived its session stops itself and reports nothing', async () => {
  const report = stubRoute(routes.reportPositions, () => ({ ok: true as const }));
  const { token, location } = await trackedPhone();
  await token.remove();
  restartWithNoScreen();
  await deliver(50.1);
  expect(location.isTaskRunning).toBe(false);
  expect(report).not.toHaveBeenCalled();
});

test("tiles come from the administrator's address alone, with no token", async () => {
  await registerPhone();
  const tiles = placeAdapters.tilesFor({
    tileUrl: 'https://tiles.example/{z}/{x}/{y}.png',
    attribution: '© Estates',
  });
  expect(tiles?.attribution).toBe('© Estates');
  expect(tiles?.sourceOf({ z: 10, x: 511, y: 340 })).toStrictEqual({
    uri: 'https://tiles.example/10/511/340.png',
  });
  expect(placeAdapters.tilesFor(null)).toBeNull();
});
