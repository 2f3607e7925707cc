import type { ConfigurationStore } from './configuration/configuration.store';
import type { HistoryStore } from './history/history.store';
import type { MessageStore } from './inbox/messages.store';
import type { ItemStore } from './items/items.store';
import type { JobStore } from './jobs/jobs.store';
import type { Signals } from './live/signals';
import type { PartStore } from './parts/parts.store';
import type { PositionStore } from './positions/positions.store';
import type { RepeatStore } from './repeats/repeats.store';
import type { ScheduleStore } from './schedules/schedules.store';
import type { CodeStore } from './sessions/codes.store';
import type { SessionStore } from './sessions/sessions.store';

export interface Stores {
  configuration: ConfigurationStore;
  codes: CodeStore;
  sessions: SessionStore;
  items: ItemStore;
  parts: PartStore;
  history: HistoryStore;
  repeats: RepeatStore;
  positions: PositionStore;
  messages: MessageStore;
  schedules: ScheduleStore;
  jobs: JobStore;
  signals: Signals;
  /**
   * All of the work's writes happen, or none. Inside a transaction, it joins that one. Given the
   * configuration's version, it throws `OutdatedConfiguration` where that is no longer in force.
   */
  transaction<Result>(work: (stores: Stores) => Promise<Result>, version?: number): Promise<Result>;
  /** Runs as the transaction's last step, or at once outside one. */
  beforeCommit(step: () => Promise<void>): Promise<void>;
  /** Runs once the transaction has committed, or at once outside one. */
  afterCommit(effect: () => void): void;
}
