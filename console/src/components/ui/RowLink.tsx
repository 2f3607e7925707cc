import { Anchor, Box, Group, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  /** Without it, the title is plain text. */
  to?: string;
  title: string;
  detail?: string;
  icon?: ReactNode;
}

/** The cell that names a table's row. */
export function RowLink({ to, title, detail, icon }: Props) {
  const look = {
    size: 'sm',
    fw: 500,
    c: 'var(--mantine-color-text)',
    lineClamp: 2,
    className: 'written',
  };
  return (
    <Group gap="sm" wrap="nowrap">
      {icon && (
        <ThemeIcon variant="light" size={38}>
          {icon}
        </ThemeIcon>
      )}
      <Box miw={0}>
        {to ? (
          <Anchor component={Link} to={to} {...look}>
            {title}
          </Anchor>
        ) : (
          <Text {...look}>{title}</Text>
        )}
        <Text size="xs" c="dimmed" lineClamp={1}>
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
