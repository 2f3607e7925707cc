import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** Inputs side by side, as far as there is room. */
export function Row({ children }: Props) {
  return (
    <SimpleGrid minColWidth={200} autoFlow="auto-fit">
      {children}
    </SimpleGrid>
  );
}
