import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, fonts, radius, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes it a checkbox. Without this it is a plain button. */
  selected?: boolean;
  /** Looks selected, on a plain button. */
  highlighted?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  highlighted = selected,
  style,
  ...touchable
}: Props) {
  const { colors } = useTheme();
  const ink = highlighted ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      {...touchable}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          highlighted
            ? { backgroundColor: colors.primary, borderColor: colors.tint }
            : { backgroundColor: colors.surface, borderColor: colors.chipBorder },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Typography variant="small" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
