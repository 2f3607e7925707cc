import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { TOUCH_TARGET, spacing } from '@/theme';
import { formatFullDay, formatMonth, formatWeekday } from '@/utils/format';
import { Cell, shareOfRow } from './Cell';
import { monthOf, openingMonth, shiftMonth, weeksAround, yearOf } from './months';

const WEEK = 7;
const YEAR_COLUMNS = 4;
const YEARS_A_PAGE = 7 * YEAR_COLUMNS;

interface Props {
  day: string | undefined;
  today: string;
  onPick: (day: string) => void;
}

type PageProps = Props & { month: string };

function Days({ month, day: chosen, today, onPick }: PageProps) {
  // The device counts its weekdays from 1, for Sunday.
  const days = weeksAround(month, (getCalendars()[0].firstWeekday ?? 2) - 1);
  return (
    <>
      {days.slice(0, WEEK).map((day) => (
        <View key={`weekday ${day}`} aria-hidden style={[styles.blank, shareOfRow(WEEK)]}>
          <Typography
            variant="small"
            color="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {formatWeekday(day)}
          </Typography>
        </View>
      ))}
      {days.map((day) =>
        monthOf(day) === month ? (
          <Cell
            key={day}
            text={String(new Date(day).getUTCDate())}
            label={formatFullDay(day)}
            columns={WEEK}
            isChosen={day === chosen}
            isPresent={day === today}
            onPress={() => onPick(day)}
          />
        ) : (
          <View key={day} style={[styles.blank, shareOfRow(WEEK)]} />
        ),
      )}
    </>
  );
}

/** The same month in the years around it. Most dates that are far off, such as an installation's, are past. */
function Years({ month, day, today, onPick }: PageProps) {
  const yearsBefore = YEARS_A_PAGE - 2 * YEAR_COLUMNS;
  return Array.from({ length: YEARS_A_PAGE }, (_, index) => {
    const year = yearOf(month) + index - yearsBefore;
    return (
      <Cell
        key={year}
        text={String(year)}
        label={String(year)}
        columns={YEAR_COLUMNS}
        isChosen={day !== undefined && year === yearOf(day)}
        isPresent={year === yearOf(today)}
        onPress={() => onPick(shiftMonth(month, 12 * (index - yearsBefore)))}
      />
    );
  });
}

/** Picks a day, with targets for a gloved hand. Its title turns the page of days into one of years. */
export function Calendar(props: Props) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(openingMonth(props.day, props.today));
  const [page, setPage] = useState<'days' | 'years'>('days');
  const turn = (pages: number) =>
    setMonth(shiftMonth(month, pages * (page === 'days' ? 1 : 12 * YEARS_A_PAGE)));

  function showMonth(picked: string) {
    setMonth(picked);
    setPage('days');
  }

  return (
    <View>
      <View style={styles.head}>
        <Button
          variant="text"
          icon={page === 'days' ? 'chevron-down' : 'chevron-up'}
          label={formatMonth(month)}
          aria-expanded={page === 'years'}
          onPress={() => setPage(page === 'days' ? 'years' : 'days')}
          style={styles.title}
        />
        <IconButton
          icon="chevron-back"
          label={t(`details.calendar.${page}.earlier`)}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`details.calendar.${page}.later`)}
          onPress={() => turn(1)}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
        {page === 'days' ? (
          <Days {...props} month={month} />
        ) : (
          <Years {...props} month={month} onPick={showMonth} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flexShrink: 1, marginEnd: 'auto' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  blank: { height: TOUCH_TARGET, justifyContent: 'center' },
});
