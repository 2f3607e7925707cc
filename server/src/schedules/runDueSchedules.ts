import { type Schedule, dayIn, scheduleDays } from '@pindocket/contract';
import { type Installation, loadInstallation } from '../configuration/installation';
import { inBatches } from '../items/inBatches';
import { queryFor } from '../items/listItems';
import { openService } from '../rights/access';
import { systemActor } from '../rights/actor';
import type { Stores } from '../stores';
import { createJobsFor } from './createJobsFor';

/** The claim and the jobs share a transaction, so a run happens whole and once, on any server. */
const runOnce = (outer: Stores, schedule: Schedule, due: string, today: string) =>
  outer.transaction(async (stores) => {
    if (!(await stores.schedules.claim(schedule.id, due))) return;
    const actor = { ...systemActor(await loadInstallation(stores, 'share')), today };
    const source = openService(actor, schedule.sourceServiceId);
    const query = queryFor(actor, source, { filter: schedule.conditions });
    const options = { label: schedule.name, unattended: true };
    for await (const items of inBatches(stores, query)) {
      await createJobsFor({ stores, actor }, source, items, schedule.job, options);
    }
  });

/** Runs that were missed make one round between them: nobody inspects a door three times in a day. */
export async function runDueSchedules(
  stores: Stores,
  { configuration }: Installation,
  now = new Date(),
): Promise<void> {
  const today = dayIn(configuration.timeZone, now);
  const failures: unknown[] = [];
  for (const schedule of configuration.schedules) {
    const { due } = scheduleDays(schedule, today);
    if (!schedule.enabled || !due) continue;
    await runOnce(stores, schedule, due, today).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some schedules could not run');
}
