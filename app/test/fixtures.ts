import {
  type DataItem,
  type ServiceConfig,
  type UserConfig,
  serviceConfigSchema,
  type z,
} from '@pindocket/contract';

export const aService = (
  changes: Partial<z.input<typeof serviceConfigSchema>> = {},
): ServiceConfig =>
  serviceConfigSchema.parse({
    id: 'jobs',
    name: 'Jobs',
    itemName: 'job',
    kind: 'transaction',
    idPrefix: 'JOB',
    titleField: 'summary',
    listFields: ['priority', 'due'],
    fields: [
      { key: 'summary', label: 'Summary', type: 'text', required: true },
      { key: 'priority', label: 'Priority', type: 'number' },
      { key: 'due', label: 'Due', type: 'date' },
      { key: 'assignee', label: 'Assignee', type: 'lookup', lookupServiceId: 'people' },
    ],
    statuses: [
      { name: 'Open', tone: 'info' },
      { name: 'Completed', tone: 'success', final: true },
    ],
    canCreate: true,
    grants: { read: [[]], create: [[]], edit: [[]], contribute: [[]], actions: {} },
    ...changes,
  });

export const aConfig = (changes: Partial<UserConfig> = {}): UserConfig => ({
  version: 1,
  installation: { domainId: 'plant-a', name: 'Plant A', timeZone: 'UTC' },
  user: { id: 'tech7', name: 'Sam Okafor', role: 'Technician', admin: false },
  services: [aService()],
  qrRoutes: [],
  layouts: [],
  basemap: null,
  ...changes,
});

export const anItem = (changes: Partial<DataItem> = {}): DataItem => ({
  id: 'JOB-1',
  serviceId: 'jobs',
  kind: 'transaction',
  title: 'Belt squeal',
  status: 'Open',
  values: { summary: changes.title ?? 'Belt squeal' },
  lookupTitles: {},
  version: 1,
  revision: 1,
  sequence: 1,
  createdAt: '2027-01-04T09:00:00.000Z',
  updatedAt: '2027-01-04T09:00:00.000Z',
  ...changes,
});
