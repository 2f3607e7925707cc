import { Box, Button, Group, Paper, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { type ItemDetails, LIMITS, routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { IoChevronBack, IoFileTrayOutline, IoPrintOutline } from 'react-icons/io5';
import { useLocation, useNavigate } from 'react-router';
import { request } from '@/api/client';
import { Empty } from '@/components/ui/Empty';
import { Pending } from '@/components/ui/Pending';
import { useService } from '@/hooks/useService';
import { useView } from '@/hooks/useView';
import { listAddress } from '@/utils/addresses';
import { counted, factLine } from '@/utils/format';

interface Props {
  title: string;
  /** How many items the browser is asked to lay out at once. A longer list prints in batches. */
  batchSize: number;
  controls?: ReactNode;
  children: (batch: ItemDetails[]) => ReactNode;
}

async function printWhenDrawn() {
  await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
  print();
}

export function PrintPage({ title, batchSize, controls, children }: Props) {
  const { id, name } = useService();
  const { query, ids } = useView();
  const navigate = useNavigate();
  const isOpenedDirectly = useLocation().key === 'default';
  const [start, setStart] = useState<{ cursor?: string; printed: number }>({ printed: 0 });
  useDocumentTitle(`${title} · ${name}`);

  const batch = useQuery({
    queryKey: [routes.listItemDetails.path, id, query, ids, batchSize, start],
    gcTime: 0,
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      const details: ItemDetails[] = [];
      let { cursor } = start;
      do {
        const page = await request(routes.listItemDetails, {
          params: { id },
          query: { ...query, ids, cursor, limit: LIMITS.pageSize },
          signal,
        });
        details.push(...page.details);
        cursor = page.nextCursor ?? undefined;
      } while (cursor && details.length < batchSize);
      return { details, next: { cursor, printed: start.printed + details.length } };
    },
  });
  const { details = [], next } = batch.data ?? {};
  const extent =
    next?.cursor || start.cursor
      ? `items ${start.printed + 1} to ${next?.printed ?? '…'}`
      : counted(details.length, 'item');

  return (
    <>
      <Paper
        component="header"
        className="screen-only"
        radius={0}
        shadow="xs"
        py="sm"
        px="lg"
        pos="sticky"
        top={0}
        style={{ zIndex: 5 }}
      >
        <Group>
          <Button
            variant="default"
            leftSection={<IoChevronBack />}
            onClick={() => void (isOpenedDirectly ? navigate(listAddress(id)) : navigate(-1))}
          >
            Back
          </Button>
          <Box flex="1 1 10rem">
            <Title size="h2">{title}</Title>
            <Text size="xs" c="dimmed">
              {factLine(name, batch.data && extent, next?.cursor && 'more follow')}
            </Text>
          </Box>
          {controls}
          {next?.cursor && (
            <Button variant="default" onClick={() => setStart(next)}>
              Next batch
            </Button>
          )}
          <Button
            leftSection={<IoPrintOutline size={18} />}
            disabled={details.length === 0}
            onClick={() => void printWhenDrawn()}
          >
            Print
          </Button>
        </Group>
      </Paper>
      <main>
        {!batch.data && <Pending query={batch} />}
        {batch.data && details.length === 0 && (
          <Empty
            icon={IoFileTrayOutline}
            title="Nothing to print"
            hint="Go back and choose another filter."
          />
        )}
        {details.length > 0 && children(details)}
      </main>
    </>
  );
}
