import { Paper, SimpleGrid, Text, Title } from '@mantine/core';
import { routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { routeQuery } from '@/api/queryClient';

const STEPS = [
  ['/settings', 'Name the site', 'And set its time zone'],
  ['/import', 'Import your register', 'From CSV or Excel'],
  ['/plans', 'Upload floor plans', 'For pinning work'],
  ['/people', 'Invite your team', 'By e-mail or text'],
] as const;

/** Shown until the first phone is registered. */
export function FirstSteps() {
  const { data } = useQuery(routeQuery(routes.listDevices, {}));
  if (data?.devices.length !== 0) return null;
  return (
    <Paper radius="lg" p="lg" c="white" bg="var(--brand-gradient)">
      <Title order={2} mb="md">
        Four steps to a working site
      </Title>
      <SimpleGrid minColWidth={200} autoFlow="auto-fit" spacing="sm">
        {STEPS.map(([to, title, detail], index) => (
          <Paper key={to} component={Link} to={to} p="md" c="white" bg="rgb(255 255 255 / 10%)">
            <Text fw={600} size="xl" c="yellow.4">
              {index + 1}
            </Text>
            <Text fw={500}>{title}</Text>
            <Text size="xs" c="pine.2">
              {detail}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
    </Paper>
  );
}
