import { Button } from '@mantine/core';
import { routes } from '@pindocket/contract';
import { IoGridOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { request } from '@/api/client';
import { Empty } from '@/components/ui/Empty';
import { useCommand } from '@/hooks/useCommand';

export function StarterOffer() {
  const taking = useCommand(async () => {
    await request(routes.takeStarter, {});
    return 'The starter is in place';
  });
  return (
    <Empty
      icon={IoGridOutline}
      title="No services yet"
      hint="The starter sets up the services and roles of a facilities team. You can change all of it afterwards."
    >
      <Button loading={taking.isPending} onClick={() => taking.mutate()}>
        Use the starter
      </Button>
      <Button variant="default" component={Link} to="/settings">
        Upload a configuration
      </Button>
    </Empty>
  );
}
