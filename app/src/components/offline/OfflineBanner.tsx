import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSendingSlowly } from '@/hooks/useIsSendingSlowly';
import { useUnsentCounts } from '@/hooks/useUnsentCount';
import { type ColorName, TOUCH_TARGET, spacing, useTheme } from '@/theme';

const LOOKS = {
  failed: { icon: 'alert-circle-outline', fill: 'dangerStrong', ink: 'onPrimary' },
  offline: { icon: 'cloud-offline-outline', fill: 'accent', ink: 'onAccent' },
  unsent: { icon: 'cloud-upload-outline', fill: 'well', ink: 'text' },
} satisfies Record<string, { icon: IconName; fill: ColorName; ink: ColorName }>;

/** Says on every screen that there is no signal, or that work has not arrived. It opens Unsent work. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isSlow = useIsSendingSlowly();
  const { waiting, failed, drafts } = useUnsentCounts({ withWaiting: !isOnline || isSlow });

  const facts = [
    failed > 0 && t('offline.banner.failed', { count: failed }),
    waiting > 0 && t('offline.banner.waiting', { count: waiting }),
    drafts > 0 && t('offline.banner.drafts', { count: drafts }),
  ].filter(Boolean);
  if (isOnline && facts.length === 0) return null;

  const { icon, fill, ink } = failed > 0 ? LOOKS.failed : LOOKS[isOnline ? 'unsent' : 'offline'];
  return (
    <View aria-live="polite">
      <Touchable
        testID="offline-banner"
        accessibilityHint={t('offline.banner.hint')}
        onPress={() => navigation.navigate('UnsentWork')}
        style={[styles.banner, { backgroundColor: colors[fill] }]}
      >
        <Icon name={icon} size={19} color={ink} />
        {!isOnline && (
          <Typography variant="label" color={ink}>
            {t('offline.banner.offline')}
          </Typography>
        )}
        <Typography variant="small" color={ink} style={styles.facts}>
          {facts.join(' · ')}
        </Typography>
        <Icon name="chevron-forward" size={17} color={ink} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  facts: { flex: 1 },
});
