import {
  type Attachment,
  type OutboxFailure,
  type OutboxOp,
  Problem,
  ageSchema,
  routes,
} from '@pindocket/contract';
import { UnreachableError, request } from '@/api/client';
import { fetchTime } from '@/api/offline.api';
import type { ItemCache } from '../cache/itemCache';
import type { Attempt } from './runner';
import type { SteadyClock } from './steadyClock';
import { uploadHandler } from './uploadHandler';

const JUST_DONE_MS = 500;

export function failureOf(error: unknown): OutboxFailure | undefined {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof UnreachableError) return { cause: 'connection', message };
  if (!(error instanceof Problem)) return { cause: 'refused', message };
  if (error.status === 401) return undefined;
  const mayPass = error.status >= 500 || error.status === 429;
  return { cause: mayPass ? 'server' : 'refused', code: error.code, message };
}

export async function releaseFiles(op: OutboxOp, sent?: Attachment): Promise<void> {
  if (op.kind === 'upload') await uploadHandler().release(op, sent);
}

/** Sends one operation, and writes the server's answer into the phone's copy in place of a refetch. */
export function createDelivery(items: ItemCache, clock: SteadyClock) {
  async function send(op: OutboxOp, attempt: Attempt): Promise<Attachment | void> {
    const { id, moment } = op;
    const { signal } = attempt;
    // The screen shows it first. Older work does not wait, as Android stops a hidden app's timers.
    if ((op.kind === 'tick' || op.kind === 'comment') && clock.ageOf(moment.steady) < JUST_DONE_MS)
      await new Promise((resolve) => setTimeout(resolve));
    if (clock.isInDoubt(moment.steady)) await clock.compareWithServer(() => fetchTime(signal));
    // The session may be another user's by now.
    if (signal.aborted) throw new UnreachableError();
    const ageMs = Math.min(clock.ageOf(moment.steady), ageSchema.maxValue ?? Infinity);
    const params = { id: op.itemId };

    switch (op.kind) {
      case 'comment': {
        const body = { id, ...op.payload, ageMs };
        const record = await request(routes.postComment, { params, body, signal });
        return items.confirm({ part: 'comments', record });
      }
      case 'tick': {
        const { entryId, text, ...wanted } = op.payload;
        const record = await request(routes.setChecklistEntry, {
          params: { ...params, entryId },
          body: { ...wanted, ageMs },
          idempotencyKey: id,
          signal,
        });
        return items.confirm({ part: 'checklist', record });
      }
      case 'pin': {
        const input = { params, body: { ...op.payload, ageMs }, idempotencyKey: id, signal };
        const { item } = await request(routes.setPin, input);
        return items.learn([{ item }], { askedAt: items.now(), mayBeOld: true });
      }
      case 'forward': {
        const { toName, ...forward } = op.payload;
        await request(routes.forwardItem, { params, body: { id, ...forward }, signal });
        return;
      }
      case 'upload': {
        const record = await uploadHandler().send(op, { ...attempt, ageMs });
        await items.confirm({ part: 'attachments', record });
        return record;
      }
    }
  }

  return async (op: OutboxOp, attempt: Attempt) => {
    const sent = await send(op, attempt);
    return { cleanUp: () => releaseFiles(op, sent ?? undefined) };
  };
}
