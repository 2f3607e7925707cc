import { StyleSheet, View } from 'react-native';
import type { PressHandler } from '@/hooks/useSinglePress';
import { FIELD_HEIGHT, TOUCH_TARGET, spacing } from '@/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export interface FieldAction {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/** The room that a field's text leaves at its end. */
export const roomFor = (actions: readonly FieldAction[]): number =>
  Math.max(spacing.md, actions.length * TOUCH_TARGET + spacing.xs);

export function FieldActions({ actions }: { actions: readonly FieldAction[] }) {
  if (actions.length === 0) return null;
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color="tint" size={22} />
      ))}
    </View>
  );
}

export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  if (!error && !hint) return null;
  return (
    <Typography
      role={error ? 'alert' : undefined}
      variant="small"
      color={error ? 'dangerText' : 'muted'}
      style={styles.note}
    >
      {error || hint}
    </Typography>
  );
}

/** Paper leaves this much above an outlined field for its label. */
export const LABEL_ROOM = 6;

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: LABEL_ROOM + (FIELD_HEIGHT - TOUCH_TARGET) / 2,
    end: 2,
    zIndex: 4,
    flexDirection: 'row',
  },
  note: { marginTop: spacing.xs },
});
