import type { DataItem, HistoryEntry } from '@pindocket/contract';
import type { ItemService } from '../items/items.store';
import { teamOf } from '../items/team';
import type { OpenItem } from '../rights/access';
import type { Work } from '../rights/actor';
import { type ItemStep, noticesOf, shouldHear } from './audience';
import { type Wording, deliver } from './deliver';
import { gatherNotices } from './gatherNotices';
import { refTo } from './wording';

/** Tells those whom the changes concern. Where that is nobody, it makes no query. */
export function announceEdits(
  work: Work,
  service: ItemService,
  steps: readonly ItemStep[],
  cause: HistoryEntry['kind'],
): Promise<void> {
  const { actor } = work;
  // Importing last year's urgent leaks must not wake the duty engineer.
  const rules = cause === 'imported' ? [] : actor.installation.service(service.id)?.notifications;
  return gatherNotices(
    work,
    steps.flatMap((step) => noticesOf(actor, service, rules ?? [], step)),
  );
}

export function announceNewItems(
  work: Work,
  service: ItemService,
  items: readonly DataItem[],
  cause: HistoryEntry['kind'],
): Promise<void> {
  const steps = items.filter(({ closedAt }) => !closedAt).map((after) => ({ after }));
  return announceEdits(work, service, steps, cause);
}

/** A comment goes to the item's whole team, so that whoever asked a question hears the answer. */
export async function announceComment(work: Work, { service, item }: OpenItem, text: string) {
  const { stores, actor } = work;
  const workers = (await stores.parts.ofItems([item.id])).get(item.id)?.workers ?? [];
  const title = `Comment on ${item.id}`;
  const wording: Wording = { kind: 'comment', title, body: text, itemRef: refTo(item) };
  await deliver(
    work,
    teamOf(actor.installation, service, item, workers)
      .filter(({ userId }) => shouldHear(actor, userId, item))
      .map(({ userId }) => ({ userId, wording })),
  );
}
