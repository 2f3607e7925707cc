import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Point } from '@/components/panZoom/geometry';
import { type ColorName, TOUCH_TARGET, radius, useTheme } from '@/theme';

const HEAD = 26;

/** From a pin's tip up to the middle of its head. */
export const PIN_RISE = HEAD / Math.SQRT2;

interface Props extends Point, Omit<ViewProps, 'style'> {
  color: ColorName;
  faint?: boolean;
}

/** Stands with its tip on a point of a `MarkerLayer`. Its head is a square, turned onto one corner. */
export function Pin({ x, y, color, faint, ...view }: Props) {
  const { colors } = useTheme();
  return (
    <View accessible {...view} style={[styles.pin, { left: `${x * 100}%`, top: `${y * 100}%` }]}>
      <View
        style={[
          styles.head,
          faint && styles.faint,
          { backgroundColor: colors[color], borderColor: colors.onStage },
        ]}
      >
        <View style={[styles.eye, { backgroundColor: colors.onStage }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  head: {
    width: HEAD,
    height: HEAD,
    marginBottom: PIN_RISE - HEAD / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: HEAD / 2,
    borderBottomRightRadius: 0,
    transform: [{ rotate: '45deg' }],
  },
  faint: { opacity: 0.6 },
  eye: { width: 8, height: 8, borderRadius: radius.round },
});
