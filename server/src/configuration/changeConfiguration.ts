import { isDeepStrictEqual } from 'node:util';
import { type ConfigurationChange, Problem } from '@pindocket/contract';
import { systemActor } from '../rights/actor';
import { revokeSessions } from '../sessions/sessions';
import type { Stores } from '../stores';
import { checkConfiguration } from './checks/checkConfiguration';
import { checkStranding } from './checks/checkStranding';
import { Faults } from './checks/faults';
import type { StoredConfiguration } from './configuration.store';
import { Installation } from './installation';
import { refitItems } from './refitItems';

const hasAdministrator = ({ users }: StoredConfiguration) =>
  users.some((user) => user.admin && !user.disabled);

function withRetiredFields(before: Installation, next: StoredConfiguration): StoredConfiguration {
  const retired = next.services.map(({ id, fields }) => {
    const known = [...before.retiredFields(id), ...(before.service(id)?.fields ?? [])];
    return [id, known.filter((old) => !fields.some(({ key }) => key === old.key))] as const;
  });
  return { ...next, retiredFields: Object.fromEntries(retired) };
}

/**
 * The one way in which the configuration changes: whole and checked, or not at all. Follow it with
 * `items.tune()`, outside any transaction, so that new fields get their indexes.
 */
export function changeConfiguration(
  outer: Stores,
  edit: (current: Installation) => StoredConfiguration,
): Promise<Installation> {
  return outer.transaction(async (stores) => {
    const before = new Installation(await stores.configuration.load('update'));
    const configuration = withRetiredFields(before, edit(before));
    checkConfiguration(configuration);
    if (hasAdministrator(before.configuration) && !hasAdministrator(configuration)) {
      throw new Problem('last_administrator');
    }
    if (!isDeepStrictEqual(configuration.services, before.configuration.services)) {
      await stores.configuration.holdWritersOff();
    }
    await checkStranding(stores, before.configuration, configuration);

    const after = new Installation({ version: before.version + 1, configuration });
    await refitItems({ stores, actor: systemActor(after) }, before);
    for (const { id, disabled } of configuration.users) {
      if (disabled && before.activeUser(id)) await revokeSessions(stores, { userId: id });
    }
    await stores.configuration.save(after);
    // A new schedule that is already due runs now, not at the next regular check.
    if (configuration.schedules.length > 0) await stores.jobs.add([{ name: 'schedules' }]);
    return after;
  });
}

/** The sections that a change holds replace the stored ones, but users are added or updated by ID. */
export function mergeChange(
  current: StoredConfiguration,
  change: ConfigurationChange,
): StoredConfiguration {
  const faults = new Faults(['users']);
  faults.checkUnique(change.users ?? [], 'id');
  faults.throwIfAny();
  const users = new Map([...current.users, ...(change.users ?? [])].map((user) => [user.id, user]));
  return { ...current, ...change, users: [...users.values()] };
}

export const applyConfiguration = (
  stores: Stores,
  change: ConfigurationChange,
): Promise<Installation> =>
  changeConfiguration(stores, ({ configuration }) => mergeChange(configuration, change));
