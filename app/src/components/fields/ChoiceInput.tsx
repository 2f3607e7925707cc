import type { FieldValue } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useSheet } from '@/hooks/useSheet';
import { formatValue } from '@/utils/format';
import type { InputProps } from './inputProps';

/** Serves yes-or-no fields too: a switch could not tell No from unanswered. */
export function ChoiceInput({ field, value, onChange, box }: InputProps) {
  const { t } = useTranslation();
  const sheet = useSheet();

  async function choose() {
    const choices: FieldValue[] = field.type === 'bool' ? [true, false] : (field.options ?? []);
    const options = [
      ...choices.map((choice) => ({ value: choice, label: formatValue(field, choice) })),
      ...(field.required || value === null ? [] : [{ value: null, label: t('common.clear') }]),
    ];
    const chosen = await sheet.open<FieldValue | null>((close) => (
      <OptionSheet title={box.label} options={options} selected={value} onPick={close} />
    ));
    if (chosen !== undefined) onChange(chosen);
  }

  return (
    <SelectField {...box} value={formatValue(field, value)} icon="chevron-down" onPress={choose} />
  );
}
