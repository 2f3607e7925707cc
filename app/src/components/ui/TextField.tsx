import type { Ref } from 'react';
import {
  type TextInput as NativeInput,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { FIELD_HEIGHT, radius, typeScale } from '@/theme';
import { type FieldAction, FieldActions, FieldNote, roomFor } from './fieldParts';

interface Props extends Omit<TextInputProps, 'error' | 'label' | 'style' | 'ref'> {
  label: string;
  error?: string;
  hint?: string;
  actions?: readonly FieldAction[];
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeInput>;
}

export function TextField({ label, error, hint, actions = [], style, ref, ...input }: Props) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        {...input}
        ref={ref}
        style={[styles.input, !input.multiline && styles.line]}
        outlineStyle={styles.outline}
        contentStyle={[{ paddingRight: roomFor(actions) }, input.multiline && styles.lines]}
      />
      <FieldActions actions={actions} />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeScale.body.fontSize },
  // Paper's outline starts 2 points above its input.
  line: { height: FIELD_HEIGHT - 2 },
  lines: { minHeight: 96, maxHeight: 180 },
  outline: { borderRadius: radius.field },
});
