import { type Layout, Problem } from '@pindocket/contract';
import type { Installation } from '../configuration/installation';
import { seesSiteDirectory } from '../configuration/userConfig';
import type { Actor } from '../rights/actor';

export const findPlan = ({ configuration }: Installation, id: string): Layout | undefined =>
  configuration.layouts.find((plan) => plan.id === id);

/** A plan that the actor may not see answers like a missing one. */
export function openPlan(actor: Actor, id: string): Layout {
  const plan = findPlan(actor.installation, id);
  if (!plan || !seesSiteDirectory(actor)) {
    throw new Problem('not_found', { message: 'There is no such plan' });
  }
  return plan;
}
