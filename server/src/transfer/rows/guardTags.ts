import { LIMITS, type ServiceConfig, tagKey } from '@pindocket/contract';
import { tagKeyOf } from '../../items/tags';
import type { Work } from '../../rights/actor';
import { shown } from '../cells/text';
import { findByTags } from '../lookups';
import type { RowPlan } from './planRow';

/** Refuses each row that would take a tag in use. Left to the database, one would fail them all. */
export function tagGuard(work: Work, service: ServiceConfig) {
  const firstLines = new Map<string, number>();
  const newTagIn = (plan: RowPlan) =>
    'changes' in plan ? tagKey(String(plan.changes[service.tagField ?? ''] ?? '')) : '';

  return async (plans: RowPlan[]): Promise<RowPlan[]> => {
    const tags = plans.map(newTagIn);
    if (!tags.some(Boolean)) return plans;
    const holders = await findByTags(work, service, tags.filter(Boolean));
    const holderIds = new Map(holders.map((item) => [tagKeyOf(service, item), item.id]));

    return plans.map((plan, index) => {
      const tag = tags[index];
      if (!tag || !('changes' in plan)) return plan;
      const refuse = (fault: string): RowPlan => ({
        line: plan.line,
        outcome: 'refused',
        reason: `The tag "${shown(tag)}" ${fault}`,
      });
      const [firstLine, holderId] = [firstLines.get(tag), holderIds.get(tag)];
      if (tag.length > LIMITS.tagLength) return refuse(`is over ${LIMITS.tagLength} characters`);
      if (firstLine) return refuse(`is also on line ${firstLine}`);
      if (holderId && holderId !== plan.item?.id)
        return refuse(`belongs to ${holderId}. To update that item, make the tag the key`);
      firstLines.set(tag, plan.line);
      return plan;
    });
  };
}
