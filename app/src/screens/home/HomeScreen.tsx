import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ReadyOffline } from '@/components/offline/ReadyOffline';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHomeCounts } from '@/hooks/useHomeCounts';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useRefreshHeld } from '@/hooks/useRefreshHeld';
import { refreshConfig, useConfig } from '@/store/config.store';
import { spacing } from '@/theme';
import { showError } from '@/utils/toast';
import { GreetingCard } from './GreetingCard';
import { homeCountsOf } from './homeCounts';
import { ServiceTile } from './ServiceTile';

/** With large type on a narrow phone, a name needs the whole row. */
const TWO_COLUMN_WIDTH = 270;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const services = [...useConfig().services].sort((a, b) => a.order - b.order);
  const fetched = useHomeCounts();
  const refreshHeld = useRefreshHeld();
  const { isRefreshing, refresh } = useManualRefresh(() => {
    // Fetching what is held can take long, and shows its own progress.
    const configured = refreshConfig().then(() => void refreshHeld());
    return Promise.all([configured, fetched.refresh()]).catch(showError);
  });
  const counts = homeCountsOf(services, fetched.counts);
  const tileWidth = width / fontScale < TWO_COLUMN_WIDTH ? '100%' : '50%';

  return (
    <Screen scroll refresh={{ isRefreshing, onRefresh: refresh }}>
      <GreetingCard
        counts={counts.filter(({ preset }) => preset.home !== 'tile')}
        onOpen={({ service, preset }) =>
          navigation.navigate('ServiceList', { serviceId: service.id, presetId: preset.id })
        }
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
      {services.length === 0 ? (
        <EmptyState
          icon="apps-outline"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      ) : (
        <>
          <View style={styles.section}>
            <Typography role="heading" variant="heading">
              {t('home.services')}
            </Typography>
            <ReadyOffline />
          </View>
          <View style={styles.grid}>
            {services.map((service) => (
              <View key={service.id} style={[styles.cell, { width: tileWidth }]}>
                <ServiceTile
                  service={service}
                  count={counts.find(
                    (entry) => entry.service === service && entry.preset.home === 'tile',
                  )}
                  onPress={() => navigation.navigate('ServiceList', { serviceId: service.id })}
                />
              </View>
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
