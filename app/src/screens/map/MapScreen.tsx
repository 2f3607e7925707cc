import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { MapView } from '@/components/map/MapView';
import { TrackingSwitch } from '@/components/place/TrackingSwitch';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useItemDetails } from '@/hooks/useItemDetails';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { MapFooter } from './MapFooter';

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const { t } = useTranslation();
  const { details, ...state } = useItemDetails(route.params.itemId);
  const own = useOwnPosition();
  const title = t('place.map.title');
  if (!details) return <ItemPartFallback title={title} state={state} />;

  const place = details.item.location ?? details.borrowedLocation;
  return (
    <Screen title={title} contentStyle={styles.content}>
      <Card flush style={styles.map}>
        {place || own.fix ? (
          <MapView item={place} user={own.fix} />
        ) : (
          <EmptyState
            icon="map-outline"
            title={t('place.map.nothing')}
            message={t('place.map.nothingHint')}
          />
        )}
        <MapFooter details={details} own={own} />
      </Card>
      <Card flush style={styles.tracking}>
        <TrackingSwitch />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  map: { flex: 1, overflow: 'hidden' },
  tracking: { marginBottom: spacing.gutter },
});
