import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type Variant = 'primary' | 'outline' | 'text' | 'accent' | 'danger' | 'dangerOutline';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  outline: { ink: 'tint', border: 'tint' },
  text: { ink: 'tint' },
  accent: { ink: 'onAccent', fill: 'accent' },
  danger: { ink: 'onPrimary', fill: 'dangerStrong' },
  dangerOutline: { ink: 'dangerText', border: 'dangerText' },
};

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  loading?: boolean;
  /** Takes an equal share of a `ButtonRow`. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  grow,
  style,
  ...touchable
}: Props) {
  const { colors } = useTheme();
  const { ink, fill, border } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchable}
      style={[
        styles.button,
        variant === 'text' && styles.plain,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Typography variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  grow: { flex: 1, alignSelf: 'stretch' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
