import { configurationSql } from '../configuration/configuration.sql';
import { historySql } from '../history/history.sql';
import { itemsSql } from '../items/sql/items.sql';
import { partsSql } from '../parts/parts.sql';
import { positionsSql } from '../positions/positions.sql';
import { repeatsSql } from '../repeats/repeats.sql';
import { codesSql } from '../sessions/codes.sql';
import { sessionsSql } from '../sessions/sessions.sql';
import type { Stores } from '../stores';
import { isDeadlock } from './failures';
import type { Database } from './tables';

const tablesOn = (db: Database) => ({
  configuration: configurationSql(db),
  codes: codesSql(db),
  sessions: sessionsSql(db),
  items: itemsSql(db),
  parts: partsSql(db),
  history: historySql(db),
  repeats: repeatsSql(db),
  positions: positionsSql(db),
});

async function transact<Result>(db: Database, work: (stores: Stores) => Promise<Result>) {
  const effects: (() => void)[] = [];
  const result = await db.transaction().execute((transaction) => {
    const stores: Stores = {
      ...tablesOn(transaction),
      transaction: (inner) => inner(stores),
      afterCommit: (effect) => effects.push(effect),
    };
    return work(stores);
  });
  for (const effect of effects) effect();
  return result;
}

export const postgresStores = (db: Database): Stores => ({
  ...tablesOn(db),
  // Two items that name each other can deadlock when both are saved at once. The loser goes again.
  transaction: (work) =>
    transact(db, work).catch((error: unknown) => {
      if (isDeadlock(error)) return transact(db, work);
      throw error;
    }),
  afterCommit: (effect) => effect(),
});
