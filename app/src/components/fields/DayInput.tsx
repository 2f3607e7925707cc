import { isDay } from '@pindocket/contract';
import { SelectField } from '@/components/ui/SelectField';
import { useSheet } from '@/hooks/useSheet';
import { formatValue } from '@/utils/format';
import { DaySheet } from './DaySheet';
import type { InputProps } from './inputProps';

export function DayInput({ field, value, onChange, box }: InputProps) {
  const sheet = useSheet();

  async function choose() {
    const day = typeof value === 'string' && isDay(value) ? value : undefined;
    const chosen = await sheet.open<string | null>((close) => (
      <DaySheet title={box.label} day={day} canClear={!field.required} onPick={close} />
    ));
    if (chosen !== undefined) onChange(chosen);
  }

  return (
    <SelectField
      {...box}
      value={formatValue(field, value)}
      icon="calendar-outline"
      onPress={choose}
    />
  );
}
