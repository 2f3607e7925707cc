import type { ServiceConfig } from '@pindocket/contract';
import { insertItems } from '../../items/insertItems';
import { updateItems } from '../../items/updateItems';
import type { Work } from '../../rights/actor';
import type { Match } from './matchRows';
import { type RowPlan, type RowRules, planRow } from './planRow';

/** Locks only the items that will change, so that a long import holds up no save on the others. */
export async function planLocked(
  { stores }: Work,
  rules: RowRules,
  matches: Match[],
): Promise<RowPlan[]> {
  const drafts = matches.map((match) => ({ match, plan: planRow(rules, match) }));
  const ids = drafts.flatMap(({ plan }) => (plan.outcome === 'changed' ? plan.item.id : []));
  const locked = await stores.items.find(rules.service, ids, 'update');
  const latest = new Map(locked.map((item) => [item.id, item]));
  return drafts.map(({ match, plan }) => {
    const item = latest.get(match.item?.id ?? '');
    return item && item.revision !== match.item?.revision
      ? planRow(rules, { ...match, item })
      : plan;
  });
}

export async function applyPlans(
  work: Work,
  service: ServiceConfig,
  plans: RowPlan[],
  fileName?: string,
): Promise<void> {
  const reason = { kind: 'imported', label: fileName } as const;
  const edits = plans.flatMap((plan) =>
    plan.outcome === 'changed' ? { item: plan.item, set: plan.result } : [],
  );
  const newItems = plans.flatMap((plan) => (plan.outcome === 'created' ? plan.result : []));
  if (edits.length > 0) await updateItems(work, service, edits, reason);
  if (newItems.length > 0) await insertItems(work, service, newItems, reason);
}
