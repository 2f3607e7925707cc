import type { Channel } from '../messaging/sendToUser';

/** Work that outlives a request. Each name has its own queue, so a slow mail server delays no SMS. */
export type Job = { name: Channel; messageId: string } | { name: 'schedules' | 'housekeeping' };

export interface JobStore {
  /** Queues the jobs with the transaction that it is called in, or not at all. */
  add(jobs: readonly Job[]): Promise<void>;
}

/** Starts working on jobs, and gives the way to stop. A job that throws is tried again later. */
export type RunJobs = (
  perform: (job: Job) => Promise<void>,
  report: (error: unknown) => void,
) => Promise<() => Promise<void>>;
