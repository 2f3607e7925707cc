import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarkerLayer } from '@/components/panZoom/layers';
import type { Fix } from '@/device/place.adapters';
import { useTheme } from '@/theme';
import { squareAround } from './mercator';

const DOT = 20;

interface Props {
  fix: Fix;
}

/** The user's dot, in a circle as wide on the ground as the fix is uncertain. */
export function OwnMarker({ fix }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MarkerLayer region={squareAround(fix, fix.accuracy ?? 0)}>
      <View style={[styles.halo, { backgroundColor: colors.positionHalo }]} />
      <View
        accessible
        role="img"
        aria-label={t('place.map.ownPosition')}
        style={[styles.dot, { backgroundColor: colors.position, borderColor: colors.onStage }]}
      />
    </MarkerLayer>
  );
}

const styles = StyleSheet.create({
  halo: { flex: 1, borderRadius: '50%' },
  dot: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    marginTop: -DOT / 2,
    borderWidth: 3,
    borderRadius: DOT / 2,
  },
});
