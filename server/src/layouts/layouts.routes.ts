import { Problem, routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { receiveUpload } from '../media/receiveUpload';
import { sendMedia } from '../media/sendMedia';
import { withStaging } from '../media/staging';
import { openPlan } from './findPlan';
import { listPins, setPin } from './pins';
import { planImageUrl, planMedia } from './planImages';
import { addPlan, removePlan, renamePlan } from './plans';

export function serveLayouts(api: Api): void {
  const { mediaDir } = api.backend.settings;

  api.handle(routes.setPin, ({ params, body }, call) =>
    call.write(async (work) => ({ item: await setPin(work, params.id, body) })),
  );

  api.handle(routes.listPins, ({ params }, call) => listPins(call, params.id));

  api.handle(routes.getPlanImage, ({ params: { id, name } }, { actor, reply }) => {
    if (openPlan(actor, id).imageUrl !== planImageUrl(id, name)) throw new Problem('not_found');
    return sendMedia(reply, mediaDir, planMedia(name));
  });

  api.handle(routes.uploadPlan, (_, { request, stores }) =>
    withStaging(mediaDir, async (staging) => {
      const { fields, file } = await receiveUpload(request, routes.uploadPlan.multipart, staging);
      return addPlan(stores, staging, { ...fields, file });
    }),
  );

  api.handle(routes.renamePlan, ({ params, body }, call) =>
    call.write((work) => renamePlan(work, params.id, body.name)),
  );

  api.handle(routes.removePlan, ({ params }, call) =>
    call.write(async (work) => {
      await removePlan(work, params.id);
      return { ok: true as const };
    }),
  );
}
