import type { FieldValue } from '@pindocket/contract';
import { writeAmount } from './amounts';
import { guardText } from './text';

export function writeCell(value: FieldValue = ''): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'number' ? writeAmount(value) : guardText(value);
}
