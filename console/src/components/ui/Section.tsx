import { Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title?: string;
  description?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** A card with a heading. */
export function Section({ title, description, action, children }: Props) {
  return (
    <Paper component="section" aria-label={title} withBorder shadow="xs" radius="lg" p="lg">
      <Stack>
        {title && (
          <Group justify="space-between">
            <Box flex={1}>
              <Title order={2}>{title}</Title>
              {description && (
                <Text c="dimmed" size="sm">
                  {description}
                </Text>
              )}
            </Box>
            {action}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
