import { Button, Center, Loader } from '@mantine/core';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { Empty } from './Empty';

interface Props {
  query?: { error: Error | null; refetch: () => unknown };
}

/** Stands where a query's data will be: a spinner, or why it failed. */
export function Pending({ query }: Props) {
  if (!query?.error) {
    return (
      <Center py={72}>
        <Loader role="progressbar" aria-label="Loading" />
      </Center>
    );
  }
  return (
    <Empty icon={IoAlertCircleOutline} title={query.error.message}>
      <Button variant="default" onClick={() => void query.refetch()}>
        Try again
      </Button>
    </Empty>
  );
}
