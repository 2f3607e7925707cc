import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ScaledLayer } from '@/components/panZoom/layers';
import { frameOf, useViewport } from '@/components/panZoom/viewport';
import type { TileSet } from '@/device/place.adapters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme';
import { TILE_POINTS, type Tile, type TileBlock, regionOf, tilesIn, visibleTiles } from './tiles';

interface Props {
  tiles: TileSet | null;
}

/** A picture, or a square of plain ground. One that failed is tried again when the signal changes. */
const MapTile = memo(function MapTile({ tiles, ...tile }: Props & Tile) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [failedWhile, setFailedWhile] = useState<{ isOnline: boolean }>();
  return (
    <ScaledLayer region={regionOf(tile)} layoutWidth={TILE_POINTS}>
      {tiles && failedWhile?.isOnline !== isOnline ? (
        <Image
          aria-hidden
          alt=""
          source={tiles.sourceOf(tile)}
          style={styles.picture}
          onError={() => setFailedWhile({ isOnline })}
        />
      ) : (
        <View style={[styles.ground, { borderColor: colors.chipBorder }]} />
      )}
    </ScaledLayer>
  );
});

export function TileLayer({ tiles }: Props) {
  const viewport = useViewport();
  const [block, setBlock] = useState<TileBlock>();

  useAnimatedReaction(
    () => visibleTiles(viewport.stage, frameOf(viewport)),
    (now, before) => {
      if (JSON.stringify(now) !== JSON.stringify(before)) scheduleOnRN(setBlock, now);
    },
  );

  return (block ? tilesIn(block) : []).map((tile) => (
    <MapTile key={`${tile.z}/${tile.x}/${tile.y}`} tiles={tiles} {...tile} />
  ));
}

const styles = StyleSheet.create({
  ground: { flex: 1, borderTopWidth: 1, borderLeftWidth: 1 },
  // Reaches over the seam with its neighbours.
  picture: { position: 'absolute', top: 0, left: 0, right: -1, bottom: -1 },
});
