import { StyleSheet, View, type ViewProps } from 'react-native';
import type { PressHandler } from '@/hooks/useSinglePress';
import { radius, spacing, useTheme } from '@/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?: PressHandler;
  /** Without padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...view }: Props) {
  const { colors, shadows } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card },
    !flush && styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable {...view} onPress={onPress} style={look} />
  ) : (
    <View {...view} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  padded: { padding: spacing.gutter },
});
