import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useRuleContext } from '@/store/config.store';
import { Calendar } from './calendar/Calendar';

interface Props {
  title: string;
  day: string | undefined;
  canClear: boolean;
  onPick: (day: string | null) => void;
}

export function DaySheet({ title, day, canClear, onPick }: Props) {
  const { t } = useTranslation();
  const { today } = useRuleContext();
  const shortcuts = (
    <ButtonRow>
      {canClear && day && (
        <Button grow variant="outline" label={t('common.clear')} onPress={() => onPick(null)} />
      )}
      <Button
        grow
        variant="outline"
        label={t('details.field.today')}
        onPress={() => onPick(today)}
      />
    </ButtonRow>
  );

  return (
    <Sheet title={title} flush footer={shortcuts}>
      <Calendar day={day} today={today} onPick={onPick} />
    </Sheet>
  );
}
