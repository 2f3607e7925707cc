import {
  type Configuration,
  type Grant,
  ITEM_RIGHTS,
  type QrRoute,
  type Role,
  type Schedule,
  placeholdersIn,
  qrRouteFault,
} from '@pindocket/contract';
import { checkService } from './checkService';
import { Faults } from './faults';
import { type FindService, checkConditions, checkJobTemplate, checkServiceId } from './references';

function checkRole(faults: Faults, role: Role, find: FindService) {
  for (const [serviceId, rights] of Object.entries(role.services)) {
    const here = faults.at('services', serviceId);
    const service = checkServiceId(here, find, serviceId);
    if (!service) continue;
    const checkGrant = (at: Faults, grant: Grant) => {
      if (Array.isArray(grant)) checkConditions(at, service, grant);
      if (grant && !rights.read) here.at('read').add('The other rights need the right to read');
    };
    for (const right of ITEM_RIGHTS) checkGrant(here.at(right), rights[right]);
    for (const [actionId, grant] of Object.entries(rights.actions)) {
      checkGrant(here.at('actions', actionId), grant);
      if (!service.actions.some(({ id }) => id === actionId)) {
        here.at('actions', actionId).add(`${service.name} has no action "${actionId}"`);
      }
    }
  }
}

function checkQrRoute(faults: Faults, route: QrRoute, find: FindService) {
  const fault = qrRouteFault(route);
  if (fault) faults.at('pattern').add(fault);
  const { serviceId, actionId, presetId } = route.params;
  const service = serviceId && checkServiceId(faults.at('params', 'serviceId'), find, serviceId);
  if (!service) return;
  if (actionId && !service.actions.some(({ id }) => id === actionId)) {
    faults.at('params', 'actionId').add(`${service.name} has no action "${actionId}"`);
  }
  if (presetId && !service.presetFilters.some(({ id }) => id === presetId)) {
    faults.at('params', 'presetId').add(`${service.name} has no preset "${presetId}"`);
  }
}

function checkSchedule(
  faults: Faults,
  { sourceServiceId, conditions, job }: Schedule,
  find: FindService,
) {
  const source = checkServiceId(faults.at('sourceServiceId'), find, sourceServiceId);
  if (!source) return;
  checkConditions(faults.at('conditions'), source, conditions);
  checkJobTemplate(faults.at('job'), find, job, source);
  for (const { key, label, required, initial } of find(job.serviceId)?.fields ?? []) {
    const here = faults.at('job', 'values', key);
    const value = job.values[key];
    if (required && (value ?? initial) === undefined) here.add(`Each job needs its "${label}"`);
    if (placeholdersIn(value ?? null).includes('$me')) here.add('A schedule has no $me');
  }
}

/** Throws, by path, every place where one part of the configuration contradicts another. */
export function checkConfiguration({
  services,
  roles,
  users,
  qrRoutes,
  schedules,
}: Configuration): void {
  const faults = new Faults();
  const find: FindService = (id) => services.find((service) => service.id === id);

  for (const [section, entries] of Object.entries({ services, roles, schedules })) {
    faults.at(section).checkUnique<{ id: string }>(entries, 'id');
  }
  faults.at('services').checkUnique(services, 'idPrefix');
  services.forEach((service, index) =>
    checkService(faults.at('services', index), service, find, roles),
  );
  roles.forEach((role, index) => checkRole(faults.at('roles', index), role, find));
  qrRoutes.forEach((route, index) => checkQrRoute(faults.at('qrRoutes', index), route, find));
  schedules.forEach((schedule, index) =>
    checkSchedule(faults.at('schedules', index), schedule, find),
  );
  // By ID, since a change lists only some users and a position in the merged list would mislead.
  for (const user of users) {
    const unknown = user.roles.find((roleId) => !roles.some(({ id }) => id === roleId));
    if (unknown) faults.at('users', user.id, 'roles').add(`There is no role "${unknown}"`);
  }
  faults.throwIfAny();
}
