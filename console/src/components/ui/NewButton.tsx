import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';

interface Props {
  children: ReactNode;
}

/** Leads from a list to the form for a new entry. */
export function NewButton({ children }: Props) {
  return (
    <Button component={Link} to="new" leftSection={<IoAdd size={18} />}>
      {children}
    </Button>
  );
}
