import {
  type FieldDef,
  type Person,
  type Role,
  type ServiceDef,
  type User,
  dayIn,
} from '@pindocket/contract';
import type { Stores } from '../stores';
import type { ConfigurationVersion, StoredConfiguration } from './configuration.store';

/** One version of the configuration, arranged for looking things up. */
export class Installation {
  readonly version: number;
  readonly configuration: StoredConfiguration;
  readonly #users: Map<string, User>;
  #day = { minute: 0, today: '' };

  constructor({ version, configuration }: ConfigurationVersion) {
    this.version = version;
    this.configuration = configuration;
    this.#users = new Map(configuration.users.map((user) => [user.id, user]));
  }

  service(id: string | undefined): ServiceDef | undefined {
    return this.configuration.services.find((service) => service.id === id);
  }

  retiredFields(serviceId: string): FieldDef[] {
    return this.configuration.retiredFields[serviceId] ?? [];
  }

  activeUser(id: string): User | undefined {
    const user = this.#users.get(id);
    return user?.disabled ? undefined : user;
  }

  rolesOf(user: User): Role[] {
    return this.configuration.roles.filter((role) => user.roles.includes(role.id));
  }

  nameOf(userId: string): string {
    return this.#users.get(userId)?.name ?? userId;
  }

  person(userId: string): Person {
    const user = this.#users.get(userId);
    const role = user
      ? this.rolesOf(user)
          .map(({ name }) => name)
          .join(', ')
      : '';
    return {
      userId,
      name: this.nameOf(userId),
      role: role || (user?.admin ? 'Administrator' : ''),
    };
  }

  /** Every request asks, and a day can only turn on the minute. */
  today(): string {
    const minute = Math.floor(Date.now() / 60_000);
    if (minute !== this.#day.minute)
      this.#day = { minute, today: dayIn(this.configuration.timeZone) };
    return this.#day.today;
  }
}

export const loadInstallation = async (stores: Stores, lock?: 'share'): Promise<Installation> =>
  new Installation(await stores.configuration.load(lock));

export interface InstallationCache {
  current(): Promise<Installation>;
  atLeast(version: number): Promise<Installation>;
}

export function cacheInstallation(stores: Stores): InstallationCache {
  let latest: Installation | undefined;
  let loading: Promise<Installation> | undefined;

  async function atLeast(version: number): Promise<Installation> {
    while (!latest || latest.version < version) {
      loading ??= loadInstallation(stores).finally(() => (loading = undefined));
      latest = await loading;
    }
    return latest;
  }

  return { atLeast, current: async () => atLeast(await stores.configuration.version()) };
}
