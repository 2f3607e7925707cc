import {
  type Condition,
  type FieldDef,
  type FieldValue,
  OPERATORS_BY_TYPE,
  type Operator,
  cleanValue,
  conditionsSchema,
  z,
} from '@pindocket/contract';
import { t } from '@/i18n';
import { describeFault } from './fieldFaults';
import { formatValue } from './format';

export const customFilterSchema = z.object({
  conditions: conditionsSchema,
  /** The titles of the items and people that the conditions name, by ID. */
  titles: z.record(z.string(), z.string()),
});
export type CustomFilter = z.infer<typeof customFilterSchema>;

/** An operator, or one of the two that are `eq` and `neq` with no value. */
export type Comparison = Operator | 'empty' | 'filled';

/** A condition while it is being written. `upTo` is the far end of "between". */
export interface FilterRow {
  field: FieldDef;
  comparison: Comparison;
  value: FieldValue | null;
  upTo: FieldValue | null;
  title?: string;
}

export const comparisonsFor = (field: FieldDef): Comparison[] => [
  ...OPERATORS_BY_TYPE[field.type],
  'empty',
  'filled',
];

export const blankRow = (field: FieldDef): FilterRow => ({
  field,
  comparison: OPERATORS_BY_TYPE[field.type][0] ?? 'eq',
  value: null,
  upTo: null,
});

export function operandsOf({ comparison }: FilterRow): ('value' | 'upTo')[] {
  if (comparison === 'empty' || comparison === 'filled') return [];
  return comparison === 'between' ? ['value', 'upTo'] : ['value'];
}

/** The field as an input for one operand: always open to typing, and plain text for "contains". */
export const inputFieldOf = ({ field, comparison }: FilterRow): FieldDef => ({
  ...field,
  type: comparison === 'contains' ? 'text' : field.type,
  editable: true,
  required: false,
  multiline: false,
});

export const operandFault = (row: FilterRow, operand: 'value' | 'upTo'): string | undefined =>
  cleanValue(row[operand]) === null
    ? t('filter.needsValue')
    : describeFault(inputFieldOf(row), row[operand]);

function toCondition({ field: { key: field }, comparison, value, upTo }: FilterRow): Condition {
  if (comparison === 'empty') return { field, op: 'eq', value: null };
  if (comparison === 'filled') return { field, op: 'neq', value: null };
  if (comparison === 'between') return { field, op: comparison, value: [value ?? '', upTo ?? ''] };
  return { field, op: comparison, value: cleanValue(value) };
}

/** `null` while any row lacks a usable value. */
export function toFilter(rows: readonly FilterRow[]): CustomFilter | null {
  if (rows.some((row) => operandsOf(row).some((operand) => operandFault(row, operand))))
    return null;
  const titles = rows.flatMap(({ value, title }) =>
    title ? [[String(value), title] as const] : [],
  );
  return { conditions: rows.map(toCondition), titles: Object.fromEntries(titles) };
}

/** A condition on a field that the administrator has since removed has no row. */
export const toRows = (
  { conditions, titles }: CustomFilter,
  fields: readonly FieldDef[],
): FilterRow[] =>
  conditions.flatMap(({ field: key, op, value }): FilterRow[] => {
    const field = fields.find((candidate) => candidate.key === key);
    if (!field) return [];
    if (Array.isArray(value)) return [{ field, comparison: op, value: value[0], upTo: value[1] }];
    if (value === null)
      return [{ ...blankRow(field), comparison: op === 'eq' ? 'empty' : 'filled' }];
    const title = field.type === 'lookup' ? titles[String(value)] : undefined;
    return [{ field, comparison: op, value, upTo: null, title }];
  });

export const describeComparison = (field: FieldDef, comparison: Comparison): string =>
  field.type === 'date' && (comparison === 'gt' || comparison === 'lt')
    ? t(`filter.dayComparisons.${comparison}`)
    : t(`filter.comparisons.${comparison}`);

export function describeRow(row: FilterRow): string {
  const values = operandsOf(row).map((operand) => formatValue(row.field, row[operand], row.title));
  return `${row.field.label} ${describeComparison(row.field, row.comparison)} ${values.join(' – ')}`.trim();
}
