import { Problem, type User, normaliseCode, normaliseSignInName } from '@pindocket/contract';
import type { Installation } from '../configuration/installation';
import type { Stores } from '../stores';
import { hashSecret, newCode } from './secrets';
import { type NewSession, startSession } from './sessions';
import type { SessionKind } from './sessions.store';

const MAX_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MS = 15 * 60_000;

export async function issueCode(
  stores: Stores,
  user: User,
  kind: SessionKind,
  lifetimeMs: number,
): Promise<string> {
  const code = newCode();
  const claim = { codeHash: hashSecret(normaliseCode(code)), userId: user.id, kind };
  await stores.codes.add(claim, new Date(Date.now() + lifetimeMs));
  return code;
}

/** Counts before judging, so that guesses sent all at once cannot slip past the limit. */
export async function limitAttempts(stores: Stores, key: string): Promise<void> {
  if ((await stores.codes.countAttempt(key, ATTEMPT_WINDOW_MS)) > MAX_ATTEMPTS) {
    throw new Problem('too_many_attempts');
  }
}

/** Trades a code for a session's token. An unknown or disabled user looks like a wrong code. */
export async function redeemCode(
  stores: Stores,
  installation: Installation,
  { code, clientAddress, ...wanted }: NewSession & { code: string; clientAddress: string },
): Promise<string> {
  const userId = normaliseSignInName(wanted.userId);
  const attemptKey = `${wanted.kind} ${clientAddress} ${userId}`;
  await limitAttempts(stores, attemptKey);
  return stores.transaction(async (transaction) => {
    const claim = { codeHash: hashSecret(normaliseCode(code)), userId, kind: wanted.kind };
    const isSpent = await transaction.codes.spend(claim);
    if (!isSpent || !installation.activeUser(userId)) throw new Problem('code_not_recognised');
    await transaction.codes.clearAttempts(attemptKey);
    return startSession(transaction, { ...wanted, userId });
  });
}
