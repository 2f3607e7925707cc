import { randomBytes } from 'node:crypto';
import { type Layout, Problem } from '@pindocket/contract';
import type { Backend } from '../backend';
import { changeConfiguration } from '../configuration/changeConfiguration';
import { type StagedFile, type Staging, withStaging } from '../media/staging';
import { type Work, systemActor } from '../rights/actor';
import type { Stores } from '../stores';
import { openPlan } from './findPlan';
import { keepPlanImage } from './planImages';

const changePlans = (stores: Stores, edit: (plans: Layout[]) => Layout[]) =>
  changeConfiguration(stores, ({ configuration }) => ({
    ...configuration,
    layouts: edit(configuration.layouts),
  }));

/** Under a known ID it replaces that plan, and the pins on it stay. */
export async function addPlan(
  stores: Stores,
  staging: Staging,
  upload: { id?: string; name: string; file: StagedFile },
): Promise<Layout> {
  const { id = `plan-${randomBytes(4).toString('hex')}`, name, file } = upload;
  const plan = { id, name, ...(await keepPlanImage(staging, id, file)) };
  await changePlans(stores, (plans) => [
    ...new Map([...plans, plan].map((each) => [each.id, each])).values(),
  ]);
  return plan;
}

/** For a picture that is already in memory, as on the command line. */
export const savePlan = (
  { stores, settings }: Pick<Backend, 'stores' | 'settings'>,
  { picture, ...plan }: { id: string; name: string; picture: Buffer },
): Promise<Layout> =>
  withStaging(settings.mediaDir, async (staging) =>
    addPlan(stores, staging, { ...plan, file: await staging.receive([picture]) }),
  );

export async function renamePlan({ stores }: Work, id: string, name: string): Promise<Layout> {
  const renamed = await changePlans(stores, (plans) =>
    plans.map((plan) => (plan.id === id ? { ...plan, name } : plan)),
  );
  return openPlan(systemActor(renamed), id);
}

/** A pin is part of an item's record, so the plan under it stays for as long as the item does. */
export async function removePlan({ stores, actor }: Work, id: string): Promise<void> {
  const plan = openPlan(actor, id);
  for (const service of actor.installation.configuration.services) {
    const [pinned] = await stores.items.list({ service, anyOf: [[]], pinnedOn: id }, { limit: 1 });
    if (!pinned) continue;
    throw new Problem('invalid_configuration', {
      message: `"${plan.name}" cannot be removed while items such as ${pinned.id} are pinned on it`,
    });
  }
  await changePlans(stores, (plans) => plans.filter((each) => each.id !== id));
}
