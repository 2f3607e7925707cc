import type { Tone } from '@pindocket/contract';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line within a screen, for an error or a fact that belongs to no one field. */
export function Notice({ message, tone = 'neutral', icon, style }: Props) {
  const { fill, text } = useTheme().tones[tone];
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={19}
        tint={text}
      />
      <Typography variant="small" style={[styles.message, { color: text }]}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
