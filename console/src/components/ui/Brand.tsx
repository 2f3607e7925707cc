import { Group, Text } from '@mantine/core';
import mark from '@/theme/mark.svg';

interface Props {
  installation?: string;
}

export function Brand({ installation }: Props) {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={mark} alt="" width={38} height={38} />
      <div>
        <Text fw={600} size="lg" lh={1.2}>
          Pindocket
        </Text>
        <Text size="xs" c="dimmed" lineClamp={1}>
          {installation !== 'Pindocket' && installation}
        </Text>
      </div>
    </Group>
  );
}
