import { Alert, Checkbox, Group, Radio, Select } from '@mantine/core';
import type { ImportOptions, ImportReport } from '@pindocket/contract';
import { IoHelpCircleOutline } from 'react-icons/io5';
import { Section } from '@/components/ui/Section';

interface Props {
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ReadingOptions({ report, options, onChange }: Props) {
  const keys = report.targets.filter(
    ({ key, canBeKey }) => canBeKey && report.columns.some(({ target }) => target === key),
  );
  return (
    <Section title="Options">
      {report.questions.map(({ option, message, choices }) => (
        <Alert key={message} color="yellow" icon={<IoHelpCircleOutline size={20} />}>
          <Radio.Group
            label={message}
            value={options[option] ?? null}
            onChange={(answer) => onChange({ ...options, [option]: answer })}
          >
            <Group mt="xs">
              {choices.map((choice) => (
                <Radio key={choice.value} {...choice} />
              ))}
            </Group>
          </Radio.Group>
        </Alert>
      ))}
      <Select
        label="Key"
        description="A row updates the item that has the same value in this field."
        placeholder="None: each row makes a new item"
        maw={470}
        data={keys.map(({ key, label }) => ({ value: key, label }))}
        value={options.key ?? report.key}
        allowDeselect
        clearable={!!options.key}
        clearButtonProps={{ 'aria-label': 'Use no key' }}
        onChange={(key) => onChange({ ...options, key: key ?? undefined })}
      />
      <Checkbox
        label="A blank cell clears the stored value"
        checked={!!options.clearBlanks}
        onChange={({ currentTarget }) =>
          onChange({ ...options, clearBlanks: currentTarget.checked })
        }
      />
    </Section>
  );
}
