import { TextInput } from '@mantine/core';
import { LIMITS } from '@pindocket/contract';
import { IoSearchOutline } from 'react-icons/io5';

interface Props {
  label: string;
  initial?: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, initial, onChange }: Props) {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      w={320}
      maw="100%"
      maxLength={LIMITS.searchLength}
      leftSection={<IoSearchOutline size={18} />}
      defaultValue={initial}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
