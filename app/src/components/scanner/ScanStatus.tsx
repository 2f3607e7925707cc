import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { radius, spacing, useTheme } from '@/theme';
import type { Refusal } from './useCodeGate';

interface Props {
  hint?: string;
  isBusy?: boolean;
  refusal?: Refusal;
}

export function ScanStatus({ hint, isBusy, refusal }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  if (refusal) {
    const { fill, text: color } = tones.danger;
    return (
      <View role="alert" aria-live="assertive" style={[styles.status, { backgroundColor: fill }]}>
        <Icon name="alert-circle-outline" tint={color} />
        <View style={styles.words}>
          <Typography variant="strong" style={{ color }}>
            {refusal.message}
          </Typography>
          {refusal.detail ? (
            <Typography variant="small" numberOfLines={3} style={{ color }}>
              {refusal.detail}
            </Typography>
          ) : null}
        </View>
      </View>
    );
  }
  return (
    <View
      aria-live="polite"
      style={[styles.status, styles.hint, { backgroundColor: colors.brand }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.onBrand} />}
      <Typography variant="small" color="onBrand" centered style={styles.words}>
        {isBusy ? t('place.scanner.looking') : (hint ?? t('place.scanner.hint'))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  hint: { alignSelf: 'center', maxWidth: '100%' },
  words: { flexShrink: 1 },
});
