import type { GeoPoint } from '@pindocket/contract';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarkerLayer } from '@/components/panZoom/layers';
import { PanZoom, type PanZoomHandle } from '@/components/panZoom/PanZoom';
import { Pin } from '@/components/place/Pin';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { getAdapters } from '@/device/adapters';
import type { Fix } from '@/device/place.adapters';
import { useConfig } from '@/store/config.store';
import { spacing, useTheme } from '@/theme';
import { regionAround, squareAround } from './mercator';
import { OwnMarker } from './OwnMarker';
import { ScaleBar } from './ScaleBar';
import { TileLayer } from './TileLayer';
import { MAX_TILE_LEVEL, TILE_POINTS } from './tiles';

const WORLD_PX = TILE_POINTS * 2 ** MAX_TILE_LEVEL;
/** Any radius will do for the layer that the pin stands in the middle of. */
const PIN_GROUND_M = 50;

/** At least one of the two is given. */
interface Props {
  item?: GeoPoint;
  user?: Fix;
}

export function MapView({ item, user }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { basemap } = useConfig();
  const tiles = useMemo(() => getAdapters().tilesFor(basemap), [basemap]);
  const surface = useRef<PanZoomHandle>(null);

  // The view moves when a place first appears or on request, but not with each step of the user's.
  const places = [item, user].flatMap((place) => place ?? []);
  const [framed, setFramed] = useState(places);
  if (framed.length !== places.length) setFramed(places);
  const home = useMemo(() => regionAround(framed), [framed]);

  return (
    <View style={[styles.map, { backgroundColor: colors.well }]}>
      <PanZoom
        ref={surface}
        testID="map"
        contentSize={{ width: WORLD_PX, height: WORLD_PX }}
        home={home}
        overlay={
          <>
            <TileLayer tiles={tiles} />
            {user && <OwnMarker fix={user} />}
            {item && (
              <MarkerLayer region={squareAround(item, PIN_GROUND_M)}>
                <Pin
                  x={0.5}
                  y={0.5}
                  color="accent"
                  role="img"
                  aria-label={t('place.map.itemPosition')}
                />
              </MarkerLayer>
            )}
            <ScaleBar latitude={framed[0]?.lat ?? 0} />
          </>
        }
      />
      <Card flush style={styles.controls}>
        <IconButton
          icon="add"
          label={t('place.map.zoomIn')}
          onPress={() => surface.current?.zoomBy(2)}
        />
        <IconButton
          icon="remove"
          label={t('place.map.zoomOut')}
          onPress={() => surface.current?.zoomBy(0.5)}
        />
        <IconButton
          icon="locate-outline"
          label={t('place.map.centre')}
          onPress={() => setFramed(places)}
        />
      </Card>
      {tiles?.attribution ? (
        <Typography variant="caption" style={[styles.credit, { backgroundColor: colors.surface }]}>
          {tiles.attribution}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: 'absolute', top: spacing.md, right: spacing.md },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingTop: 2,
    borderTopLeftRadius: spacing.sm,
  },
});
