import { hash } from 'node:crypto';
import { type DataItem, Problem } from '@pindocket/contract';
import type { FastifyRequest } from 'fastify';
import type { Work } from '../rights/actor';

interface RepeatKey {
  key: string;
  fingerprint: string;
}

const MAX_KEY_LENGTH = 200;

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

export function repeatKeyOf({ headers, method, url, body }: FastifyRequest): RepeatKey | undefined {
  const key = headers['idempotency-key']?.toString();
  if (!key) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw Problem.inFields('invalid_request', {
      'Idempotency-Key': `At most ${MAX_KEY_LENGTH} characters`,
    });
  }
  // The work's age grows with each try, so it is no part of the content.
  const content = { ...(body as object | undefined), ageMs: undefined };
  const request = JSON.stringify([method, url, content], withSortedKeys);
  return { key, fingerprint: hash('sha256', request, 'base64url') };
}

/**
 * Runs the write and takes its key in one transaction. A repeat either fails on what the first write
 * changed or finds the key taken. Both roll back, and the first answer is given again.
 */
export async function writeOnce<Answer>(
  { stores, actor }: Work,
  repeat: RepeatKey | undefined,
  rule: (work: Work) => Promise<Answer>,
): Promise<Answer> {
  const { version } = actor.installation;
  if (!repeat) return stores.transaction((inner) => rule({ stores: inner, actor }), version);
  const { key, fingerprint } = repeat;
  try {
    return await stores.transaction(async (transaction) => {
      const answer = await rule({ stores: transaction, actor });
      await transaction.repeats.record(actor.userId, key, { fingerprint, answer });
      return answer;
    }, version);
  } catch (error) {
    const first = error instanceof Problem && (await stores.repeats.find(actor.userId, key));
    if (!first) throw error;
    if (first.fingerprint === fingerprint) return first.answer as Answer;
    throw new Problem('key_reused', { item: (first.answer as { item?: DataItem } | null)?.item });
  }
}
