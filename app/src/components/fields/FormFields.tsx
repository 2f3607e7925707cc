import type { FieldDef } from '@pindocket/contract';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { FormControl } from '@/hooks/details/useDraftForm';
import { spacing } from '@/theme';
import { FieldInput } from './FieldInput';

const SHORT_LABEL = 12;

/** Numbers and days share a row where their labels fit. */
function widthOf({ type, label }: FieldDef) {
  if (label.length > SHORT_LABEL) return styles.wide;
  if (type === 'number') return styles.number;
  return type === 'date' ? styles.day : styles.wide;
}

interface FieldProps {
  control: FormControl;
  field: FieldDef;
  readOnly: boolean;
}

/** Hears only of its own entry, so a keystroke repaints one field however long the form is. */
const FormField = memo(function FormField({ control, field, readOnly }: FieldProps) {
  const { t } = useTranslation();
  const {
    field: { value: entry, onChange, ref: inputRef },
    fieldState: { error },
  } = useController({ control, name: `entries.${field.key}` });
  const value = entry?.value ?? null;
  return (
    <FieldInput
      field={field}
      value={value}
      title={entry?.title ?? undefined}
      onChange={(changed, title) => onChange({ value: changed, title: title ?? null })}
      readOnly={readOnly}
      error={error?.message}
      hint={field.required && value === null ? t('details.faults.required') : undefined}
      inputRef={inputRef}
      style={widthOf(field)}
    />
  );
});

interface Props {
  control: FormControl;
  fields: readonly FieldDef[];
  isEditable: (field: FieldDef) => boolean;
}

export function FormFields({ control, fields, isEditable }: Props) {
  return (
    <View style={styles.fields}>
      {fields.map((field) => (
        <FormField key={field.key} control={control} field={field} readOnly={!isEditable(field)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  wide: { width: '100%' },
  number: { flexGrow: 1, width: 125 * PixelRatio.getFontScale() },
  day: { flexGrow: 2, width: 158 * PixelRatio.getFontScale() },
});
