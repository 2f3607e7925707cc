import { TextInput, type TextInputProps } from '@mantine/core';
import { readNumber } from '@pindocket/contract';
import { useState } from 'react';
import type { Bound } from '@/utils/binding';
import { DECIMAL_MARK } from '@/utils/format';

interface Props extends TextInputProps {
  bind: Bound<number | string | undefined>;
}

/** What is no number stays as it was typed, to be refused. Dropping characters would change its size. */
const meaningOf = (text: string) => readNumber(text, DECIMAL_MARK) ?? (text.trim() || undefined);

export function NumberField({ bind, ...props }: Props) {
  const [typed, setTyped] = useState('');
  const { value, error } = bind;
  const written =
    typeof value === 'number' ? String(value).replace('.', DECIMAL_MARK) : (value ?? '');
  return (
    <TextInput
      inputMode="decimal"
      value={meaningOf(typed) === value ? typed : written}
      error={error && typeof value === 'string' ? 'Must be a number' : error}
      onChange={({ target }) => {
        setTyped(target.value);
        bind.set(meaningOf(target.value));
      }}
      // Shows how it was understood.
      onBlur={() => setTyped('')}
      {...props}
    />
  );
}
