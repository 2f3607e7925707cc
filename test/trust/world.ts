import { routes } from '@pindocket/contract';
import { formOf, plainJpeg } from '../support/mediaFixtures';

/** Stands in everything that the requester, the dispatcher and the newcomer may not see. */
export const SECRET = 'Zyzzyva';
export const SECRET_LATITUDE = 12.3456;

export const pictureForm = async (fields) => formOf({ ...fields, file: await plainJpeg() });

let worlds = 0;

/** A technician's job on a secure asset, with one of everything, and jobs of others that name that asset. */
export async function buildWorld(server) {
  const [tech, admin] = [await server.phoneOf('tech7'), await server.consoleOf('admin')];
  const tag = `VAULT-${++worlds}`;
  const asset = await tech.create('assets', { name: `${SECRET} vault`, tag, secure: true });
  const location = { lat: SECRET_LATITUDE, lng: 1 };
  await admin.ok(routes.setLocation, { params: { id: asset.id }, body: { location } });
  const newPlan = async () =>
    admin.ok(routes.uploadPlan, { body: await pictureForm({ name: 'Roof' }) });
  const [plan, sparePlan] = [await newPlan(), await newPlan()];

  const job = await tech.create('jobs', {
    summary: `${SECRET} alarm`,
    asset: asset.id,
    assignee: 'requester',
    due: '2020-01-01',
  });
  const params = { id: job.id };
  await tech.ok(routes.postComment, { params, body: { id: `comment-${worlds}`, text: SECRET } });
  await tech.ok(routes.setPin, { params, body: { layoutId: plan.id, x: 0.5, y: 0.5 } });
  const photo = await tech.ok(routes.uploadAttachment, {
    params,
    body: await pictureForm({ id: `photo-${worlds}`, type: 'photo' }),
  });
  for (const toUserId of ['requester', 'newcomer']) {
    await tech.ok(routes.forwardItem, { params, body: { id: `${toUserId}-${worlds}`, toUserId } });
  }

  const ownJobOf = async (userId) => {
    const own = await (
      await server.phoneOf(userId)
    ).create('jobs', { summary: 'Mine', assignee: userId });
    return (await tech.save(own, { asset: asset.id })).body.item;
  };
  const [requestersJob] = [await ownJobOf('requester'), await ownJobOf('dispatcher')];
  const [entry] = (await tech.details(job.id)).checklist;
  return { server, admin, asset, tag, job, entry, photo, plan, sparePlan, requestersJob };
}
