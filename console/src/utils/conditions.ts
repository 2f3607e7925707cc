import {
  type Condition,
  type FieldDef,
  type FieldValue,
  OPERATORS_BY_TYPE,
  type Operator,
  type ServiceShape,
  filterableField,
} from '@pindocket/contract';
import { formatValue } from './format';
import type { Option } from './options';
import { placeholdersFor } from './placeholders';

/** An operator, or one of the two tests that compare with nothing. */
export type Comparison = Operator | 'empty' | 'filled';

const WORDS: Record<Comparison, string> = {
  eq: 'is',
  neq: 'is not',
  contains: 'contains',
  gt: 'is more than',
  lt: 'is less than',
  between: 'is between',
  empty: 'is empty',
  filled: 'is filled in',
};
const DAY_WORDS = { ...WORDS, gt: 'is after', lt: 'is before' };

const wordsFor = (field?: FieldDef) => (field?.type === 'date' ? DAY_WORDS : WORDS);

export const comparisonOptions = (field: FieldDef): Option<Comparison>[] =>
  [...OPERATORS_BY_TYPE[field.type], ...(['empty', 'filled'] as const)].map((value) => ({
    value,
    label: wordsFor(field)[value],
  }));

export function comparisonOf({ op, value }: Condition): Comparison {
  if (value !== null) return op;
  return op === 'eq' ? 'empty' : 'filled';
}

export function withComparison({ field, value }: Condition, comparison: Comparison): Condition {
  const first = [value].flat()[0] ?? '';
  if (comparison === 'empty') return { field, op: 'eq', value: null };
  if (comparison === 'filled') return { field, op: 'neq', value: null };
  return { field, op: comparison, value: comparison === 'between' ? [first, ''] : first };
}

export function blankCondition(service: ServiceShape, key = 'status'): Condition {
  const [op = 'eq'] = OPERATORS_BY_TYPE[filterableField(service, key)?.type ?? 'text'];
  return { field: key, op, value: '' };
}

function describeValue(value: FieldValue | null, field?: FieldDef): string {
  const placeholder = field && placeholdersFor(field, {}).find((known) => known.value === value);
  return placeholder?.label.toLowerCase() ?? formatValue(value, field);
}

export const describeConditions = (
  service: ServiceShape,
  conditions: readonly Condition[],
): string =>
  conditions
    .map((condition) => {
      const field = filterableField(service, condition.field);
      const values = [condition.value].flat().map((value) => describeValue(value, field));
      return `${field?.label ?? condition.field} ${wordsFor(field)[comparisonOf(condition)]} ${values.join(' and ')}`.trim();
    })
    .join(', ');
