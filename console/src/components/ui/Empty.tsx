import { EmptyState } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface Props {
  icon: IconType;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon: Icon, title, hint, children }: Props) {
  return (
    <EmptyState py={56} px="md" icon={<Icon aria-hidden />} title={title} description={hint}>
      {children && <EmptyState.Actions mt="md">{children}</EmptyState.Actions>}
    </EmptyState>
  );
}
