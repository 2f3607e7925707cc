import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useViewport } from '@/components/panZoom/viewport';
import { Typography } from '@/components/ui/Typography';
import { spacing, useTheme } from '@/theme';
import { formatDistance } from './formatDistance';
import { roundLength, worldMetresAt } from './mercator';

const LONGEST_POINTS = 100;

interface Props {
  latitude: number;
}

export function ScaleBar({ latitude }: Props) {
  const { colors } = useTheme();
  const { width } = useViewport();
  const [metres, setMetres] = useState(0);
  const worldMetres = worldMetresAt(latitude);

  useAnimatedReaction(
    () => roundLength((LONGEST_POINTS / width.get()) * worldMetres),
    (now, before) => {
      if (now !== before) scheduleOnRN(setMetres, now);
    },
  );
  const length = useAnimatedStyle(() => ({ width: (metres / worldMetres) * width.get() }));

  return (
    <View aria-hidden style={[styles.scale, { backgroundColor: colors.surface }]}>
      <Typography variant="caption">{formatDistance(metres)}</Typography>
      <Animated.View style={[styles.bar, { borderColor: colors.text }, length]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: spacing.sm,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
