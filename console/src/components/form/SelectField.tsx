import { MultiSelect, type MultiSelectProps, Select, type SelectProps } from '@mantine/core';
import type { Bound } from '@/utils/binding';
import { type Option, listable } from '@/utils/options';

interface Props<Value extends string> extends SelectProps {
  bind: Bound<Value | undefined>;
  options: readonly Option<NoInfer<Value>>[];
}

const LONG_LIST = 10;

export function SelectField<Value extends string>({ bind, options, ...props }: Props<Value>) {
  const { value = '', error } = bind;
  return (
    <Select
      data={listable(options, [value])}
      value={value || null}
      error={error && !value && props.required ? 'Required' : error}
      onChange={(chosen) => bind.set((chosen ?? undefined) as Value | undefined)}
      searchable={options.length > LONG_LIST}
      clearable={!props.required}
      // The only way to clear it from the keyboard.
      allowDeselect={!props.required}
      nothingFoundMessage="Nothing to choose"
      {...props}
    />
  );
}

interface ManyProps extends MultiSelectProps {
  bind: Bound<string[]>;
  options: readonly Option[];
}

export function SelectManyField({ bind, options, ...props }: ManyProps) {
  return (
    <MultiSelect
      data={listable(options, bind.value)}
      value={bind.value}
      error={bind.error}
      onChange={(chosen) => bind.set(chosen)}
      searchable
      nothingFoundMessage="Nothing to choose"
      {...props}
    />
  );
}
