import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

interface Props {
  title: string;
  description?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  /** For forms, whose lines should not run the width of a large screen. */
  narrow?: boolean;
  children: ReactNode;
}

export function Page({ title, description, back, actions, narrow, children }: Props) {
  useDocumentTitle(`${title} · Pindocket`);
  return (
    <Stack gap="lg" maw={narrow ? 1020 : 1400} mx="auto">
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 18rem" miw={0}>
          {back && (
            <Anchor component={Link} to={back.to} size="sm" fw={500} display="inline-block" mb={4}>
              <Group gap={2} component="span">
                <IoChevronBack aria-hidden />
                {back.label}
              </Group>
            </Anchor>
          )}
          <Title lineClamp={3}>{title}</Title>
          {description && (
            <Text component="div" c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
