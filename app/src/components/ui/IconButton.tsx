import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, TOUCH_TARGET, radius, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  size = 24,
  loading,
  disabled,
  style,
  ...touchable
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchable}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
