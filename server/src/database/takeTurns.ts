import { setTimeout } from 'node:timers/promises';
import { Problem } from '@pindocket/contract';
import { type RawBuilder, sql } from 'kysely';
import { isLockTimeout } from './failures';

/** Of the pool's ten connections, this many may wait for a lock for as long as it is held. */
const PATIENT_TRANSACTIONS = 4;
const BRIEF_WAIT = sql`set local lock_timeout = '200ms'`;
const PAUSE_MS = 1000;
/** Short of the time after which a phone stops listening. */
const GIVE_UP_MS = 15_000;

type Attempt<Result> = (opening: RawBuilder<unknown>[]) => Promise<Result>;

/**
 * An import holds the items that it changes until it ends. If everyone who wants one of them waited
 * in PostgreSQL, no connection would be left for anyone else. So a few do, and the others wait here.
 */
export function turnTaker() {
  let patient = 0;

  return async function takeTurn<Result>(
    attempt: Attempt<Result>,
    deadline = Date.now() + GIVE_UP_MS,
  ): Promise<Result> {
    if (patient < PATIENT_TRANSACTIONS) {
      patient += 1;
      return attempt([]).finally(() => (patient -= 1));
    }
    try {
      return await attempt([BRIEF_WAIT]);
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
    }
    if (Date.now() > deadline) {
      throw new Problem('database_unavailable', {
        message: 'An import or another long change is using this. Try again shortly',
      });
    }
    await setTimeout(PAUSE_MS * (0.5 + Math.random()));
    return takeTurn(attempt, deadline);
  };
}
