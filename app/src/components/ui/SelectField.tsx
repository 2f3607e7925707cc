import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { PressHandler } from '@/hooks/useSinglePress';
import { FIELD_HEIGHT, radius, spacing, useTheme } from '@/theme';
import { type FieldAction, FieldActions, FieldNote, LABEL_ROOM, roomFor } from './fieldParts';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props {
  label: string;
  /** The chosen value in words, or '' for none. */
  value: string;
  onPress?: PressHandler;
  /** Grey, and not a control. */
  readOnly?: boolean;
  /** Says what a press opens. `actions` are buttons of their own. */
  icon?: IconName;
  actions?: readonly FieldAction[];
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a `TextField`, for a value that is picked and not typed. */
export function SelectField({
  label,
  value,
  onPress,
  readOnly,
  icon,
  actions = [],
  error,
  hint,
  style,
}: Props) {
  const { colors } = useTheme();
  const isLabelRaised = value !== '' || readOnly;
  const labelColor = error ? 'dangerText' : 'muted';
  const box = [styles.box, { paddingEnd: roomFor(actions) }];
  return (
    <View style={[styles.field, style]}>
      {readOnly ? (
        <View
          role="group"
          aria-label={label}
          style={[box, { backgroundColor: colors.readOnly, borderColor: colors.border }]}
        >
          <Typography color="readOnlyText" selectable style={styles.value}>
            {value || '—'}
          </Typography>
        </View>
      ) : (
        <Touchable
          aria-label={value ? `${label}, ${value}` : label}
          onPress={onPress}
          style={[
            box,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.dangerText : colors.outline,
            },
          ]}
        >
          <Typography color={value ? 'text' : labelColor} numberOfLines={2} style={styles.value}>
            {value || label}
          </Typography>
          {icon && <Icon name={icon} size={20} />}
        </Touchable>
      )}
      {isLabelRaised && (
        <Typography
          aria-hidden={!readOnly}
          color={labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Typography>
      )}
      <FieldActions actions={actions} />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: LABEL_ROOM },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.gutter - 1,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  value: { flex: 1 },
  label: {
    position: 'absolute',
    top: LABEL_ROOM - 8,
    start: spacing.md,
    maxWidth: '85%',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 12,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
