import { Box, Group, Paper } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** Buttons that stay at the foot of the window while the page scrolls. */
export function FootBar({ children }: Props) {
  return (
    <Box
      pos="sticky"
      bottom={0}
      pb="sm"
      bg="var(--page)"
      style={{ zIndex: 5, borderRadius: 'var(--mantine-radius-lg) var(--mantine-radius-lg) 0 0' }}
    >
      <Paper
        withBorder
        shadow="lg"
        radius="lg"
        py="sm"
        px="lg"
        style={{ borderColor: 'var(--field-line)' }}
      >
        <Group gap="xs">{children}</Group>
      </Paper>
    </Box>
  );
}
