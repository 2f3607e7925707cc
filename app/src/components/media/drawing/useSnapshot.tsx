import { LIMITS } from '@pindocket/contract';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Image, Rect } from 'react-native-svg';
import type { Region, Size } from '@/components/panZoom/geometry';
import { mediaColors } from '@/theme/media';
import { MarkPath } from './MarkPath';
import type { Mark } from './marks';

interface Drawing {
  size: Size;
  marks: readonly Mark[];
  /** The parts of the photo beneath the marks. Without them, the marks are on white. */
  tiles?: readonly (Region & { href: string })[];
}

interface Props extends Drawing {
  onSnapshot: (base64?: string) => void;
}

function FullSizeCopy({ size: { width, height }, marks, tiles = [], onSnapshot }: Props) {
  const svg = useRef<Svg>(null);
  const [loaded, setLoaded] = useState<ReadonlySet<number>>(new Set());
  // A picture that has not loaded is left out of a snapshot without a word.
  const isDrawn = loaded.size === tiles.length;

  useEffect(() => {
    if (!isDrawn) return;
    // iOS draws at the view's bounds times the screen's scale. Android takes a size in pixels.
    const pixels = Platform.OS === 'ios' ? undefined : { width, height };
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => svg.current?.toDataURL(onSnapshot, pixels));
    });
    return () => cancelAnimationFrame(frame);
  }, [isDrawn, width, height, onSnapshot]);

  const inPoints = (pixels: number) => Math.ceil(pixels / PixelRatio.get());
  const points = { width: inPoints(width), height: inPoints(height) };
  return (
    <View aria-hidden style={styles.behind}>
      <Svg ref={svg} {...points} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Rect width={width} height={height} fill={mediaColors.paper} />
        {tiles.map((tile, index) => (
          <Image
            key={index}
            {...tile}
            preserveAspectRatio="none"
            onLoad={() => setLoaded((before) => new Set(before).add(index))}
          />
        ))}
        {marks.map((mark, index) => (
          <MarkPath key={index} mark={mark} />
        ))}
      </Svg>
    </View>
  );
}

/**
 * Turns a drawing into a PNG at the picture's own size, whatever the screen's. Only a mounted SVG can
 * be drawn, so the screen places `hiddenCopy` beneath something opaque.
 */
export function useSnapshot() {
  const [pending, setPending] = useState<Props>();

  async function snapshot(drawing: Drawing): Promise<string> {
    let timer;
    const base64 = await new Promise<string | undefined>((onSnapshot) => {
      timer = setTimeout(() => onSnapshot(undefined), LIMITS.requestTimeoutMs);
      setPending({ ...drawing, onSnapshot });
    });
    clearTimeout(timer);
    setPending(undefined);
    if (!base64) throw new Error('The drawing gave no picture');
    return base64;
  }

  return { snapshot, hiddenCopy: pending && <FullSizeCopy {...pending} /> };
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
