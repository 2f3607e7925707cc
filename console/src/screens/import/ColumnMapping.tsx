import { Select, SimpleGrid } from '@mantine/core';
import type { ImportOptions, ImportReport } from '@pindocket/contract';
import { Section } from '@/components/ui/Section';
import { counted, factLine } from '@/utils/format';

interface Props {
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

const ONE_LINE = {
  display: 'block',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
} as const;

export function ColumnMapping({ report, options, onChange }: Props) {
  const { columns, targets, sheet, sheets = [] } = report;
  const map = options.map ?? Object.fromEntries(columns.map(({ name, target }) => [name, target]));

  function fill(name: string, target: string | null) {
    const others = Object.entries(map).map(
      ([column, held]) => [column, held === target ? null : held] as const,
    );
    const next = { ...Object.fromEntries(others), [name]: target };
    const isKeyFilled = Object.values(next).some((held) => held === options.key);
    onChange({ ...options, map: next, key: isKeyFilled ? options.key : undefined });
  }

  return (
    <Section
      title="Columns"
      description={factLine(
        'Choose the field that each one fills',
        `${counted(columns.length, 'column')} on line ${report.headerLine}`,
      )}
      action={
        sheets.length > 1 && (
          <Select
            label="Sheet"
            data={sheets}
            value={sheet}
            onChange={(chosen) => chosen && onChange({ sheet: chosen })}
          />
        )
      }
    >
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }}>
        {columns.map(({ name, sample }) => (
          <Select
            key={name}
            label={name}
            description={sample || 'Blank in the first rows'}
            placeholder="Skipped"
            inputWrapperOrder={['label', 'input', 'description']}
            styles={{ label: ONE_LINE, description: ONE_LINE }}
            clearable
            clearButtonProps={{ 'aria-label': `Skip ${name}` }}
            data={targets.map(({ key, label }) => ({ value: key, label }))}
            value={map[name] ?? null}
            onChange={(target) => fill(name, target)}
          />
        ))}
      </SimpleGrid>
    </Section>
  );
}
