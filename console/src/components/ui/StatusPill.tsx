import { Badge, Box } from '@mantine/core';
import type { ServiceShape, Tone } from '@pindocket/contract';
import { TONE_COLOURS } from '@/theme/theme';

interface Props {
  tone?: Tone;
  children: string;
}

export function StatusPill({ tone = 'neutral', children }: Props) {
  return (
    <Badge
      component="span"
      color={TONE_COLOURS[tone]}
      fw={600}
      miw="max-content"
      leftSection={<Box component="span" w={6} h={6} bdrs="xl" bg="currentColor" />}
    >
      {children}
    </Badge>
  );
}

export function ItemStatus({ service, status }: { service: ServiceShape; status: string }) {
  const tone = service.statuses.find(({ name }) => name === status)?.tone;
  return <StatusPill tone={tone}>{status}</StatusPill>;
}
