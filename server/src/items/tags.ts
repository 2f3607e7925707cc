import { type DataItem, LIMITS, Problem, tagKey } from '@pindocket/contract';
import type { ItemService } from './items.store';

const refuseTag = ({ tagField = 'tag' }: ItemService, reason: string) =>
  Problem.inFields('invalid_values', { [tagField]: reason });

export const tagTaken = (service: ItemService): Problem =>
  refuseTag(service, 'Another item already has this tag');

export function tagKeyOf(service: ItemService, item: Pick<DataItem, 'values'>): string | null {
  const key = tagKey(String(item.values[service.tagField ?? ''] ?? ''));
  if (key.length > LIMITS.tagLength)
    throw refuseTag(service, `At most ${LIMITS.tagLength} characters`);
  return key || null;
}
