import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TOUCH_TARGET, radius, useTheme } from '@/theme';

interface Props {
  text: string;
  /** What a screen reader says. */
  label: string;
  /** How many cells share a row. */
  columns: number;
  isChosen: boolean;
  /** Today, or this year. */
  isPresent: boolean;
  onPress: () => void;
}

/** A day or a year. The whole cell takes the tap, so there is no dead ground between two. */
export function Cell({ text, label, columns, isChosen, isPresent, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.cell, shareOfRow(columns)]}
    >
      <View
        style={[
          styles.mark,
          isPresent && { borderColor: colors.tint },
          isChosen && { backgroundColor: colors.tint },
        ]}
      >
        <Typography
          variant={isChosen || isPresent ? 'strong' : 'body'}
          color={isChosen ? 'surface' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Rounded down, since a row that sums to a hair over the whole would wrap its last cell. */
export const shareOfRow = (columns: number) =>
  ({ width: `${Math.floor(10_000 / columns) / 100}%` }) as const;

const MARK = TOUCH_TARGET - 4;

const styles = StyleSheet.create({
  cell: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  mark: {
    minWidth: MARK,
    height: MARK,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
});
