import type { FieldDef, FieldValue } from '@pindocket/contract';
import type { Ref } from 'react';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';

export interface InputProps {
  field: FieldDef;
  value: FieldValue | null;
  /** Of a lookup's target. */
  title?: string;
  /** A number that cannot be read is handed over as the text that was typed. */
  onChange: (value: FieldValue | null, title?: string) => void;
  /** What every kind of input passes on to the box that draws it. */
  box: { label: string; error?: string; hint?: string; style?: StyleProp<ViewStyle> };
  inputRef?: Ref<TextInput>;
}
