import {
  type ActionDef,
  type Configuration,
  type FieldDef,
  PEOPLE,
  type ServiceDef,
  filterableField,
  isBuiltInKey,
  isFinalStatus,
} from '@pindocket/contract';
import type { Faults } from './faults';
import {
  type FindService,
  checkConditions,
  checkJobTemplate,
  checkServiceId,
  checkValue,
  checkValueTemplate,
} from './references';

function checkFields(faults: Faults, fields: readonly FieldDef[], find: FindService) {
  faults.checkUnique(fields, 'key');
  fields.forEach((field, index) => {
    const here = faults.at(index);
    if (isBuiltInKey(field.key)) here.at('key').add(`Every item already has "${field.key}"`);
    if (field.type === 'choice' && !field.options?.length) here.at('options').add('Add an option');
    if (field.type !== 'lookup' && field.lookupServiceId) {
      here.at('lookupServiceId').add('Only a lookup has a target');
    }
    if (field.type === 'lookup' && field.lookupServiceId !== PEOPLE) {
      checkServiceId(here.at('lookupServiceId'), find, field.lookupServiceId);
    }
    if (field.scannable && field.type !== 'text' && field.type !== 'lookup') {
      here.at('scannable').add('Only a text or a lookup can be scanned');
    }
    if (field.initial !== undefined) checkValue(here.at('initial'), field, field.initial);
  });
}

function checkAction(faults: Faults, service: ServiceDef, action: ActionDef, find: FindService) {
  const checkStatus = (here: Faults, name: string) => {
    if (!service.statuses.some((status) => status.name === name))
      here.add(`There is no status "${name}"`);
  };
  action.allowedStatuses.forEach((name) => checkStatus(faults.at('allowedStatuses'), name));
  if (action.toStatus) checkStatus(faults.at('toStatus'), action.toStatus);

  const runsWhenClosed = action.allowedStatuses.some((name) => isFinalStatus(service, name));
  const reopens = action.toStatus !== undefined && !isFinalStatus(service, action.toStatus);
  if (runsWhenClosed && !reopens) {
    faults.at('toStatus').add('An action on a final status must reopen the item');
  }

  checkFields(faults.at('inputs'), action.inputs, find);
  action.inputs.forEach((input, index) => {
    const field = service.fields.find(({ key }) => key === input.key);
    if (field && (field.type !== input.type || field.lookupServiceId !== input.lookupServiceId)) {
      faults
        .at('inputs', index, 'type')
        .add(`It writes "${field.label}", so it needs that field's type`);
    }
  });
  checkValueTemplate(faults.at('sets'), service, action.sets, service);
}

function checkFieldRoles(faults: Faults, service: ServiceDef) {
  const check = (here: Faults, key: string, type?: FieldDef['type']) => {
    const field = service.fields.find((candidate) => candidate.key === key);
    if (!field) here.add(`There is no field "${key}"`);
    else if (type && field.type !== type) here.add(`"${field.label}" must be a ${type} field`);
  };
  check(faults.at('titleField'), service.titleField, 'text');
  if (service.tagField) check(faults.at('tagField'), service.tagField, 'text');
  service.listFields.forEach((key) => check(faults.at('listFields'), key));
  service.positionFrom.forEach((key) => check(faults.at('positionFrom'), key, 'lookup'));
}

export function checkService(
  faults: Faults,
  service: ServiceDef,
  find: FindService,
  roles: Configuration['roles'],
): void {
  if (service.id === PEOPLE) faults.at('id').add(`"${PEOPLE}" is built in`);
  checkFields(faults.at('fields'), service.fields, find);
  checkFieldRoles(faults, service);
  faults.at('statuses').checkUnique(service.statuses, 'name');

  faults.at('presetFilters').checkUnique(service.presetFilters, 'id');
  service.presetFilters.forEach(({ conditions, sort }, index) => {
    const here = faults.at('presetFilters', index);
    checkConditions(here.at('conditions'), service, conditions);
    const sortKey = sort?.replace(/^-/, '');
    if (sortKey && !filterableField(service, sortKey))
      here.at('sort').add(`There is no field "${sortKey}"`);
  });

  faults.at('actions').checkUnique(service.actions, 'id');
  service.actions.forEach((action, index) =>
    checkAction(faults.at('actions', index), service, action, find),
  );

  service.pageLinks.forEach((link, index) => {
    const here = faults.at('pageLinks', index);
    const target = checkServiceId(here.at('targetServiceId'), find, link.targetServiceId);
    if (target) checkConditions(here.at('filterTemplate'), target, link.filterTemplate, service);
  });

  service.checklists.forEach(({ when }, index) =>
    checkConditions(faults.at('checklists', index, 'when'), service, when),
  );
  if (service.remedial) checkJobTemplate(faults.at('remedial'), find, service.remedial, service);

  service.notifications.forEach(({ on, when, roleId }, index) => {
    const here = faults.at('notifications', index);
    checkConditions(here.at('when'), service, when);
    if ((roleId || on === 'created') && !roles.some((role) => role.id === roleId)) {
      here.at('roleId').add(roleId ? `There is no role "${roleId}"` : 'Choose the role to notify');
    }
  });
}
