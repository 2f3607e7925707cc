import { Select, type SelectProps, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { useLookupOptions, useLookupTitle } from '@/hooks/useLookup';
import type { Bound } from '@/utils/binding';
import type { Option } from '@/utils/options';

interface Props extends SelectProps {
  bind: Bound<string | undefined>;
  serviceId: string;
  /** The saved value with its title, which spares asking for it. */
  known?: Option;
}

export function LookupField({ bind, serviceId, known, ...props }: Props) {
  const id = bind.value || undefined;
  const [typed, setTyped] = useState('');
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option | null>(null);
  const [search] = useDebouncedValue(typed, 200);
  const { options, notice } = useLookupOptions(serviceId, search, isOpen);
  const held = [picked, known].find((option) => option && option.value === id);
  const fetchedTitle = useLookupTitle(serviceId, held ? undefined : id);
  const chosen = id ? [{ value: id, label: held?.label ?? fetchedTitle ?? id }] : [];

  return (
    <Select
      data={[...chosen, ...options.filter(({ value }) => value !== id)]}
      // The server has searched already, by more than the title.
      filter={() => options}
      value={id ?? null}
      error={bind.error}
      onChange={(value, option) => {
        setPicked(option);
        bind.set(value ?? undefined);
      }}
      onInput={({ currentTarget }) => {
        setTyped(currentTarget.value);
        if (!currentTarget.value) bind.set(undefined);
      }}
      onDropdownOpen={() => setOpen(true)}
      onDropdownClose={() => {
        setOpen(false);
        setTyped('');
      }}
      renderOption={({ option }) => (
        <span>
          {option.label}{' '}
          <Text span size="xs" opacity={0.8}>
            {option.value}
          </Text>
        </span>
      )}
      placeholder="Search"
      searchable
      clearable
      allowDeselect={false}
      nothingFoundMessage={notice}
      {...props}
    />
  );
}
