import { type DataItem, isFinalStatus } from '@pindocket/contract';
import type { Backend } from '@pindocket/server/backend';
import { applyConfiguration } from '@pindocket/server/configuration/changeConfiguration';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { type NewItem, insertItems } from '@pindocket/server/items/insertItems';
import { updateItems } from '@pindocket/server/items/updateItems';
import { savePlan } from '@pindocket/server/layouts/plans';
import { openService } from '@pindocket/server/rights/access';
import { actorFor } from '@pindocket/server/rights/actor';
import { type Stage, failCheck, playMorning, signOff, workThrough } from './activity';
import { FLOORS } from './campus';
import { demoConfiguration } from './configuration';
import { drawPlan } from './drawPlan';
import { inspections, requests, workOrders } from './jobs';
import { type IdOf, assets, locations, parts } from './registers';

/** Adds items. One in a final status is first worked and signed, so its evidence is not late. */
async function addItems(stage: Stage, serviceId: string, wanted: NewItem[], creator = 'admin') {
  const work = stage.as('admin');
  const service = openService(work.actor, serviceId);
  const closing = service.actions.find(({ toStatus = '' }) => isFinalStatus(service, toStatus));
  const isClosed = (item?: NewItem) => isFinalStatus(service, item?.status ?? '');
  const opened = wanted.map((item) => (isClosed(item) ? { ...item, status: undefined } : item));
  const items = await insertItems(stage.as(creator), service, opened, { kind: 'created' });

  const finished = items.filter((_, index) => isClosed(wanted[index]));
  if (!closing || finished.length === 0) return items;
  for (const item of finished) await workThrough(stage, item);
  if (closing.requiresSignature) await signOff(stage, finished);
  const edits = (
    await work.stores.items.find(
      service,
      finished.map(({ id }) => id),
      'update',
    )
  ).map((item) => ({ item, set: { status: closing.toStatus } }));
  for (const userId of new Set(finished.map(({ values }) => String(values.assignee)))) {
    const own = edits.filter(({ item }) => item.values.assignee === userId);
    await updateItems(stage.as(userId), service, own, { kind: 'action', label: closing.label });
  }
  return items;
}

async function populate(stage: Stage): Promise<void> {
  const { today } = stage.as('admin').actor;
  const tagged: DataItem[] = await addItems(stage, 'locations', locations());
  const idOf: IdOf = (tag) => {
    const item = tagged.find(({ values }) => (values.tag ?? values.code) === tag);
    if (!item) throw new Error(`The demo has no item tagged "${tag}"`);
    return item.id;
  };
  tagged.push(...(await addItems(stage, 'assets', assets(idOf))));
  await addItems(stage, 'parts', parts());
  for (const reporter of ['duty', 'requester']) {
    await addItems(stage, 'requests', requests(idOf, reporter), reporter);
  }
  const checks = await addItems(stage, 'inspections', inspections(idOf, today));
  for (const boiler of checks.filter(({ values }) => values.asset === idOf('BLR-1'))) {
    await workThrough(stage, boiler, 2);
    const remedial = await failCheck(stage, boiler, 2, 'The gauge reads 0.6 bar when cold.');
    await addItems(stage, 'work-orders', [remedial], 'inspector');
  }
  const jobs = workOrders(idOf, today);
  // Raised by those who did them, the finished jobs send nobody an assignment.
  for (const job of jobs.filter(({ values }) => values.completedOn)) {
    await addItems(stage, 'work-orders', [job], String(job.values.assignee));
  }
  const current = jobs.filter(({ values }) => !values.completedOn);
  await playMorning(stage, await addItems(stage, 'work-orders', current));
}

/** Fills an empty installation with Harbour Campus through the server's own rules, all or nothing. */
export async function seedDemo(backend: Backend): Promise<void> {
  await backend.stores.transaction(async (stores) => {
    await applyConfiguration(stores, demoConfiguration());
    for (const floor of FLOORS) {
      await savePlan(
        { ...backend, stores },
        { id: floor.id, name: floor.name, picture: await drawPlan(floor) },
      );
    }
    const installation = await loadInstallation(stores);
    await populate({
      mediaDir: backend.settings.mediaDir,
      as(userId) {
        const user = installation.activeUser(userId);
        if (!user) throw new Error(`The demo has no user "${userId}"`);
        return { stores, actor: actorFor(installation, user) };
      },
    });
  });
  await backend.stores.items.tune();
}
