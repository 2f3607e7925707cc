import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressHandler } from '@/hooks/useSinglePress';
import { spacing } from '@/theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  icon: IconName;
  title: string;
  /** The next step, in words. */
  message?: string;
  action?: { label: string; onPress: PressHandler; icon?: IconName; loading?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <Avatar icon={icon} size={88} />
      <Typography variant="heading" centered style={styles.apart}>
        {title}
      </Typography>
      {message ? (
        <Typography color="muted" centered>
          {message}
        </Typography>
      ) : null}
      {action && <Button variant="outline" {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  apart: { marginTop: spacing.md },
  action: { minWidth: 160, marginTop: spacing.gutter },
});
