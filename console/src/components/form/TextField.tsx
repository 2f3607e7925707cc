import { TextInput, type TextInputProps } from '@mantine/core';
import type { Bound } from '@/utils/binding';

interface Props extends TextInputProps {
  bind: Bound<string | undefined>;
}

/** Unless it is required, leaving it empty removes the value. */
export function TextField({ bind, ...props }: Props) {
  return (
    <TextInput
      value={bind.value ?? ''}
      error={bind.error}
      onChange={({ target }) => bind.set(target.value || (props.required ? '' : undefined))}
      {...props}
    />
  );
}
