import {
  type ActionDef,
  Problem,
  type ServiceGrants,
  type UploadOp,
  attachmentSchema,
  routes,
} from '@pindocket/contract';
import { UnreachableError } from '@/api/client';
import { currentWorkspace } from '@/store/workspace.store';
import { stubRoute } from '../../../test/api';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { registerPhone } from '../../../test/render';
import { outbox } from './outbox';
import { setUploadHandler } from './uploadHandler';

const item = anItem();
const entry = {
  id: 'JOB-1.1',
  itemId: item.id,
  text: 'Isolate',
  kind: 'tick',
  order: 0,
  done: false,
  late: false,
} as const;
const unsentKinds = () =>
  currentWorkspace()
    .queue.ops()
    .map(({ kind }) => kind);

const arrived = ({ id, itemId, payload, moment }: UploadOp) =>
  attachmentSchema.parse({
    ...payload,
    id,
    itemId,
    url: '/file',
    createdBy: 'tech7',
    createdByName: 'Sam',
    createdAt: moment.shown,
    capturedAt: moment.shown,
    late: false,
    uploadState: 'done',
  });

/** A tick, a signature, and a photo that stays half sent until the test finishes it. */
async function aboutToComplete(contribute: ServiceGrants['contribute'] = [[]]) {
  const service = aService({
    actions: [
      {
        id: 'complete',
        label: 'Complete',
        allowedStatuses: ['Open'],
        toStatus: 'Completed',
        requiresSignature: true,
      },
    ],
    grants: { ...aService().grants, contribute },
  });
  await registerPhone({ config: aConfig({ services: [service] }) });
  const photo = { finish: () => undefined as void };
  setUploadHandler({
    async send(op, { onProgress }) {
      onProgress(0.5);
      if (op.payload.type === 'photo')
        await new Promise<void>((resolve) => (photo.finish = resolve));
      return arrived(op);
    },
    release: async () => undefined,
    share: async () => undefined,
  });
  for (const type of ['photo', 'signature'] as const) {
    await outbox.queueUpload(item.id, { type, file: type, mimeType: 'image/png', sizeBytes: 1 });
  }
  await outbox.queueTick(entry, { done: true });
  return { photo, planned: { service, item, action: service.actions[0] as ActionDef, inputs: {} } };
}

const acceptTicks = () => stubRoute(routes.setChecklistEntry, () => ({ ...entry, done: true }));

test('an action waits for its ticks and signature, but not for a photo', async () => {
  const { planned } = await aboutToComplete();
  await expect(outbox.flushItem(planned)).rejects.toThrow(UnreachableError);

  acceptTicks();
  await outbox.flushItem(planned);
  expect(await outbox.queuedUploads()).toMatchObject([{ payload: { type: 'photo' } }]);
  expect(unsentKinds()).toEqual(['upload']);
});

test('an action that ends the right to contribute waits for the photo too, with progress', async () => {
  acceptTicks();
  const { planned, photo } = await aboutToComplete([
    [{ field: 'status', op: 'eq', value: 'Open' }],
  ]);
  await outbox.flushItem(planned, {
    onProgress({ sent, total, fraction }) {
      if (sent === total - 1 && fraction === (sent + 0.5) / total) photo.finish();
    },
  });
  expect(unsentKinds()).toEqual([]);
});

test('a refused tick holds an action back once, with the reason, unless it needs the checklist', async () => {
  stubRoute(routes.setChecklistEntry, () => Promise.reject(new Problem('item_closed')));
  const { planned } = await aboutToComplete();
  const { message } = new Problem('item_closed');
  const strict = { ...planned, action: { ...planned.action, requiresChecklist: true } };
  await expect(outbox.flushItem(planned)).rejects.toThrow(message);
  await expect(outbox.flushItem(strict)).rejects.toThrow(message);
  await outbox.flushItem(planned);
  expect(unsentKinds()).toContain('tick');
});

test('an action does not wait for a photo whose right has gone already', async () => {
  acceptTicks();
  const { planned } = await aboutToComplete([]);
  await outbox.flushItem(planned);
  expect(unsentKinds()).toEqual(['upload']);
});
