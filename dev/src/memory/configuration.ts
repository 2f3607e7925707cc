import {
  type ConfigurationStore,
  type ConfigurationVersion,
  EMPTY_CONFIGURATION,
} from '@pindocket/server/configuration/configuration.store';
import type { OpenTable } from './tables';

export function configurationInMemory(open: OpenTable): ConfigurationStore {
  const table = open<ConfigurationVersion>('configuration');
  const stored = () => table.get('current') ?? { version: 0, configuration: EMPTY_CONFIGURATION };
  return {
    version: async () => stored().version,
    load: async () => stored(),
    // Transactions already take turns here.
    holdWritersOff: async () => undefined,
    save: async ({ version, configuration }) => table.set('current', { version, configuration }),
  };
}
