import { type UserConfig, routes } from '@pindocket/contract';
import { renderAsync } from '@testing-library/react-native';
import { provideAdapters } from '@/device/adapters';
import { refreshConfig, useConfigStore } from '@/store/config.store';
import { useSessionStore } from '@/store/session.store';
import { App } from '../App';
import { createAdapters } from './adapters';
import { stubRoute } from './api';
import { aConfig } from './fixtures';
import { registerPhone } from './render';

/** Starts the whole app as after a kill: with nothing but what the adapters have stored. */
export async function launchApp(adapters = createAdapters()) {
  provideAdapters(adapters);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useConfigStore.setState({ config: undefined });
  await renderAsync(<App adapters={adapters} />);
  return adapters;
}

/** The adapters of a phone that registered earlier. The server no longer answers for the configuration. */
export async function aRegisteredPhone(config: UserConfig = aConfig()) {
  const adapters = await registerPhone({ config });
  useConfigStore.setState({ config: undefined });
  const getConfig = stubRoute(routes.getConfig, () => config);
  await refreshConfig();
  getConfig.mockRejectedValue(new Error('Network Error'));
  return adapters;
}
