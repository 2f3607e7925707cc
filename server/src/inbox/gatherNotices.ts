import type { Channel } from '../messaging/sendToUser';
import type { Work } from '../rights/actor';
import type { Stores } from '../stores';
import type { Notice } from './audience';
import { type Outgoing, type Wording, deliver } from './deliver';
import { asUrgent, wordMany, wordOne } from './wording';

const MOST_SENT_SINGLY = 3;

/** Notices of one kind, to one person, about one service. Only the first few are kept. */
interface Pile {
  first: [Notice, ...Notice[]];
  count: number;
  urgent: Set<Channel>;
}

const pilesByTransaction = new WeakMap<Stores, Map<string, Pile>>();

const outgoing = (userId: string, wording: Wording, urgent: Set<Channel>): Outgoing => ({
  userId,
  wording: urgent.size > 0 ? asUrgent(wording) : wording,
  urgent: [...urgent],
});

function messagesFor({ actor }: Work, { first, count, urgent }: Pile): Outgoing[] {
  const [{ userId, happening, item }] = first;
  const service = actor.installation.service(item.serviceId);
  if (service && count > first.length) {
    const items = first.map((notice) => notice.item);
    return [outgoing(userId, wordMany(happening, service, items, count), urgent)];
  }
  return first.map((notice) => outgoing(userId, wordOne(happening, notice.item), notice.urgent));
}

/** Holds notices until the transaction ends, so that a round or an import sends each person one message. */
export async function gatherNotices(work: Work, notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const { stores } = work;
  const piles = pilesByTransaction.get(stores) ?? new Map<string, Pile>();
  const isFirst = piles.size === 0;
  pilesByTransaction.set(stores, piles);

  for (const notice of notices) {
    const key = `${notice.userId} ${notice.happening} ${notice.item.serviceId}`;
    const pile = piles.get(key) ?? { first: [notice], count: 0, urgent: new Set() };
    if (pile.count < MOST_SENT_SINGLY) pile.first[pile.count] = notice;
    pile.count += 1;
    for (const channel of notice.urgent) pile.urgent.add(channel);
    piles.set(key, pile);
  }
  if (!isFirst) return;
  await stores.beforeCommit(() => {
    pilesByTransaction.delete(stores);
    const messages = [...piles.values()].flatMap((pile) => messagesFor(work, pile));
    return deliver(work, messages);
  });
}
