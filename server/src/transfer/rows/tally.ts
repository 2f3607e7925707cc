import type { ImportReport } from '@pindocket/contract';
import { storedValue } from '../targets';
import type { RowPlan, RowRules } from './planRow';

const EXAMPLES_OF_EACH_KIND = 20;

export function tally(report: ImportReport, { service, columns }: RowRules, plan: RowPlan): void {
  const count = ++report.counts[plan.outcome];
  if (plan.outcome === 'refused') report.refusals.push({ line: plan.line, reason: plan.reason });
  if (!('changes' in plan) || count > EXAMPLES_OF_EACH_KIND) return;

  const { line, outcome, item, result } = plan;
  const changes = columns.flatMap(({ target }) => {
    const from = (item && storedValue(item, target)) ?? null;
    const to = plan.changes[target.key];
    return to === undefined ? [] : { field: target.key, label: target.label, from, to };
  });
  report.examples.push({
    line,
    outcome,
    changes,
    title: String(result.values[service.titleField] ?? ''),
  });
}
