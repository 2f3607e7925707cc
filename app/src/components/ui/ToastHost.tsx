import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import type { ToastOptions } from '@/utils/toast';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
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
  const { colors, shadows } = useTheme();
  if (!isVisible) return null;
  return (
    <View
      role="status"
      style={[
        styles.card,
        !action && styles.passive,
        {
          backgroundColor: tone === 'danger' ? colors.dangerStrong : colors.primary,
          boxShadow: shadows.raised,
        },
      ]}
    >
      <Icon name={ICONS[tone]} color="onPrimary" />
      <Typography variant="label" color="onPrimary" style={styles.message}>
        {text1}
      </Typography>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Typography variant="strong" color="onBrandAccent">
            {action.label}
          </Typography>
        </Touchable>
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
    alignSelf: 'stretch',
    marginHorizontal: spacing.sm,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  // A toast lies over the offline banner, which is often the next thing to tap.
  passive: { pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.sm, paddingEnd: spacing.xs },
});
