import { Group, Paper } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** Buttons that stay at the foot of the window while the page scrolls. */
export function FootBar({ children }: Props) {
  return (
    <Paper
      withBorder
      shadow="lg"
      radius="lg"
      py="sm"
      px="lg"
      pos="sticky"
      bottom={12}
      style={{ zIndex: 5, borderColor: 'var(--field-line)' }}
    >
      <Group gap="xs">{children}</Group>
    </Paper>
  );
}
