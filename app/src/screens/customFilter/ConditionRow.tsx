import type { FieldDef } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldInput } from '@/components/fields/FieldInput';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { useSheet } from '@/hooks/useSheet';
import { spacing } from '@/theme';
import {
  type Comparison,
  type FilterRow,
  blankRow,
  comparisonsFor,
  describeComparison,
  inputFieldOf,
  operandFault,
  operandsOf,
} from '@/utils/filterRows';

interface Props {
  row: FilterRow;
  position: number;
  fields: readonly FieldDef[];
  showsFaults: boolean;
  onChange: (row: FilterRow) => void;
  onRemove: () => void;
}

export function ConditionRow({ row, position, fields, showsFaults, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field, comparison } = row;
  const labels = {
    value: t(comparison === 'between' ? 'filter.from' : 'filter.value'),
    upTo: t('filter.to'),
  };

  async function pickField() {
    const options = fields.map(({ key, label }) => ({ value: key, label }));
    const key = await sheet.open<string>((close) => (
      <OptionSheet
        title={t('filter.field')}
        options={options}
        selected={field.key}
        onPick={close}
      />
    ));
    const picked = fields.find((candidate) => candidate.key === key);
    if (picked && key !== field.key) onChange(blankRow(picked));
  }

  async function pickComparison() {
    const options = comparisonsFor(field).map((value) => ({
      value,
      label: describeComparison(field, value),
    }));
    const picked = await sheet.open<Comparison>((close) => (
      <OptionSheet
        title={t('filter.operator')}
        options={options}
        selected={comparison}
        onPick={close}
      />
    ));
    if (picked) onChange({ ...row, comparison: picked });
  }

  return (
    <View role="group" aria-label={t('filter.condition', { position })} style={styles.row}>
      <View style={styles.inputs}>
        <SelectField
          label={t('filter.field')}
          value={field.label}
          icon="chevron-down"
          onPress={pickField}
          style={styles.select}
        />
        <SelectField
          label={t('filter.operator')}
          value={describeComparison(field, comparison)}
          icon="chevron-down"
          onPress={pickComparison}
          style={styles.select}
        />
        {operandsOf(row).map((operand) => (
          <View key={`${field.key}/${operand}`} style={styles.operand}>
            <FieldInput
              field={inputFieldOf(row)}
              label={labels[operand]}
              value={row[operand]}
              title={row.title}
              error={showsFaults ? operandFault(row, operand) : undefined}
              onChange={(value, title) => onChange({ ...row, [operand]: value, title })}
            />
          </View>
        ))}
      </View>
      <IconButton
        icon="close"
        size={22}
        label={t('filter.remove', { position })}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  inputs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  select: { flexGrow: 1, flexBasis: 135 },
  operand: { width: '100%' },
  remove: { marginTop: spacing.sm, marginEnd: -spacing.md },
});
