import type { FieldType } from '@pindocket/contract';
import type { ComponentType } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { formatValue } from '@/utils/format';
import { ChoiceInput } from './ChoiceInput';
import { DayInput } from './DayInput';
import type { InputProps } from './inputProps';
import { LookupInput } from './LookupInput';
import { NumberInput } from './NumberInput';
import { WordsInput } from './WordsInput';

const INPUTS: Record<FieldType, ComponentType<InputProps>> = {
  text: WordsInput,
  number: NumberInput,
  date: DayInput,
  lookup: LookupInput,
  choice: ChoiceInput,
  bool: ChoiceInput,
};

interface Props extends Omit<InputProps, 'box'>, Partial<InputProps['box']> {
  readOnly?: boolean;
}

/** The input that fits a field's type. */
export function FieldInput({ label, error, hint, style, readOnly, ...input }: Props) {
  const { field, value, title } = input;
  const box = { label: label ?? field.label, error, style };
  if (readOnly) return <SelectField {...box} readOnly value={formatValue(field, value, title)} />;
  const Input = INPUTS[field.type];
  return <Input {...input} box={{ ...box, hint }} />;
}
