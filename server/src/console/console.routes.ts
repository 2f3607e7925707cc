import { Problem, type VersionedConfiguration, routes } from '@pindocket/contract';
import { changeConfiguration, mergeChange } from '../configuration/changeConfiguration';
import { tuneInBackground } from '../configuration/configuration.routes';
import type { Installation } from '../configuration/installation';
import type { Api } from '../http/api';
import { sendInvitation } from '../sessions/invitations';
import { listDevices, revokeDevice } from './devices';
import { servePages } from './pages';
import { serveSignIn } from './signIn.routes';
import { takeStarter } from './takeStarter';

function editablePartOf(installation: Installation): VersionedConfiguration {
  const { layouts, retiredFields, ...configuration } = installation.configuration;
  return { version: installation.version, configuration };
}

export async function serveConsole(api: Api): Promise<void> {
  await servePages(api.app);
  serveSignIn(api);

  api.handle(routes.getConfiguration, (_, { actor }) => editablePartOf(actor.installation));

  api.handle(routes.changeConfiguration, async ({ body: { version, ...change } }, { stores }) => {
    const changed = await changeConfiguration(stores, (current) => {
      if (current.version === version) return mergeChange(current.configuration, change);
      throw new Problem('version_conflict', {
        message: 'Another administrator has just changed the configuration. Save again',
      });
    });
    if (change.services) tuneInBackground(api);
    return editablePartOf(changed);
  });

  api.handle(routes.takeStarter, async (_, { stores }) => {
    const changed = await takeStarter(stores);
    tuneInBackground(api);
    return editablePartOf(changed);
  });

  api.handle(routes.inviteUser, async ({ params, body }, { actor }) => ({
    channel: await sendInvitation(api.backend, actor.installation, params.id, body.channel),
  }));

  api.handle(routes.listDevices, async (_, call) => ({ devices: await listDevices(call) }));

  api.handle(routes.revokeDevice, async ({ params }, call) => {
    await revokeDevice(call, params.id);
    return { ok: true as const };
  });
}
