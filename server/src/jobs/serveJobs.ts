import { subDays } from 'date-fns/subDays';
import type { Api } from '../http/api';
import { sendUrgently } from '../inbox/sendUrgently';
import { runDueSchedules } from '../schedules/runDueSchedules';
import type { Stores } from '../stores';
import type { Job } from './jobs.store';

const REPEATS_KEPT_DAYS = 90;

async function keepHouse(stores: Stores): Promise<void> {
  await stores.codes.forgetExpired();
  await stores.repeats.forgetBefore(subDays(new Date(), REPEATS_KEPT_DAYS));
}

export function serveJobs(api: Api): void {
  const { app, backend, installations } = api;
  const { stores } = backend;
  let stop: (() => Promise<void>) | undefined;

  async function perform(job: Job): Promise<void> {
    if ('messageId' in job) return sendUrgently(api, job.name, job.messageId);
    if (job.name === 'housekeeping') return keepHouse(stores);
    return runDueSchedules(stores, await installations.current());
  }

  app.addHook('onReady', async () => {
    // Whatever fell due while no server ran is made now.
    const { schedules } = (await installations.current()).configuration;
    if (schedules.length > 0) await stores.jobs.add([{ name: 'schedules' }]);
    stop = await backend.runJobs(
      (job) =>
        perform(job).catch((err: unknown) => {
          app.log.warn({ err }, `The ${job.name} job failed, and will be tried again`);
          throw err;
        }),
      (err) => app.log.warn({ err }, 'The job queue cannot use the database'),
    );
  });
  app.addHook('onClose', async () => stop?.());
}
