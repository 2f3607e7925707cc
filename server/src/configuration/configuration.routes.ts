import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { sendWithEtag } from '../http/etag';
import { findPeople, userConfigOf } from './userConfig';

/** Builds the indexes that the configuration calls for, without holding up any request. */
export function tuneInBackground({ app, backend }: Api): void {
  backend.stores.items.tune().catch((err: unknown) => {
    app.log.warn({ err }, 'Indexes were not brought up to date. The next start tries again');
  });
}

export function serveConfiguration(api: Api): void {
  const { stores, settings } = api.backend;
  const { domainId } = settings;

  api.app.addHook('onListen', async () => tuneInBackground(api));

  api.handle(routes.getHealth, async () => {
    await stores.configuration.version();
    return { ok: true as const };
  });

  api.handle(routes.getInstallation, async () => {
    const { configuration } = await api.installations.current();
    return { domainId, name: configuration.name };
  });

  api.handle(routes.getConfig, (_, { actor, reply }) =>
    sendWithEtag(reply, userConfigOf(actor, domainId)),
  );

  api.handle(routes.listPeople, ({ query }, { actor, reply }) =>
    sendWithEtag(reply, { people: findPeople(actor, query.search) }),
  );
}
