import type { FieldValue } from '@pindocket/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { decimalMark } from '@/utils/format';
import { numberToText, textToNumber } from '@/utils/typedNumber';
import type { InputProps } from './inputProps';

// The decimal pad of iOS has no minus sign, and a freezer runs at -18.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const valueOf = (text: string) =>
  text.trim() === '' ? null : (textToNumber(text, decimalMark()) ?? text);

const textOf = (value: FieldValue | null) =>
  typeof value === 'number' ? numberToText(value, decimalMark()) : String(value ?? '');

export function NumberInput({ value, onChange, box, inputRef }: InputProps) {
  // "2," and "2,50" must stay as typed, although their numbers are written otherwise.
  const [typed, setTyped] = useState('');
  return (
    <TextField
      {...box}
      ref={inputRef}
      value={valueOf(typed) === value ? typed : textOf(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      keyboardType={KEYPAD}
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
