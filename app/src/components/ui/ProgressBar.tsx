import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round },
});
