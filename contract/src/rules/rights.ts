import type { FieldDef } from '../model/field';
import type { ItemRights } from '../model/item';
import type { Grant, Role, RoleRights, Scope, ServiceGrants } from '../model/role';
import type { ServiceConfig, ServiceDef } from '../model/service';
import type { Matchable, ServiceShape } from './builtInFields';
import { meetsConditions } from './conditions';
import type { RuleContext } from './placeholders';

type PickGrant = (rights: RoleRights) => Grant | undefined;

function grantsFrom(service: ServiceDef, scopeOf: (pick: PickGrant) => Scope): ServiceGrants {
  return {
    read: scopeOf((rights) => rights.read),
    create: scopeOf((rights) => rights.create),
    edit: scopeOf((rights) => rights.edit),
    contribute: scopeOf((rights) => rights.contribute),
    actions: Object.fromEntries(
      service.actions.map(({ id }) => [id, scopeOf((rights) => rights.actions[id])]),
    ),
  };
}

/** Roles add up: whatever any of them grants is granted. */
export const mergeGrants = (service: ServiceDef, roles: readonly Role[]): ServiceGrants =>
  grantsFrom(service, (pick) => {
    const grants = roles.flatMap((role) => role.services[service.id] ?? []).map(pick);
    return grants.includes(true) ? [[]] : grants.filter((grant) => Array.isArray(grant));
  });

export const fullGrants = (service: ServiceDef): ServiceGrants => grantsFrom(service, () => [[]]);

export const isInScope = (
  service: ServiceShape,
  item: Matchable,
  scope: Scope,
  context: RuleContext,
): boolean => scope.some((conditions) => meetsConditions(service, item, conditions, context));

export const isFinalStatus = (service: ServiceShape, status: string): boolean =>
  service.statuses.some(({ name, final }) => final && name === status);

/** What the user may do to an item that they can read. */
export function rightsOn(
  service: ServiceConfig,
  item: Matchable,
  context: RuleContext,
): ItemRights {
  const granted = (scope: Scope = []) => isInScope(service, item, scope, context);
  return {
    edit: !isFinalStatus(service, item.status) && granted(service.grants.edit),
    contribute: granted(service.grants.contribute),
    actions: service.actions
      .filter(({ allowedStatuses }) => allowedStatuses.includes(item.status))
      .map(({ id }) => id)
      .filter((id) => granted(service.grants.actions[id])),
  };
}

export const isFieldEditable = (field: FieldDef, rights: Pick<ItemRights, 'edit'>): boolean =>
  field.editable && rights.edit;
