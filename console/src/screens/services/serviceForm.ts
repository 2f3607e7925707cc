import type { FieldDef, ServiceDef } from '@pindocket/contract';
import type { Binding } from '@/utils/binding';

export interface TabProps {
  bind: Binding<ServiceDef>;
  /** Every service, with this one as it stands in the form. */
  services: ServiceDef[];
}

export const BLANK_FIELD: FieldDef = {
  key: '',
  label: '',
  type: 'text',
  required: false,
  editable: true,
  scannable: false,
};

export const BLANK_SERVICE: ServiceDef = {
  id: '',
  name: '',
  icon: 'folder',
  order: 100,
  kind: 'transaction',
  idPrefix: '',
  titleField: 'name',
  listFields: [],
  fields: [{ ...BLANK_FIELD, key: 'name', label: 'Name', required: true }],
  statuses: [{ name: 'Open', tone: 'info', final: false }],
  presetFilters: [],
  actions: [],
  pageLinks: [],
  checklists: [],
  keepOffline: false,
  photosOnCreate: false,
  positionFrom: [],
  notifications: [],
};
