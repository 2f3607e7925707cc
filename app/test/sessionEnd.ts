import { Problem, type UserConfig, routes } from '@pindocket/contract';
import { act, screen } from '@testing-library/react-native';
import { request } from '@/api/client';
import { navigationRef } from '@/navigation/navigationRef';
import type { MainRoutes } from '@/navigation/types';
import type { createAdapters } from './adapters';
import { stubRoute } from './api';
import { restart, setOnline } from './details';
import { aRegisteredPhone, launchApp } from './launch';

const never = () => new Promise<never>(() => undefined);

export const goTo = <Name extends keyof MainRoutes>(name: Name, params: MainRoutes[Name]) =>
  act(async () => navigationRef.dispatch({ type: 'PUSH', payload: { name, params } }));

/** Starts the whole app, so that the end of its session takes the screens away, and opens one. */
export async function launchOn<Name extends keyof MainRoutes>(
  name: Name,
  params: MainRoutes[Name],
  config?: UserConfig,
) {
  const adapters = await aRegisteredPhone(config);
  // Unanswered, the app's own background requests neither end its session nor make it offline.
  for (const route of [
    routes.getConfig,
    routes.getHomeCounts,
    routes.listInbox,
    routes.getManifest,
  ])
    stubRoute(route, never);
  await setOnline(true);
  await launchApp(adapters);
  await screen.findByRole('button', { name: 'Jobs' });
  await goTo(name, params);
  return adapters;
}

/** The server answers some request in the background with a 401. */
export async function endSession() {
  stubRoute(routes.getConfig, () => Promise.reject(new Problem('session_ended')));
  await act(() => request(routes.getConfig, {}).catch(() => undefined));
  stubRoute(routes.getConfig, never);
}

/** Waits for Register, and gives the same user a new session with no screen drawn. */
export async function registerAgain(adapters: ReturnType<typeof createAdapters>) {
  await screen.findByText('Register this device');
  await restart({ adapters });
}
