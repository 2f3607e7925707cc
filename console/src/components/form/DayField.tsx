import { TextInput, type TextInputProps } from '@mantine/core';
import { isDay } from '@pindocket/contract';
import type { SyntheticEvent } from 'react';
import type { Bound } from '@/utils/binding';

interface Props extends TextInputProps {
  bind: Bound<string | undefined>;
}

/** A browser reports 31 February as empty. This stands in, to be refused instead of clearing the day. */
const NO_SUCH_DAY = 'no such day';

export function DayField({ bind, ...props }: Props) {
  function read({ currentTarget: { value, validity } }: SyntheticEvent<HTMLInputElement>) {
    const day = validity.badInput ? NO_SUCH_DAY : value;
    if (day !== (bind.value ?? '')) bind.set(day);
  }
  return (
    <TextInput
      type="date"
      max="9999-12-31"
      value={bind.value === NO_SUCH_DAY ? '' : (bind.value ?? '')}
      error={bind.error && (isDay(bind.value ?? '') ? bind.error : 'Enter a real day')}
      onChange={read}
      onKeyUp={read}
      {...props}
    />
  );
}
