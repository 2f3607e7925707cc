import './api';
import type { UserConfig } from '@pindocket/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { InterfaceProviders } from '@/context/InterfaceProviders';
import { OfflineProvider } from '@/context/OfflineProvider';
import { provideAdapters } from '@/device/adapters';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { MainRoutes, ScreenProps } from '@/navigation/types';
import { useConfigStore } from '@/store/config.store';
import { abandonSession, beginSession, useSessionStore } from '@/store/session.store';
import { createAdapters } from './adapters';
import { aConfig } from './fixtures';

interface Phone {
  config?: UserConfig;
  adapters?: ReturnType<typeof createAdapters>;
}

/** Puts the stores where they are on a registered phone. Rendering does it unless a test has. */
export async function registerPhone({
  config = aConfig(),
  adapters = createAdapters(),
}: Phone = {}) {
  provideAdapters(adapters);
  await beginSession({
    domainId: config.installation.domainId,
    userId: config.user.id,
    deviceId: 'device-1',
    sessionToken: 'token-1',
    registeredAt: '2027-01-04T08:00:00.000Z',
    origin: 'https://plant-a.test',
  });
  useConfigStore.setState({ config });
  return adapters;
}

afterEach(async () => {
  await cleanupAsync();
  if (useSessionStore.getState().registration) await abandonSession();
});

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

interface Options extends Phone {
  /** Screens that it may navigate to. `navigationRef.getCurrentRoute()` tells where it went. */
  reaches?: (keyof MainRoutes)[];
}

export async function renderScreen<Name extends keyof MainRoutes>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  params: MainRoutes[Name],
  { reaches = [], ...phone }: Options = {},
) {
  if (!useSessionStore.getState().registration) await registerPhone(phone);
  await renderAsync(
    <InterfaceProviders>
      <OfflineProvider>
        <NavigationRoot>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name={name}
              component={component as ComponentType}
              initialParams={params}
            />
            {reaches.map((other) => (
              <Stack.Screen key={other} name={other} component={Elsewhere} />
            ))}
          </Stack.Navigator>
        </NavigationRoot>
      </OfflineProvider>
    </InterfaceProviders>,
  );
}

/** Draws a part of a screen, with all that a screen has around it. */
export const renderPart = (element: ReactElement, options?: Options) =>
  renderScreen('Tabs', () => element, undefined, options);
