import { POSITIONS_PER_BATCH, routes } from '@pindocket/contract';
import { request } from '@/api/client';
import type { Fix } from '@/device/place.adapters';
import { saveChoice, useTrackingStore } from '@/store/tracking.store';
import { needNetwork } from '../queryClient';
import { createTurns } from '../storage/inTurn';

/** Positions leave together this often, so that the radio can sleep in between. */
export const BATCH_MS = 60_000;

// Only the latest position matters, so these wait in memory and not in the outbox.
let waiting: Fix[] = [];
let sentAt = 0;
const inTurn = createTurns();
const choice = () => useTrackingStore.getState().choice;

export function forgetFixes(): void {
  waiting = [];
  sentAt = 0;
}

async function sendWaiting() {
  const batch = waiting;
  sentAt = Date.now();
  const positions = batch.map(({ takenAt, ...fix }) => ({
    ...fix,
    ageMs: Math.max(0, sentAt - takenAt),
  }));
  await request(routes.reportPositions, { body: { positions } });
  waiting = waiting.filter((fix) => !batch.includes(fix));
}

async function erase() {
  await request(routes.erasePosition, {});
  if (choice() === 'erasing') await saveChoice('off');
}

/**
 * Sends what the server is owed: the waiting positions, or their erasure. One call runs at a time, so
 * a slow report never lands after the erasure. What fails stays owed until the next call.
 */
export const settleReports = (): Promise<void> =>
  inTurn(async () => {
    needNetwork();
    if (choice() === 'erasing') await erase();
    else if (choice() === 'on' && waiting.length > 0) await sendWaiting();
  }).catch(() => undefined);

export async function reportFixes(fixes: readonly Fix[], { isBatch = false } = {}): Promise<void> {
  if (choice() !== 'on') return;
  waiting = [...waiting, ...fixes].slice(-POSITIONS_PER_BATCH);
  if (isBatch || Date.now() - sentAt >= BATCH_MS) await settleReports();
}
