import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { type Region, WHOLE } from './geometry';
import { useViewport } from './viewport';

interface Props {
  region?: Region;
  children: ReactNode;
}

/** Covers a region, and magnifies its children with it. They are laid out once, `layoutWidth` wide. */
export function ScaledLayer({
  region = WHOLE,
  layoutWidth,
  children,
}: Props & { layoutWidth: number }) {
  const { x, y, width, stage } = useViewport();
  const layoutHeight = (layoutWidth * region.height) / region.width / stage.aspect;
  const placed = useAnimatedStyle(() => {
    const height = width.get() / stage.aspect;
    return {
      transform: [
        { translateX: x.get() + (region.x + region.width / 2) * width.get() - layoutWidth / 2 },
        { translateY: y.get() + (region.y + region.height / 2) * height - layoutHeight / 2 },
        { scale: (region.width * width.get()) / layoutWidth },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, { width: layoutWidth, height: layoutHeight }, placed]}>
      {children}
    </Animated.View>
  );
}

/**
 * Covers a region, and stretches with it. Children placed by percentages stay on their spots at
 * their own size, so a frame takes one animated update however many markers there are.
 */
export function MarkerLayer({ region = WHOLE, children }: Props) {
  const { x, y, width, stage } = useViewport();
  const placed = useAnimatedStyle(() => {
    const height = width.get() / stage.aspect;
    return {
      width: region.width * width.get(),
      height: region.height * height,
      transform: [
        { translateX: x.get() + region.x * width.get() },
        { translateY: y.get() + region.y * height },
      ],
    };
  });
  return <Animated.View style={[styles.layer, placed]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
