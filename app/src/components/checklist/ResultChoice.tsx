import { CHECK_RESULTS, type CheckResult, type ChecklistEntry } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

const LOOKS = {
  pass: { icon: 'checkmark', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  na: { icon: 'remove', tone: 'neutral' },
} as const;

interface Props {
  entry: ChecklistEntry;
  disabled?: boolean;
  onChoose: (result: CheckResult) => Promise<unknown>;
}

export function ResultChoice({ entry, disabled, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <View role="radiogroup" aria-label={entry.text} style={styles.row}>
      {CHECK_RESULTS.map((result) => {
        const { fill, text } = tones[LOOKS[result].tone];
        const isChosen = entry.result === result;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isChosen}
            aria-label={t(`talk.checklist.${result}`)}
            disabled={disabled}
            onPress={() => onChoose(result)}
            style={[
              styles.option,
              isChosen
                ? { backgroundColor: fill, borderColor: text }
                : { borderColor: colors.chipBorder },
            ]}
          >
            <Icon name={LOOKS[result].icon} size={18} tint={text} />
            <Typography
              variant="label"
              maxFontSizeMultiplier={1.5}
              style={isChosen && { color: text }}
            >
              {t(`talk.checklist.${result}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
