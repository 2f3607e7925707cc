import { Problem } from '@pindocket/contract';
import { changeConfiguration, mergeChange } from '../configuration/changeConfiguration';
import type { Installation } from '../configuration/installation';
import { starter } from '../configuration/starter';
import type { Stores } from '../stores';

/** Roles and QR routes that were set up before any service stay beside the starter's. */
export const takeStarter = (stores: Stores): Promise<Installation> =>
  changeConfiguration(stores, ({ configuration }) => {
    if (configuration.services.length > 0) {
      throw new Problem('version_conflict', { message: 'This installation already has services' });
    }
    const started = mergeChange(configuration, starter);
    const ownRoles = configuration.roles.filter(
      (own) => !started.roles.some(({ id }) => id === own.id),
    );
    return {
      ...started,
      roles: [...ownRoles, ...started.roles],
      qrRoutes: [...configuration.qrRoutes, ...(starter.qrRoutes ?? [])],
    };
  });
