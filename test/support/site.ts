const mine = [{ field: 'assignee', op: 'eq', value: '$me' }];
const raisedByMe = [{ field: 'createdBy', op: 'eq', value: '$me' }];
const notDone = { field: 'status', op: 'neq', value: 'Done' };
const everything = { read: true, create: true, edit: true, contribute: true };

const user = (id, name, roles, more = {}) => ({
  id,
  name,
  roles,
  email: `${id}@plant-a.example`,
  ...more,
});

/** A small installation that has one of everything, for the API tests. */
export const site = () => ({
  name: 'Plant A',
  timeZone: 'Europe/London',
  services: [
    {
      id: 'jobs',
      name: 'Jobs',
      kind: 'transaction',
      idPrefix: 'JOB',
      titleField: 'summary',
      listFields: ['asset', 'due'],
      positionFrom: ['asset'],
      statuses: [{ name: 'Open' }, { name: 'Started' }, { name: 'Done', final: true }],
      fields: [
        { key: 'summary', label: 'Summary', type: 'text', required: true, maxLength: 120 },
        { key: 'notes', label: 'Notes', type: 'text', multiline: true },
        { key: 'priority', label: 'Priority', type: 'number' },
        { key: 'due', label: 'Due', type: 'date' },
        {
          key: 'trade',
          label: 'Trade',
          type: 'choice',
          options: ['Plumbing', 'Électrique', 'Fabric'],
        },
        { key: 'urgent', label: 'Urgent', type: 'bool' },
        {
          key: 'asset',
          label: 'Asset',
          type: 'lookup',
          lookupServiceId: 'assets',
          scannable: true,
        },
        { key: 'assignee', label: 'Assignee', type: 'lookup', lookupServiceId: 'people' },
        {
          key: 'costCentre',
          label: 'Cost centre',
          type: 'text',
          editable: false,
          initial: 'Estates',
        },
      ],
      presetFilters: [
        {
          id: 'mine',
          name: 'Mine',
          conditions: [...mine, notDone],
          home: 'count',
          offline: 'work',
        },
        {
          id: 'overdue',
          name: 'Overdue',
          conditions: [{ field: 'due', op: 'lt', value: '$today' }, notDone],
          home: 'warning',
          sort: 'due',
        },
      ],
      actions: [
        {
          id: 'start',
          label: 'Start',
          allowedStatuses: ['Open'],
          toStatus: 'Started',
          sets: { assignee: '$me' },
        },
        {
          id: 'close',
          label: 'Close',
          allowedStatuses: ['Open', 'Started'],
          toStatus: 'Done',
          inputs: [
            { key: 'reason', label: 'Reason', type: 'text', required: true },
            { key: 'notes', label: 'Notes', type: 'text' },
          ],
        },
        {
          id: 'signOff',
          label: 'Sign off',
          allowedStatuses: ['Open', 'Started'],
          toStatus: 'Done',
          requiresChecklist: true,
          requiresSignature: true,
        },
        { id: 'reopen', label: 'Reopen', allowedStatuses: ['Done'], toStatus: 'Open' },
      ],
      checklists: [
        {
          when: [{ field: 'trade', op: 'eq', value: 'Fabric' }],
          entries: [{ text: 'Door latches', kind: 'result' }],
        },
        { entries: [{ text: 'Isolate' }, { text: 'Repair' }] },
      ],
    },
    {
      id: 'assets',
      name: 'Assets',
      kind: 'master',
      idPrefix: 'AS',
      titleField: 'name',
      tagField: 'tag',
      keepOffline: true,
      statuses: [{ name: 'In service' }],
      fields: [
        { key: 'name', label: 'Name', type: 'text', required: true },
        { key: 'tag', label: 'Tag', type: 'text', scannable: true },
        { key: 'installed', label: 'Installed', type: 'date' },
        { key: 'cost', label: 'Cost', type: 'number' },
        { key: 'secure', label: 'Secure', type: 'bool' },
      ],
      pageLinks: [
        {
          label: 'Jobs',
          targetServiceId: 'jobs',
          filterTemplate: [{ field: 'asset', op: 'eq', value: '$item.id' }],
        },
      ],
    },
  ],
  roles: [
    {
      id: 'technician',
      name: 'Technician',
      services: {
        jobs: { ...everything, actions: { start: true, close: true, signOff: true, reopen: true } },
        assets: everything,
      },
    },
    {
      id: 'requester',
      name: 'Requester',
      services: {
        jobs: {
          read: raisedByMe,
          create: true,
          edit: raisedByMe,
          contribute: raisedByMe,
          actions: { close: raisedByMe },
        },
        assets: { read: [{ field: 'secure', op: 'neq', value: true }] },
      },
    },
    { id: 'viewer', name: 'Viewer', services: { jobs: { read: true } } },
    { id: 'dispatcher', name: 'Dispatcher', dispatch: true },
  ],
  users: [
    user('tech7', 'Tess Okoro', ['technician'], { phone: '+447700900107' }),
    user('mate', 'Émile Roux', ['technician']),
    user('requester', 'Rhea Singh', ['requester']),
    user('viewer', 'Vic Lund', ['viewer']),
    user('newcomer', 'Noor Aziz', []),
    user('dispatcher', 'Dana Wolfe', ['dispatcher', 'requester']),
    user('admin', 'Ada Marsh', [], { admin: true }),
  ],
  qrRoutes: [
    { pattern: 'https://fm.example/a/{tag}', kind: 'openItem', params: { serviceId: 'assets' } },
  ],
});
