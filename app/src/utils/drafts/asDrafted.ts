import {
  type DataItem,
  type RuleContext,
  type ServiceConfig,
  actionOutcome,
  applyChanges,
} from '@pindocket/contract';
import type { Draft } from './draft';

/** The item as it will be once its drafts are sent, so that Complete can follow a drafted Start. */
export const asDrafted = (
  service: ServiceConfig,
  item: DataItem,
  drafts: readonly Draft[],
  context: RuleContext,
): DataItem =>
  drafts.reduce(
    (soFar, draft) =>
      draft.kind === 'action'
        ? { ...soFar, ...actionOutcome(service, draft.action, soFar, draft.values, context) }
        : { ...soFar, values: applyChanges(soFar.values, draft.values) },
    item,
  );
