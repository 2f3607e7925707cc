import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { CommitHooks } from '../database/commitHooks';
import type { Database } from '../database/tables';
import type { Job, JobStore, RunJobs } from './jobs.store';

// The wait starts at a second and doubles, so the last try comes about a day after the first.
const PERSISTENT = { retryLimit: 16, retryDelay: 1, retryBackoff: true, expireInSeconds: 120 };

const QUEUES: (PgBoss.Queue & { name: Job['name']; cron?: string })[] = [
  { name: 'mail', ...PERSISTENT },
  { name: 'sms', ...PERSISTENT },
  // Every time zone's day turns on a quarter of an hour.
  { name: 'schedules', retryLimit: 0, cron: '*/5 * * * *' },
  { name: 'housekeeping', cron: '17 3 * * *' },
];

export interface JobQueue {
  storeOn(db: Database, hooks: CommitHooks): JobStore;
  run: RunJobs;
}

/**
 * The workers' queries take turns, so that polling holds one connection. None may reject, as pg-boss
 * does not await the one that settles a job: with no result, the job expires and is tried again.
 */
function workersDatabase(pool: pg.Pool, report: (error: unknown) => void) {
  let last: Promise<unknown> = Promise.resolve();
  return {
    finished: () => last,
    executeSql(text: string, values: unknown[]) {
      last = last.then(() => pool.query(text, values)).catch(report);
      return last as Promise<pg.QueryResult>;
    },
  };
}

export async function openJobQueue(pool: pg.Pool): Promise<JobQueue> {
  const sender = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    supervise: false,
    schedule: false,
  });
  await sender.start();
  for (const queue of QUEUES) await sender.createQueue(queue.name, queue);
  const wakers = new Map<Job['name'], () => void>();

  return {
    storeOn: (db, hooks) => ({
      async add(jobs) {
        if (jobs.length === 0) return;
        await sender.insert(
          jobs.map((job) => ({ name: job.name, data: job })),
          {
            db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
          },
        );
        hooks.afterCommit(() => jobs.forEach(({ name }) => wakers.get(name)?.()));
      },
    }),

    async run(perform, report) {
      const db = workersDatabase(pool, report);
      const boss = new PgBoss({ db, migrate: false });
      boss.on('error', report);
      await boss.start();
      for (const { name, cron } of QUEUES) {
        const workerId = await boss.work<Job>(name, async (jobs) => {
          // Another job may be waiting behind this one.
          wakers.get(name)?.();
          for (const { data } of jobs) await perform(data);
        });
        wakers.set(name, () => boss.notifyWorker(workerId));
        if (cron) await boss.schedule(name, cron, { name });
      }
      return async () => {
        await boss.stop({ timeout: 15_000 });
        await db.finished();
      };
    },
  };
}
