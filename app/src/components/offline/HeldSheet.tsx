import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { serviceIcon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useHeldStatus } from '@/hooks/useHeldStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshHeld } from '@/hooks/useRefreshHeld';
import { spacing } from '@/theme';
import { describeError } from '@/utils/describeError';
import { formatDateTime, formatNumber } from '@/utils/format';

export function HeldSheet() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshHeld = useRefreshHeld();
  const { refreshedAt, services, isRefreshing, error } = useHeldStatus();

  return (
    <Sheet
      title={t('offline.held.title')}
      subtitle={
        refreshedAt
          ? t('offline.held.updated', { when: formatDateTime(refreshedAt) })
          : t('offline.held.nothingYet')
      }
      footer={
        <Button
          label={t('offline.held.update')}
          icon="refresh-outline"
          loading={isRefreshing}
          disabled={!isOnline}
          onPress={refreshHeld}
        />
      }
    >
      {services.map(({ service, count, ownCount, isCut }) => (
        <View key={service.id} role="group" aria-label={service.name} style={styles.row}>
          <Avatar square size={42} icon={serviceIcon(service.icon)} />
          <View style={styles.words}>
            <Typography variant="strong">{service.name}</Typography>
            <Typography variant="small" color="muted">
              {t(ownCount > 0 ? 'offline.held.itemsWithOwn' : 'offline.held.items', {
                count,
                amount: formatNumber(count),
                own: formatNumber(ownCount),
              })}
            </Typography>
            {isCut && (
              <Typography variant="small" color="accentText">
                {t('offline.held.cut')}
              </Typography>
            )}
          </View>
        </View>
      ))}
      {error !== undefined && <Notice tone="danger" message={describeError(error)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
