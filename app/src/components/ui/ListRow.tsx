import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`, such as an `Avatar`. */
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. `null` leaves it bare. */
  trailing?: ReactNode;
  destructive?: boolean;
  /** Draws a line above the row. */
  divided?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive,
  divided,
  style,
  ...touchable
}: Props) {
  const { colors } = useTheme();
  const look = [styles.row, divided && { borderTopWidth: 1, borderTopColor: colors.border }, style];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={destructive ? 'dangerText' : 'tint'} />)}
      <View style={styles.words}>
        <Typography
          color={destructive ? 'dangerText' : 'text'}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="small" color="muted">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing === undefined && touchable.onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return touchable.onPress ? (
    <Touchable {...touchable} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  title: { fontFamily: fonts.medium },
});
