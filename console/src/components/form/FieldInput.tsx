import { Textarea } from '@mantine/core';
import type { FieldDef, FieldValue } from '@pindocket/contract';
import type { Bound } from '@/utils/binding';
import { type Option, plainOptions, wordedOptions } from '@/utils/options';
import { DayField } from './DayField';
import { LookupField } from './LookupField';
import { NumberField } from './NumberField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

export interface FieldInputProps {
  field: FieldDef;
  bind: Bound<FieldValue | undefined>;
  label?: string;
  'aria-label'?: string;
  description?: string;
  required?: boolean;
  disabled?: boolean;
  /** For a lookup: the saved value with its title. */
  known?: Option;
}

const YES_OR_NO = wordedOptions({ true: 'Yes', false: 'No' });

/** The one input for a value of any field. */
export function FieldInput({ field, bind, known, ...props }: FieldInputProps) {
  const asText: Bound<string | undefined> = {
    value: bind.value?.toString(),
    error: bind.error,
    set: (text) => bind.set(text && field.type === 'bool' ? text === 'true' : text || undefined),
  };
  switch (field.type) {
    case 'number':
      return <NumberField bind={bind as Bound<number | string | undefined>} {...props} />;
    case 'date':
      return <DayField bind={asText} {...props} />;
    case 'choice':
      return <SelectField options={plainOptions(field.options)} bind={asText} {...props} />;
    case 'bool':
      return <SelectField options={YES_OR_NO} bind={asText} {...props} />;
    case 'lookup':
      return (
        <LookupField
          key={field.lookupServiceId}
          serviceId={field.lookupServiceId ?? ''}
          known={known}
          bind={asText}
          {...props}
        />
      );
    case 'text':
      // A one-line input would drop the line breaks of an imported value.
      if (!field.multiline && !asText.value?.includes('\n'))
        return <TextField bind={asText} {...props} />;
      return (
        <Textarea
          rows={3}
          resize="vertical"
          value={asText.value ?? ''}
          error={bind.error}
          onChange={({ target }) => asText.set(target.value)}
          {...props}
        />
      );
  }
}
