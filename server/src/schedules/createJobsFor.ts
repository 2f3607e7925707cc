import {
  type DataItem,
  type JobTemplate,
  Problem,
  type ServiceConfig,
  type Values,
  applyChanges,
  fillValues,
  initialValues,
  isInScope,
} from '@pindocket/contract';
import { checkInput } from '../items/checkInput';
import { insertItems } from '../items/insertItems';
import { presentItems } from '../items/presentItems';
import { openService } from '../rights/access';
import type { Work } from '../rights/actor';

interface Options {
  /** Shown in each job's history. */
  label?: string;
  /** With nobody there to mend a value, such as an assignee who has left, the job is made without it. */
  unattended?: boolean;
}

async function valuesFor(
  work: Work,
  { fields }: ServiceConfig,
  template: JobTemplate,
  item: DataItem,
  { unattended }: Options,
): Promise<Values> {
  const current = initialValues(fields, work.actor);
  const filled = fillValues(fields, template.values, { ...work.actor, item });
  try {
    return applyChanges(current, await checkInput(work, fields, filled, { current, whole: true }));
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const { code, message, fields: faults = {} } = error;
    if (!unattended)
      throw new Problem(code, { message: `For ${item.id}, ${message}`, fields: faults });
    const cleared = Object.fromEntries(Object.keys(faults).map((key) => [key, null]));
    return applyChanges(current, { ...filled, ...cleared });
  }
}

/**
 * Makes one job for each of these stored items, within the caller's transaction and under the actor's
 * right to create. The caller has checked that the actor may read the items.
 */
export async function createJobsFor(
  work: Work,
  source: ServiceConfig,
  items: readonly DataItem[],
  template: JobTemplate,
  options: Options = {},
): Promise<DataItem[]> {
  const { actor } = work;
  const service = openService(actor, template.serviceId);
  if (!service.canCreate) throw new Problem('not_allowed');
  const wanted = [];
  for (const item of await presentItems(work, source, items)) {
    wanted.push({ values: await valuesFor(work, service, template, item, options) });
  }
  const jobs = await insertItems(work, service, wanted, { kind: 'created', label: options.label });
  if (!jobs.every((job) => isInScope(service, job, service.grants.create, actor))) {
    throw new Problem('not_allowed', { message: 'You may not create items with these values' });
  }
  return jobs;
}
