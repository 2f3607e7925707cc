import type { DataItem, ItemRef } from '@pindocket/contract';
import type { Wording } from './deliver';

/** What can happen to an item, as one person hears of it. `dispatched` is someone else's assignment. */
export type Happening = 'created' | 'assigned' | 'dispatched' | 'status';

interface Phrases {
  kind: Wording['kind'];
  one(item: DataItem): string;
  many: string;
}

const PHRASES: Record<Happening, Phrases> = {
  created: { kind: 'created', one: ({ id }) => `${id} raised`, many: 'raised' },
  assigned: { kind: 'assignment', one: ({ id }) => `${id} assigned`, many: 'assigned to you' },
  dispatched: {
    kind: 'assignment',
    one: ({ id }) => `${id} assigned to a colleague`,
    many: 'assigned to colleagues',
  },
  status: {
    kind: 'status',
    one: ({ id, status }) => `${id} is now ${status}`,
    many: 'changed status',
  },
};

export const refTo = ({ serviceId, id }: DataItem): ItemRef => ({ serviceId, itemId: id });

export const wordOne = (happening: Happening, item: DataItem): Wording => ({
  kind: PHRASES[happening].kind,
  title: PHRASES[happening].one(item),
  body: item.title,
  itemRef: refTo(item),
});

/** It names its items by ID alone, since it is never checked against their rights again. */
export const wordMany = (
  happening: Happening,
  service: { id: string; name: string },
  firstItems: readonly DataItem[],
  count: number,
): Wording => ({
  kind: PHRASES[happening].kind,
  title: `${service.name}: ${count} ${PHRASES[happening].many}`,
  body: `${firstItems.map(({ id }) => id).join(', ')} and ${count - firstItems.length} more`,
  serviceId: service.id,
});

export const asUrgent = (wording: Wording): Wording => ({
  ...wording,
  title: `Urgent: ${wording.title}`,
});
