import { type FieldDef, isEmptyValue } from '@pindocket/contract';
import { describeFault } from '../fieldFaults';
import type { Draft } from './draft';
import { entryOf } from './entries';

/** A message by field key. A stored value that the user left alone never stops their save. */
export function draftFaults(draft: Draft, fields: readonly FieldDef[]): Record<string, string> {
  const faults: Record<string, string> = {};
  for (const field of fields) {
    const { value } = entryOf(draft, field.key);
    const isTheirs = field.key in draft.values || (field.editable && isEmptyValue(value));
    const fault = isTheirs && describeFault(field, value);
    if (fault) faults[field.key] = fault;
  }
  return faults;
}
