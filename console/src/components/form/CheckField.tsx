import { Checkbox, type CheckboxProps } from '@mantine/core';
import type { Bound } from '@/utils/binding';

interface Props extends CheckboxProps {
  bind: Bound<boolean | undefined>;
}

export function CheckField({ bind, ...props }: Props) {
  return (
    <Checkbox
      checked={!!bind.value}
      error={bind.error}
      onChange={({ target }) => bind.set(target.checked)}
      {...props}
    />
  );
}
