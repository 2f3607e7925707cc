import type { ItemDetails } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/components/map/formatDistance';
import { metresBetween } from '@/components/map/mercator';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { getAdapters } from '@/device/adapters';
import type { OwnPosition } from '@/hooks/useOwnPosition';
import { spacing, useTheme } from '@/theme';

interface Props {
  details: Pick<ItemDetails, 'item' | 'borrowedLocation'>;
  own: OwnPosition;
}

export function MapFooter({ details: { item, borrowedLocation }, own }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const place = item.location ?? borrowedLocation;

  function aboutItem() {
    if (item.location) return item.id;
    const note = borrowedLocation
      ? t('place.map.borrowed', { title: borrowedLocation.from })
      : t('place.map.unplaced');
    return `${item.id} · ${note}`;
  }

  function aboutUser() {
    if (own.status !== 'found') return t(`place.map.${own.status}`);
    const { fix } = own;
    const where = place
      ? t('place.map.distance', { distance: formatDistance(metresBetween(fix, place)) })
      : t('place.map.ownPosition');
    if (!fix.accuracy) return where;
    return `${where} · ${t('place.map.accuracy', { distance: formatDistance(fix.accuracy) })}`;
  }

  return (
    <View style={[styles.footer, { borderTopColor: colors.border }]}>
      <View style={styles.line}>
        <Icon name="location" color={place ? 'accent' : 'muted'} />
        <View style={styles.words}>
          <Typography variant="strong" numberOfLines={1}>
            {item.title}
          </Typography>
          <Typography variant="small" color="muted" numberOfLines={1}>
            {aboutItem()}
          </Typography>
        </View>
      </View>
      <View style={styles.line}>
        <Icon name="radio-button-on" color={own.fix ? 'position' : 'muted'} />
        <Typography variant="small" style={styles.words}>
          {aboutUser()}
        </Typography>
      </View>
      {own.status === 'refused' && (
        <Button
          variant="outline"
          label={t('media.openSettings')}
          onPress={() => getAdapters().openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
