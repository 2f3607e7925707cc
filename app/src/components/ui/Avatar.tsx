import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  /** A person, shown by their initials. */
  name?: string;
  icon?: IconName;
  size?: number;
  square?: boolean;
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export function Avatar({ name = '', icon, size = 46, square }: Props) {
  const { colors } = useTheme();
  const borderRadius = square ? radius.button : radius.round;
  return (
    <View
      aria-hidden
      style={[
        styles.well,
        { width: size, height: size, borderRadius, backgroundColor: colors.well },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} />
      ) : (
        <Typography
          variant={size < 40 ? 'label' : size < 56 ? 'strong' : 'heading'}
          color="tint"
          allowFontScaling={false}
        >
          {initialsOf(name)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
