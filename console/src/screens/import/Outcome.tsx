import { Pagination, Paper, SimpleGrid, Text } from '@mantine/core';
import type { Change, ImportReport } from '@pindocket/contract';
import { useState } from 'react';
import { CardTable } from '@/components/ui/CardTable';
import { StatusPill } from '@/components/ui/StatusPill';
import { counted, factLine, formatValue } from '@/utils/format';

interface Props {
  report: ImportReport;
}

const OUTCOMES = [
  ['created', 'success'],
  ['changed', 'info'],
  ['unchanged', 'neutral'],
  ['refused', 'danger'],
] as const;
const TONES = new Map(OUTCOMES.map(([outcome, tone]) => [outcome, tone]));
const REFUSALS_A_PAGE = 20;

const withIds = <Row extends { line: number }>(rows: Row[]) =>
  rows.map((row) => ({ ...row, id: String(row.line) }));

const describeChange = ({ label, from, to }: Change) =>
  `${label}: ${from === null ? '' : `${formatValue(from)} → `}${formatValue(to) || 'cleared'}`;

export function Counts({ report }: Props) {
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }}>
      {OUTCOMES.map(([outcome, tone]) => (
        <Paper key={outcome} role="group" aria-label={outcome} bg="var(--page)" radius="md" p="md">
          <Text fz={28} fw={600}>
            {formatValue(report.counts[outcome])}
          </Text>
          <StatusPill tone={tone}>{outcome}</StatusPill>
        </Paper>
      ))}
    </SimpleGrid>
  );
}

export function RefusedRows({ report: { refusals, counts } }: Props) {
  const [wanted, setPage] = useState(1);
  if (refusals.length === 0) return null;
  const pages = Math.ceil(refusals.length / REFUSALS_A_PAGE);
  const page = Math.min(wanted, pages);
  return (
    <>
      <CardTable
        label="Refused rows"
        rows={withIds(refusals.slice((page - 1) * REFUSALS_A_PAGE, page * REFUSALS_A_PAGE))}
        empty={null}
        columns={[
          { heading: 'Line', w: 90, cell: ({ line }) => line },
          { heading: 'Why it is refused', cell: ({ reason }) => reason },
        ]}
      />
      {pages > 1 && (
        <Pagination withControls={false} total={pages} value={page} onChange={setPage} />
      )}
      {counts.refused > refusals.length && (
        <Text c="dimmed" size="sm">
          These are the first {counted(refusals.length, 'refused row')}.
        </Text>
      )}
    </>
  );
}

export function ExampleRows({ report: { examples } }: Props) {
  if (examples.length === 0) return null;
  return (
    <CardTable
      label="First rows"
      rows={withIds(examples)}
      empty={null}
      columns={[
        { heading: 'Line', w: 90, cell: ({ line }) => line },
        {
          heading: 'Would be',
          w: 130,
          cell: ({ outcome }) => <StatusPill tone={TONES.get(outcome)}>{outcome}</StatusPill>,
        },
        {
          heading: 'The first rows, as they are read',
          cell: ({ title, changes }) => (
            <>
              <Text size="sm" fw={500} lineClamp={1}>
                {title}
              </Text>
              <Text size="xs" c="dimmed" lineClamp={2}>
                {factLine(...changes.map(describeChange))}
              </Text>
            </>
          ),
        },
      ]}
    />
  );
}
