import {
  type Configuration,
  type ConfigurationChange,
  Problem,
  type User,
  normaliseSignInName,
} from '@pindocket/contract';

/** The piece of the configuration that one form edits. */
export interface Part<Value> {
  read(configuration: Configuration): Value | undefined;
  write(configuration: Configuration, value: Value): ConfigurationChange;
  /** Where the server reports its faults. */
  paths(configuration: Configuration): string[];
}

export type ListSection = 'services' | 'roles' | 'schedules';
export type EntryOf<Section extends ListSection> = Configuration[Section][number];

/** Without an ID, the entry is a new one. */
export function entryPart<Section extends ListSection>(
  section: Section,
  id?: string,
): Part<EntryOf<Section>> {
  const entriesIn = (configuration: Configuration): EntryOf<Section>[] => configuration[section];
  function indexIn(configuration: Configuration) {
    const index = entriesIn(configuration).findIndex((entry) => entry.id === id);
    return index < 0 ? entriesIn(configuration).length : index;
  }
  return {
    read: (configuration) => entriesIn(configuration)[indexIn(configuration)],
    write: (configuration, entry) => ({
      [section]: entriesIn(configuration).toSpliced(indexIn(configuration), 1, entry),
    }),
    paths: (configuration) => [`${section}.${indexIn(configuration)}`],
  };
}

/** A service takes the rights that were granted on it along. */
export function withoutEntry(
  configuration: Configuration,
  section: ListSection,
  id: string,
): ConfigurationChange {
  const roles = configuration.roles.map(
    ({ services: { [id]: removed, ...services }, ...role }) => ({ ...role, services }),
  );
  return {
    ...(section === 'services' && { roles }),
    [section]: configuration[section].filter((entry) => entry.id !== id),
  };
}

export const userPart = (id?: string): Part<User> => ({
  read: ({ users }) => users.find((user) => user.id === id),
  write({ users }, user) {
    // The server takes a known ID as an update of that user.
    const namesake = !id && users.find((other) => other.id === normaliseSignInName(user.id));
    if (!namesake) return { users: [user] };
    throw Problem.inFields('invalid_configuration', {
      'users.0.id': `${namesake.name} already has this ID`,
    });
  },
  paths: () => ['users.0', `users.${id}`],
});

export const sectionsPart = <Key extends keyof Configuration>(
  ...keys: Key[]
): Part<Pick<Configuration, Key>> => ({
  read: (configuration) =>
    Object.fromEntries(keys.map((key) => [key, configuration[key]])) as Pick<Configuration, Key>,
  write: (_, sections) => sections,
  paths: () => [''],
});
