import {
  type RuleContext,
  type ServiceConfig,
  type User,
  fullGrants,
  mergeGrants,
} from '@pindocket/contract';
import type { Installation } from '../configuration/installation';
import type { SessionKind } from '../sessions/sessions.store';
import type { Stores } from '../stores';
import { cutServices } from './cutServices';

/** Who is acting, under which configuration. `userId` is empty for the server's own work. */
export interface Actor extends RuleContext {
  installation: Installation;
  /** The services that this actor may use, cut to their rights. */
  services: ReadonlyMap<string, ServiceConfig>;
  /** An administrator in the console, or the server itself: every right, and read-only fields too. */
  isAdministering: boolean;
}

/** What every rule takes: the actor, and the stores of the transaction that it runs in, if any. */
export interface Work {
  stores: Stores;
  actor: Actor;
}

// Users with the same roles share one cut, which lives as long as its configuration.
const cuts = new WeakMap<Installation, Map<string, Actor['services']>>();

function servicesFor(installation: Installation, user: User | undefined): Actor['services'] {
  const known = cuts.get(installation) ?? new Map<string, Actor['services']>();
  cuts.set(installation, known);
  const key = user?.roles.join(' ') ?? '*';
  const services =
    known.get(key) ??
    cutServices(installation.configuration.services, (service) =>
      user ? mergeGrants(service, installation.rolesOf(user)) : fullGrants(service),
    );
  known.set(key, services);
  return services;
}

export function actorFor(
  installation: Installation,
  user: User,
  kind: SessionKind = 'phone',
): Actor {
  const isAdministering = kind === 'console' && user.admin;
  const services = servicesFor(installation, isAdministering ? undefined : user);
  return { installation, services, isAdministering, userId: user.id, today: installation.today() };
}

/** For the command line and for schedules. */
export const systemActor = (installation: Installation): Actor => ({
  installation,
  services: servicesFor(installation, undefined),
  isAdministering: true,
  userId: '',
  today: installation.today(),
});

export const mayUseConsole = (installation: Installation, user: User): boolean =>
  user.admin || installation.rolesOf(user).some((role) => role.dispatch);
