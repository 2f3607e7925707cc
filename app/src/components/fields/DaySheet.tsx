import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useRuleContext } from '@/store/config.store';
import { typeScale } from '@/theme';
import { deviceLocale } from '@/utils/format';

// Months and weekdays follow the device. The picker's few words are English, like the app's.
registerTranslation(deviceLocale(), en);

const SIX_WEEKS_HEIGHT = 440;
const SUNDAY = 1;

interface Props {
  title: string;
  day: string | undefined;
  canClear: boolean;
  onPick: (day: string | null) => void;
}

/** The calendar counts in local dates, so a day goes in and comes out by its local parts alone. */
export function DaySheet({ title, day, canClear, onPick }: Props) {
  const { t } = useTranslation();
  const { today } = useRuleContext();
  const paper = usePaperTheme();
  // The calendar draws its days small and its month faded, and this is read in sunlight.
  const legible = {
    ...paper,
    colors: { ...paper.colors, onSurfaceVariant: paper.colors.onSurface },
    fonts: { ...paper.fonts, bodySmall: typeScale.body, titleSmall: typeScale.strong },
  };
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
      <View style={styles.calendar}>
        <ThemeProvider theme={legible}>
          <Calendar
            mode="single"
            locale={deviceLocale()}
            startWeekOnMonday={Number(getCalendars()[0].firstWeekday) !== SUNDAY}
            date={day ? parseISO(day) : undefined}
            onChange={({ date }) => date && onPick(lightFormat(date, 'yyyy-MM-dd'))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: SIX_WEEKS_HEIGHT },
});
