import { Alert, Checkbox, Group, Radio, Select } from '@mantine/core';
import type { ImportOptions, ImportReport } from '@pindocket/contract';
import { IoHelpCircleOutline } from 'react-icons/io5';
import { Section } from '@/components/ui/Section';
import { listable, wordedOptions } from '@/utils/options';

interface Props {
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

const ENCODINGS = {
  'UTF-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European (Windows)',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (MS-DOS)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  Shift_JIS: 'Japanese',
  GB18030: 'Simplified Chinese',
  Big5: 'Traditional Chinese',
  'EUC-KR': 'Korean',
};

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
      {report.encoding && (
        <Select
          label="Encoding"
          description="Change it if accents or symbols look wrong in the preview."
          maw={470}
          data={listable(wordedOptions(ENCODINGS), [report.encoding])}
          value={options.encoding ?? report.encoding}
          // The columns' names may read differently, so their mapping starts afresh.
          onChange={(encoding) => encoding && onChange({ encoding })}
        />
      )}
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
