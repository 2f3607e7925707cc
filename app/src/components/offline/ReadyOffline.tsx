import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useHeldStatus } from '@/hooks/useHeldStatus';
import { useSheet } from '@/hooks/useSheet';
import { TOUCH_TARGET, useTheme } from '@/theme';
import { formatWhen } from '@/utils/format';
import { HeldSheet } from './HeldSheet';

/** Home's line on when the phone was last brought up to date, and what did not fit. */
export function ReadyOffline() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useSheet();
  const { refreshedAt, services, files, isRefreshing, isPreparing } = useHeldStatus();
  if (refreshedAt && services.length === 0) return null;

  const cut = services.filter(({ isCut }) => isCut).map(({ service }) => service.name);
  const lack = cut.length > 0 ? 'partly' : files && (`files.${files}` as const);
  const color = lack && lack !== 'files.fetching' ? 'accentText' : 'muted';
  const wording = refreshedAt
    ? t(`offline.held.${lack ?? 'ready'}`, { when: formatWhen(refreshedAt), names: cut.join(', ') })
    : t(isPreparing ? 'offline.held.preparing' : 'offline.held.notReady');

  return (
    <Touchable onPress={() => sheet.open(() => <HeldSheet />)} style={styles.line}>
      {isRefreshing || files === 'fetching' ? (
        <ActivityIndicator aria-hidden color={colors.muted} style={styles.spinner} />
      ) : (
        <Icon
          name={refreshedAt && !lack ? 'cloud-done-outline' : 'cloud-outline'}
          size={17}
          color={color}
        />
      )}
      <Typography variant="small" color={color} style={styles.wording}>
        {wording}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  spinner: { width: 17, transform: [{ scale: 0.7 }] },
  wording: { flexShrink: 1 },
});
