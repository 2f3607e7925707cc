import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Point } from '@/components/panZoom/geometry';
import { type ColorName, useTheme } from '@/theme';

const HEADS = { small: 18, large: 26 };
const RIM = 1.5;
const EYE_SHARE = 0.3;

/** From a pin's tip up to the middle of its head. */
const riseOf = (head: number) => head / Math.SQRT2;

export const SMALL_PIN_RISE = riseOf(HEADS.small);

interface Props extends Point, Omit<ViewProps, 'style'> {
  color: ColorName;
  size?: keyof typeof HEADS;
  faint?: boolean;
}

/**
 * Stands with its tip on a point of a `MarkerLayer`. A pinch lays out every pin on every frame, so
 * it is one view: a square turned onto one corner, whose thick border leaves the eye.
 */
export function Pin({ x, y, color, size = 'large', faint, ...view }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      {...view}
      style={[
        styles[size],
        faint && styles.faint,
        { left: `${x * 100}%`, top: `${y * 100}%` },
        {
          borderColor: colors[color],
          backgroundColor: colors.onStage,
          outlineColor: colors.onStage,
        },
      ]}
    />
  );
}

function shapeOf(head: number) {
  const side = head - 2 * RIM;
  return {
    position: 'absolute',
    width: side,
    height: side,
    marginLeft: -side / 2,
    marginTop: -side / 2 - riseOf(side),
    borderWidth: Math.round((side - head * EYE_SHARE) / 2),
    borderRadius: side / 2,
    borderBottomRightRadius: 0,
    outlineStyle: 'solid',
    outlineWidth: RIM,
    transform: [{ rotate: '45deg' }],
  } as const;
}

const styles = StyleSheet.create({
  small: shapeOf(HEADS.small),
  large: shapeOf(HEADS.large),
  faint: { opacity: 0.6 },
});
