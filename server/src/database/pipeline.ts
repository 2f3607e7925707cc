import type { RawBuilder } from 'kysely';
import { type Send, databaseOn } from './connect';
import { isUniqueViolation } from './failures';
import type { Database } from './tables';

type Statement = RawBuilder<unknown>;

const ignore = () => undefined;

const pipelines = new WeakMap<Database, Pipeline>();

/** One transaction's statements, which need not wait for each other's answers. */
export class Pipeline {
  readonly db: Database;
  readonly #send: Send;
  #earlier: Promise<unknown> = Promise.resolve();

  constructor(send: Send) {
    this.#send = send;
    const query: Send = (text, values) => this.inTurn(send(text, values));
    const connection = { query, release: ignore };
    this.db = databaseOn({ connect: async () => connection, end: async () => undefined });
    pipelines.set(this.db, this);
  }

  /** Sends at once, where Kysely would send a little later, perhaps behind a later statement. */
  start(statement: Statement): ReturnType<Send> {
    const { sql, parameters } = statement.compile(this.db);
    return this.#send(sql, parameters);
  }

  /** Holds a result behind all earlier ones. So the first failure is told, awaited or not. */
  inTurn<Result>(result: Promise<Result>): Promise<Result> {
    const inTurn = this.#earlier.then(() => result);
    this.#earlier = inTurn;
    for (const perhapsUnawaited of [result, inTurn]) perhapsUnawaited.catch(ignore);
    return inTurn;
  }
}

/** `whenTaken` gives the error that stands for a unique violation. */
type Write = (db: Database, statement: Statement, whenTaken?: () => Error) => Promise<void>;

const explaining = (whenTaken?: () => Error) => (error: unknown) => {
  throw whenTaken && isUniqueViolation(error) ? whenTaken() : error;
};

export const writeNow: Write = async (db, statement, whenTaken) => {
  await statement.execute(db).catch(explaining(whenTaken));
};

/** In a transaction, costs no round trip: its failure is thrown by the next query or the commit. */
export const writeAhead: Write = async (db, statement, whenTaken) => {
  const pipeline = pipelines.get(db);
  if (!pipeline) return writeNow(db, statement, whenTaken);
  void pipeline.inTurn(pipeline.start(statement).catch(explaining(whenTaken)));
};
