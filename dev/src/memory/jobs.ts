import type { CommitHooks } from '@pindocket/server/database/commitHooks';
import type { Job, JobStore, RunJobs } from '@pindocket/server/jobs/jobs.store';

const RETRY_MS = 2000;

export interface MemoryJobs {
  storeOn(hooks: CommitHooks): JobStore;
  run: RunJobs;
}

/** Runs what is queued and retries what fails. Nothing runs by the clock. */
export function jobsInMemory(): MemoryJobs {
  const waiting: Job[] = [];
  let perform: ((job: Job) => Promise<void>) | undefined;

  function performWaiting() {
    if (!perform) return;
    for (const job of waiting.splice(0)) perform(job).catch(() => waiting.push(job));
  }

  return {
    storeOn: (hooks) => ({
      add: async (jobs) =>
        hooks.afterCommit(() => {
          waiting.push(...jobs);
          performWaiting();
        }),
    }),
    async run(performer) {
      perform = performer;
      performWaiting();
      const timer = setInterval(performWaiting, RETRY_MS);
      return async () => {
        perform = undefined;
        clearInterval(timer);
      };
    },
  };
}
