import { type Person, type UserConfig, searchPeople } from '@pindocket/contract';
import type { Actor } from '../rights/actor';

/** Plans and colleagues' names are for people who have been given something to work on. */
export const seesSiteDirectory = (actor: Actor): boolean =>
  actor.isAdministering || actor.services.size > 0;

export function userConfigOf(actor: Actor, domainId: string): UserConfig {
  const { installation, services } = actor;
  const { name, timeZone, qrRoutes, layouts, basemap } = installation.configuration;
  const { userId: id, ...person } = installation.person(actor.userId);
  return {
    version: installation.version,
    installation: { domainId, name, timeZone },
    user: { id, ...person, admin: actor.isAdministering },
    services: [...services.values()],
    qrRoutes: qrRoutes.filter(({ params }) => !params.serviceId || services.has(params.serviceId)),
    layouts: seesSiteDirectory(actor) ? layouts : [],
    basemap: seesSiteDirectory(actor) ? basemap : null,
  };
}

const byName = new Intl.Collator();

export function findPeople(actor: Actor, search = ''): Person[] {
  if (!seesSiteDirectory(actor)) return [];
  const { installation } = actor;
  const people = installation.configuration.users
    .filter((user) => !user.disabled)
    .map((user) => installation.person(user.id));
  return searchPeople(people, search).sort((a, b) => byName.compare(a.name, b.name));
}
