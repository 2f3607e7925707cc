import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import type { ToastOptions } from '@/utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

/** Below the top bar, so that neither Back nor a screen's main button is covered. */
const TOP_BAR_CLEARANCE = 62;

function ToastCard({
  text1,
  isVisible,
  hide,
  props: { tone = 'success', action },
}: ToastConfigParams<ToastOptions>) {
  const { colors, tones, shadows } = useTheme();
  if (!isVisible) return null;
  return (
    <View
      role="status"
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.chipBorder,
          boxShadow: shadows.raised,
        },
      ]}
    >
      <Icon name={ICONS[tone]} tint={tones[tone].text} />
      <Typography variant="label" style={styles.message}>
        {text1}
      </Typography>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  notice: (params: ToastConfigParams<ToastOptions>) => <ToastCard {...params} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast type="notice" config={config} topOffset={top + TOP_BAR_CLEARANCE} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '92%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm, paddingEnd: spacing.xs },
});
