import { type Configuration, type ConfigurationChange, routes } from '@pindocket/contract';
import { request } from './client';

/**
 * Makes a change from the very latest configuration, so that what another administrator did elsewhere
 * in it stays. `changeOf` may call the change off by giving nothing. Tells whether it was made.
 */
export async function changeConfiguration(
  changeOf: (
    latest: Configuration,
  ) => Promise<ConfigurationChange | undefined> | ConfigurationChange,
): Promise<boolean> {
  const { version, configuration } = await request(routes.getConfiguration, {});
  const change = await changeOf(configuration);
  if (change) await request(routes.changeConfiguration, { body: { ...change, version } });
  return !!change;
}
