import { Input, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Names several inputs that make up one value. */
export function Labelled({ label, hint, children }: Props) {
  return (
    <Stack role="group" aria-label={label} gap={6}>
      <div>
        <Input.Label labelElement="div">{label}</Input.Label>
        {hint && <Input.Description mb={4}>{hint}</Input.Description>}
      </div>
      {children}
    </Stack>
  );
}
