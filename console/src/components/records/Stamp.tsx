import { Badge, Text } from '@mantine/core';
import { useFormatMoment } from '@/hooks/useFormatMoment';
import { factLine } from '@/utils/format';

interface Props {
  by?: string;
  capturedAt: string;
  receivedAt?: string;
  late: boolean;
}

/** Who did a piece of work, when, and when it reached the server if that was later. */
export function Stamp({ by, capturedAt, receivedAt = capturedAt, late }: Props) {
  const [captured, received] = [capturedAt, receivedAt].map(useFormatMoment());
  return (
    <Text size="xs" c="dimmed">
      {factLine(by, captured, received !== captured && `arrived ${received}`)}{' '}
      {late && (
        <Badge
          component="span"
          size="sm"
          color="yellow"
          title="It arrived after the item was closed"
        >
          Late
        </Badge>
      )}
    </Text>
  );
}
