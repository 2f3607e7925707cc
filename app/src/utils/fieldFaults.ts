import { type FieldDef, Problem, maxLengthOf, valueFault } from '@pindocket/contract';
import { t } from '@/i18n';
import { describeError } from './describeError';
import { decimalMark } from './format';

/** What is wrong with a value, in the user's words, or `undefined` where nothing is. */
export function describeFault(field: FieldDef, value: unknown): string | undefined {
  const fault = valueFault(field, value);
  if (!fault) return undefined;
  return t(`details.faults.${fault}`, { max: maxLengthOf(field), mark: decimalMark() });
}

/** As `describeError`, but the server's field keys become the labels that the user sees. */
export function describeRefusal(error: unknown, fields: readonly FieldDef[]): string {
  if (!(error instanceof Problem) || !error.fields) return describeError(error);
  const labelOf = (key: string) => fields.find((field) => field.key === key)?.label ?? key;
  return Object.entries(error.fields)
    .map(([key, reason]) => `${labelOf(key)}: ${reason}`)
    .join('\n');
}
