import {
  type DataItem,
  type LayoutPin,
  PINS_PER_PLAN,
  type PlanPin,
  Problem,
  type ServiceConfig,
  pinsOn,
  toTests,
} from '@pindocket/contract';
import { presentItem } from '../items/presentItems';
import { updateItem } from '../items/updateItems';
import { checkMadeWhileOpen, openForContribution, timesOf } from '../parts/contributions';
import { readableIn } from '../rights/access';
import type { Actor, Work } from '../rights/actor';
import { findPlan, openPlan } from './findPlan';

export async function setPin(
  work: Work,
  itemId: string,
  { ageMs, ...layoutPin }: LayoutPin & { ageMs?: number },
): Promise<DataItem> {
  const { service, item } = await openForContribution(work, itemId, 'update');
  const plan = findPlan(work.actor.installation, layoutPin.layoutId);
  if (!plan) throw Problem.inFields('invalid_values', { layoutId: 'There is no such plan' });
  checkMadeWhileOpen(item, timesOf(ageMs).capturedAt);
  const label = item.closedAt ? `${plan.name} (late)` : plan.name;
  const edit = { item, set: { layoutPin } };
  const pinned = await updateItem(work, service, edit, { kind: 'pin', label });
  return presentItem(work, service, pinned);
}

function stillOpen(service: ServiceConfig, actor: Actor) {
  const notFinal = service.statuses
    .filter((status) => status.final)
    .map(({ name }) => ({ field: 'status', op: 'neq' as const, value: name }));
  return toTests(service, notFinal, actor);
}

/** Open items come first, so that years of finished jobs never crowd the equipment off a plan. */
export async function listPins(
  { stores, actor }: Work,
  layoutId: string,
): Promise<{ pins: PlanPin[]; hasMore: boolean }> {
  const pinnedOn = openPlan(actor, layoutId).id;
  const found = new Map<string, DataItem>();
  for (const onlyOpen of [true, false]) {
    for (const service of actor.services.values()) {
      if (found.size > PINS_PER_PLAN) break;
      const tests = onlyOpen ? stillOpen(service, actor) : [];
      const query = { ...readableIn(actor, service), pinnedOn, tests };
      const items = await stores.items.list(query, { limit: PINS_PER_PLAN + 1 });
      for (const item of items) found.set(item.id, item);
    }
  }
  const shown = [...found.values()].slice(0, PINS_PER_PLAN);
  return { pins: pinsOn(pinnedOn, shown), hasMore: found.size > PINS_PER_PLAN };
}
