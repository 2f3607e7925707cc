import { Button, Text, Timeline } from '@mantine/core';
import { type Change, type HistoryEntry, routes } from '@pindocket/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { request } from '@/api/client';
import { Stamp } from '@/components/records/Stamp';
import { Pending } from '@/components/ui/Pending';
import { Section } from '@/components/ui/Section';
import { useService } from '@/hooks/useService';
import { formatValue } from '@/utils/format';

interface Props {
  itemId: string;
}

const KINDS: Record<HistoryEntry['kind'], string> = {
  created: 'Created',
  edited: 'Edited',
  imported: 'Imported',
  action: 'Action',
  comment: 'Commented',
  checklist: 'Checklist',
  attachment: 'Attached',
  pin: 'Pinned',
  located: 'Coordinates changed',
  deleted: 'Deleted',
  restored: 'Restored',
};

export function HistorySection({ itemId: id }: Props) {
  const { fields } = useService();
  const history = useInfiniteQuery({
    queryKey: [routes.getHistory.path, id],
    queryFn: ({ pageParam: cursor, signal }) =>
      request(routes.getHistory, {
        params: { id },
        query: { cursor, limit: cursor ? 50 : 8 },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

  function describe({ field: key, label, from, to, fromTitle, toTitle }: Change) {
    const field = fields.find((candidate) => candidate.key === key);
    const before = from === null ? '' : `, was ${fromTitle ?? formatValue(from, field)}`;
    return `${label}: ${toTitle ?? (formatValue(to, field) || 'empty')}${before}`;
  }

  return (
    <Section title="History">
      {history.data && (
        <Timeline bulletSize={12} lineWidth={2}>
          {history.data.pages
            .flatMap(({ entries }) => entries)
            .map((entry) => (
              <Timeline.Item key={entry.id} className="written" mt={0} pb="sm">
                <Text size="sm" fw={500} mt={-4}>
                  {[KINDS[entry.kind], entry.label].filter(Boolean).join(': ')}
                </Text>
                {entry.changes.map((change) => (
                  <Text key={change.field} size="xs">
                    {describe(change)}
                  </Text>
                ))}
                <Stamp by={entry.userName} capturedAt={entry.at} late={false} />
              </Timeline.Item>
            ))}
        </Timeline>
      )}
      {!history.isSuccess && <Pending query={history} />}
      {history.hasNextPage && (
        <Button
          variant="default"
          size="xs"
          loading={history.isFetchingNextPage}
          onClick={() => void history.fetchNextPage()}
        >
          Show earlier
        </Button>
      )}
    </Section>
  );
}
