import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '@/theme';

interface Props {
  /** Small, for the foot of a list. Otherwise it fills the room it is given. */
  inline?: boolean;
}

export function Loading({ inline }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={inline ? 'small' : 'large'}
      color={colors.tint}
      style={[styles.spinner, !inline && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
  fill: { flexGrow: 1 },
});
