import { Box, Button, Fieldset, Group, Progress, Stack, Text } from '@mantine/core';
import type { ServiceConfig } from '@pindocket/contract';
import { Link } from 'react-router';
import { Refusal } from '@/components/form/Refusal';
import { FootBar } from '@/components/ui/FootBar';
import { Pending } from '@/components/ui/Pending';
import { Section } from '@/components/ui/Section';
import { useImport } from '@/hooks/useImport';
import { listAddress } from '@/utils/addresses';
import { counted, factLine, formatValue } from '@/utils/format';
import { ColumnMapping } from './ColumnMapping';
import { KeylessWarning } from './KeylessWarning';
import { Counts, ExampleRows, RefusedRows } from './Outcome';
import { ReadingOptions } from './ReadingOptions';

interface Props {
  service: ServiceConfig;
  file: File;
  onFinished: () => void;
}

export function FileImport({ service, file, onFinished }: Props) {
  const { options, setOptions, preview, startAgain, hindrance, importing, progress } = useImport(
    service.id,
    file,
  );
  const report = preview.data;

  if (importing.data) {
    const onward = (
      <Group gap="xs">
        <Button variant="default" onClick={onFinished}>
          Import another file
        </Button>
        <Button component={Link} to={listAddress(service.id)}>
          Open {service.name}
        </Button>
      </Group>
    );
    return (
      <>
        <Section title="Import finished" action={onward}>
          <Counts report={importing.data} />
        </Section>
        <RefusedRows report={importing.data} />
      </>
    );
  }
  if (!report)
    return (
      <Section>
        <Pending query={{ error: preview.error, refetch: startAgain }} />
      </Section>
    );

  const { created, changed, refused } = report.counts;
  const writes = created + changed;
  const outlook = factLine(
    `${formatValue(created)} to create`,
    report.key ? `${formatValue(changed)} to change` : 'No key, so no item is updated',
    refused > 0 && `${counted(refused, 'refused row')} left out`,
  );
  const firstTitle = report.examples[0]?.title;
  const choices = { report, options, onChange: setOptions };
  return (
    <>
      <Fieldset variant="unstyled" disabled={importing.isPending}>
        <Stack gap="lg">
          <ColumnMapping {...choices} />
          <ReadingOptions {...choices} />
        </Stack>
      </Fieldset>
      {!hindrance && (
        <Stack gap="lg" opacity={preview.isFetching ? 0.4 : 1} aria-busy={preview.isFetching}>
          <Section title="Preview" description="What importing would do.">
            {!report.key && firstTitle && <KeylessWarning service={service} title={firstTitle} />}
            <Counts report={report} />
          </Section>
          <RefusedRows report={report} />
          <ExampleRows report={report} />
        </Stack>
      )}
      <Refusal error={importing.error} />
      <FootBar>
        <Box flex={1}>
          <Text size="sm" role="status">
            {progress
              ? `${formatValue(progress.done)} of ${counted(progress.total, 'row')}. Keep this page open.`
              : (hindrance ?? outlook)}
          </Text>
          {progress && (
            <Progress
              mt={4}
              aria-label="Rows imported"
              value={(100 * progress.done) / progress.total}
            />
          )}
        </Box>
        <Button
          disabled={writes === 0 || !!hindrance}
          loading={importing.isPending || preview.isFetching}
          onClick={() => importing.mutate()}
        >
          Import {writes > 0 && counted(writes, 'row')}
        </Button>
      </FootBar>
    </>
  );
}
