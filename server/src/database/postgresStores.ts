import type pg from 'pg';
import { HOLD_SERVICES, configurationSql } from '../configuration/configuration.sql';
import { OutdatedConfiguration } from '../configuration/configuration.store';
import { historySql } from '../history/history.sql';
import { messagesSql } from '../inbox/messages.sql';
import { itemsSql } from '../items/sql/items.sql';
import type { JobQueue } from '../jobs/jobQueue';
import { newSignals } from '../live/signals';
import { partsSql } from '../parts/parts.sql';
import { positionsSql } from '../positions/positions.sql';
import { repeatsSql } from '../repeats/repeats.sql';
import { schedulesSql } from '../schedules/schedules.sql';
import { codesSql } from '../sessions/codes.sql';
import { sessionsSql } from '../sessions/sessions.sql';
import type { Stores } from '../stores';
import { NO_TRANSACTION, commitHooks } from './commitHooks';
import { isDeadlock } from './failures';
import type { Database } from './tables';
import { turnTaker } from './takeTurns';
import { type Opening, inTransaction } from './transaction';

const tablesOn = (db: Database) => ({
  configuration: configurationSql(db),
  codes: codesSql(db),
  sessions: sessionsSql(db),
  items: itemsSql(db),
  parts: partsSql(db),
  history: historySql(db),
  repeats: repeatsSql(db),
  positions: positionsSql(db),
  messages: messagesSql(db),
  schedules: schedulesSql(db),
});

export function postgresStores(db: Database, pool: pg.Pool, queue: JobQueue): Stores {
  const signals = newSignals();
  const takeTurn = turnTaker();

  const transact = <Result>(work: (stores: Stores) => Promise<Result>, version?: number) =>
    takeTurn(async (patience) => {
      const opening: Opening = {
        statements: version === undefined ? patience : [...patience, ...HOLD_SERVICES],
        check([current]) {
          if ((current as { version: number } | undefined)?.version !== version)
            throw new OutdatedConfiguration();
        },
      };
      const { hooks, runLastSteps, runEffects } = commitHooks();
      const result = await inTransaction(pool, opening, async (transaction) => {
        const stores: Stores = {
          ...tablesOn(transaction),
          ...hooks,
          signals,
          jobs: queue.storeOn(transaction, hooks),
          transaction: (inner) => inner(stores),
        };
        const answer = await work(stores);
        await runLastSteps();
        return answer;
      });
      runEffects();
      return result;
    });

  return {
    ...tablesOn(db),
    ...NO_TRANSACTION,
    signals,
    jobs: queue.storeOn(db, NO_TRANSACTION),
    // Two items that name each other can deadlock when both are saved at once. The loser goes again.
    transaction: (work, version) =>
      transact(work, version).catch((error: unknown) => {
        if (isDeadlock(error)) return transact(work, version);
        throw error;
      }),
  };
}
