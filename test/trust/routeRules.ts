import { randomUUID } from 'node:crypto';
import { routes } from '@pindocket/contract';
import { importForm } from '../support/importing';
import { SECRET, pictureForm } from './world';

// What a route does for someone who may not read the item that the request is about.
/** It answers as it does for a missing item. */
export const HIDES = 'hides the item';
/** It answers without the item, or refuses the whole service. */
export const FILTERS = 'leaves the item out';
/** It is about no item. */
const NO_ITEM = 'concerns no item';

const onJob = ({ job }, params) => ({ params: { id: job.id, ...params } });
const inJobs = (more) => ({ params: { id: 'jobs' }, ...more });
const searchJobs = () =>
  inJobs({
    query: {
      search: 'alarm',
      sort: 'asset',
      limit: 1,
      filter: [{ field: 'due', op: 'between', value: ['2019-01-01', '$today'] }],
    },
  });
const heldJobs = ({ job, requestersJob }) =>
  inJobs({ body: { sequences: [job.sequence, requestersJob.sequence] } });
const onPhoto = (world) => onJob(world, { attachmentId: world.photo.id });
const importJobs = () => inJobs({ body: importForm('Summary\nNew', { key: 'summary' }) });
const rule = (access, guard, request = () => ({}), more = {}) => ({
  access,
  guard,
  request,
  ...more,
});
const WRITES = { writes: true };

/**
 * For each route: who may call it, how it guards items, and a request that succeeds for someone with
 * every right. A route that is missing here fails the rights test.
 */
export const ROUTE_RULES = {
  getHealth: rule('public', NO_ITEM),
  getInstallation: rule('public', NO_ITEM),
  register: rule('public', NO_ITEM, async ({ server }) => ({
    body: {
      domainId: 'plant-a',
      userId: 'mate',
      deviceId: 'd',
      deviceName: 'Pixel',
      code: await server.invite('mate'),
    },
  })),
  requestConsoleCode: rule('public', NO_ITEM, () => ({ body: { userId: 'admin' } })),
  signInToConsole: rule(
    'public',
    NO_ITEM,
    () => ({ body: { userId: 'admin', code: 'AAAA-AAAA-AAAA' } }),
    { succeedsWith: 401 },
  ),

  endSession: rule('member', NO_ITEM),
  getConfig: rule('member', FILTERS),
  listPeople: rule('member', NO_ITEM, () => ({ query: { search: 'tess' } })),
  listItems: rule('member', FILTERS, searchJobs),
  getHomeCounts: rule('member', FILTERS),
  createItem: rule(
    'member',
    FILTERS,
    ({ asset }) =>
      inJobs({
        body: { values: { summary: 'New', asset: asset.id, priority: 1, due: '2027-01-01' } },
      }),
    WRITES,
  ),
  getItem: rule('member', HIDES, onJob),
  getHistory: rule('member', HIDES, (world) => ({
    ...onJob(world),
    query: { limit: 5, cursor: '' },
  })),
  saveItem: rule(
    'member',
    HIDES,
    (world) => ({
      ...onJob(world),
      body: { version: 1, values: { notes: 'x', assignee: 'mate' } },
    }),
    WRITES,
  ),
  runAction: rule(
    'member',
    HIDES,
    (world) => ({
      ...onJob(world, { actionId: 'close' }),
      body: { version: 1, inputs: { reason: 'x' } },
    }),
    WRITES,
  ),
  postComment: rule(
    'member',
    HIDES,
    (world) => ({ ...onJob(world), body: { id: randomUUID(), text: 'x', ageMs: 5 } }),
    WRITES,
  ),
  setChecklistEntry: rule(
    'member',
    HIDES,
    (world) => ({
      ...onJob(world, { entryId: world.entry.id }),
      body: { done: true, note: 'x', ageMs: 0 },
    }),
    { writes: true, hasChild: true },
  ),
  uploadAttachment: rule(
    'member',
    HIDES,
    async (world) => ({
      ...onJob(world),
      body: await pictureForm({ id: randomUUID(), type: 'photo', ageMs: 5, signerName: 'x' }),
    }),
    WRITES,
  ),
  getAttachmentFile: rule('member', HIDES, onPhoto, { hasChild: true }),
  getAttachmentThumbnail: rule('member', HIDES, onPhoto, { hasChild: true }),
  setPin: rule(
    'member',
    HIDES,
    (world) => ({ ...onJob(world), body: { layoutId: world.plan.id, x: 0, y: 1 } }),
    WRITES,
  ),
  listPins: rule('member', FILTERS, ({ plan }) => ({ params: { id: plan.id } })),
  getPlanImage: rule('member', NO_ITEM, ({ plan }) => ({
    params: { id: plan.id, name: plan.imageUrl.split('/').at(-1) },
  })),
  resolveScan: rule('member', FILTERS, ({ tag }) => ({ body: { text: tag } })),
  forwardItem: rule('member', HIDES, (world) => ({
    ...onJob(world),
    body: { id: randomUUID(), toUserId: 'mate', message: 'x' },
  })),

  reportPositions: rule('phone', NO_ITEM, () => ({
    body: { positions: [{ lat: 1, lng: 2, accuracy: 3, ageMs: 0 }] },
  })),
  erasePosition: rule('phone', NO_ITEM),
  listInbox: rule('phone', FILTERS, () => ({ query: { limit: 200, cursor: '' } })),
  markRead: rule('phone', NO_ITEM, () => ({ body: { ids: ['a'], throughId: 'b' } })),
  getTime: rule('phone', NO_ITEM),
  getManifest: rule('phone', FILTERS, ({ job }) => ({ body: { tags: ['a'], seen: [job.id] } })),
  getHeldItems: rule('phone', FILTERS, heldJobs),
  getHeldWork: rule('phone', FILTERS, heldJobs),

  countItems: rule('dispatch', FILTERS, () => inJobs({ query: { search: SECRET } })),
  listItemDetails: rule('dispatch', FILTERS, ({ job }) => inJobs({ query: { ids: [job.id] } })),
  changeItems: rule(
    'dispatch',
    HIDES,
    ({ job }) => ({ body: { items: [{ id: job.id, version: 1 }], values: { priority: 2 } } }),
    WRITES,
  ),
  createJobs: rule(
    'dispatch',
    HIDES,
    ({ asset }) => ({
      params: { id: 'assets' },
      body: {
        ids: [asset.id],
        job: { serviceId: 'jobs', values: { summary: '$item.title', due: '$today+1' } },
      },
    }),
    WRITES,
  ),
  setLocation: rule(
    'dispatch',
    HIDES,
    (world) => ({ ...onJob(world), body: { location: { lat: 1, lng: 2 } } }),
    WRITES,
  ),

  listDeletedItems: rule('admin', NO_ITEM, searchJobs),
  setDeleted: rule('admin', NO_ITEM, ({ job }) =>
    inJobs({ body: { ids: [job.id], deleted: true } }),
  ),
  getConfiguration: rule('admin', NO_ITEM),
  changeConfiguration: rule('admin', NO_ITEM, async ({ admin }) => {
    const { version, configuration } = await admin.ok(routes.getConfiguration);
    const { services, qrRoutes, timeZone } = configuration;
    return { body: { version, services, qrRoutes, timeZone } };
  }),
  takeStarter: rule('admin', NO_ITEM, undefined, { succeedsWith: 409 }),
  inviteUser: rule('admin', NO_ITEM, () => ({ params: { id: 'mate' }, body: { channel: 'mail' } })),
  listDevices: rule('admin', NO_ITEM),
  revokeDevice: rule('admin', NO_ITEM, async ({ admin }) => ({
    params: { id: (await admin.ok(routes.listDevices)).devices.at(-1).id },
  })),
  sendAnnouncement: rule('admin', NO_ITEM, ({ job }) => ({
    body: { to: { roleId: 'requester' }, title: 'x', body: 'y', itemId: job.id },
  })),
  exportItems: rule('dispatch', FILTERS, searchJobs),
  previewImport: rule('admin', NO_ITEM, importJobs),
  importItems: rule('admin', NO_ITEM, importJobs),
  uploadPlan: rule('admin', NO_ITEM, async () => ({
    body: await pictureForm({ name: 'Basement' }),
  })),
  renamePlan: rule('admin', NO_ITEM, ({ plan }) => ({
    params: { id: plan.id },
    body: { name: 'Loft' },
  })),
  removePlan: rule('admin', NO_ITEM, ({ sparePlan }) => ({ params: { id: sparePlan.id } })),
};

/** A client that holds every right over a route. */
export function entitledClient(server, { access }) {
  if (access === 'public') return server.stranger;
  return access === 'member' || access === 'phone'
    ? server.phoneOf('tech7')
    : server.consoleOf('admin');
}
