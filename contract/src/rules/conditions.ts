import { Problem } from '../errors';
import type { FieldDef, FieldType, FieldValue } from '../model/field';
import type { Condition, Operator } from '../model/filter';
import { type Matchable, type ServiceShape, filterableField, valueOf } from './builtInFields';
import { isDay } from './days';
import { type RuleContext, resolveValue } from './placeholders';
import { foldText } from './search';

export const OPERATORS_BY_TYPE: Record<FieldType, readonly Operator[]> = {
  text: ['contains', 'eq', 'neq'],
  number: ['eq', 'neq', 'gt', 'lt', 'between'],
  date: ['eq', 'neq', 'gt', 'lt', 'between'],
  choice: ['eq', 'neq', 'contains'],
  lookup: ['eq', 'neq'],
  bool: ['eq', 'neq'],
};

/**
 * A condition made ready to run: its field found, placeholders resolved, values of the field's own
 * type, and text folded. The matcher below and the server's SQL both start from this.
 */
export type Test =
  | { field: FieldDef; op: 'eq' | 'neq'; value: FieldValue | null }
  | { field: FieldDef; op: 'gt' | 'lt'; value: FieldValue }
  | { field: FieldDef; op: 'contains'; value: string }
  | { field: FieldDef; op: 'between'; value: [FieldValue, FieldValue] };

const refuse = (field: string, reason: string) =>
  Problem.inFields('invalid_filter', { [field]: reason });

function operand(field: FieldDef, written: FieldValue, context: RuleContext): FieldValue {
  const text = String(resolveValue(field, written, context));
  switch (field.type) {
    case 'number':
      if (text !== '' && Number.isFinite(Number(text))) return Number(text);
      throw refuse(field.key, 'Compare it with a number');
    case 'date':
      if (isDay(text)) return text;
      throw refuse(field.key, 'Compare it with a real day, written YYYY-MM-DD');
    case 'bool':
      if (text === 'true' || text === 'false') return text === 'true';
      throw refuse(field.key, 'Compare it with true or false');
    case 'text':
      return foldText(text);
    default:
      return text;
  }
}

function toTest(service: ServiceShape, condition: Condition, context: RuleContext): Test {
  const { op, value } = condition;
  const field = filterableField(service, condition.field);
  if (!field) throw refuse(condition.field, 'No such field');
  if (!OPERATORS_BY_TYPE[field.type].includes(op)) {
    throw refuse(field.key, `"${op}" does not apply to a ${field.type} field`);
  }
  if (op === 'between') {
    if (!Array.isArray(value)) throw refuse(field.key, '"between" needs two values');
    const [first, second] = [operand(field, value[0], context), operand(field, value[1], context)];
    return { field, op, value: first <= second ? [first, second] : [second, first] };
  }
  if (Array.isArray(value)) throw refuse(field.key, `"${op}" needs one value`);
  if (value === null || value === '') {
    if (op === 'eq' || op === 'neq') return { field, op, value: null };
    throw refuse(field.key, `"${op}" needs a value`);
  }
  if (op === 'contains') return { field, op, value: foldText(String(value)) };
  return { field, op, value: operand(field, value, context) };
}

/** Throws an `invalid_filter` problem that names the field where a condition makes no sense. */
export const toTests = (
  service: ServiceShape,
  conditions: readonly Condition[],
  context: RuleContext,
): Test[] => conditions.map((condition) => toTest(service, condition, context));

function passes(item: Matchable, test: Test): boolean {
  const stored = valueOf(item, test.field.key) ?? null;
  const folds = test.field.type === 'text' || test.op === 'contains';
  const actual = folds && stored !== null ? foldText(String(stored)) : stored;
  switch (test.op) {
    case 'eq':
      return actual === test.value;
    case 'neq':
      return actual !== test.value;
    case 'contains':
      return typeof actual === 'string' && actual.includes(test.value);
    case 'gt':
      return actual !== null && actual > test.value;
    case 'lt':
      return actual !== null && actual < test.value;
    case 'between':
      return actual !== null && actual >= test.value[0] && actual <= test.value[1];
  }
}

export const passesAll = (item: Matchable, tests: readonly Test[]): boolean =>
  tests.every((test) => passes(item, test));

/** For one item. To filter many, call `toTests` once and `passesAll` for each. */
export const meetsConditions = (
  service: ServiceShape,
  item: Matchable,
  conditions: readonly Condition[],
  context: RuleContext,
): boolean => passesAll(item, toTests(service, conditions, context));
