import { type ReactNode, createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { radius, spacing, useTheme } from '@/theme';

export const DismissSheet = createContext<() => void>(() => undefined);

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for content that holds its own list. */
  tall?: boolean;
  /** Without the gutter, for `ListRow`s. */
  flush?: boolean;
}

/** The root of whatever `useSheet().open` shows. */
export function Sheet({ title, subtitle, children, footer, tall, flush }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dismiss = use(DismissSheet);
  const drop = useSharedValue(height);

  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const fade = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(dismiss);
      else drop.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.layer}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[
          styles.sheet,
          tall && styles.fill,
          {
            backgroundColor: colors.surface,
            marginTop: insets.top + spacing.xl,
            paddingBottom: insets.bottom,
          },
          slide,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.chipBorder }]} />
            <View style={styles.head}>
              <View style={styles.titles}>
                <Typography role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Typography>
                {subtitle ? (
                  <Typography variant="small" color="muted" numberOfLines={3}>
                    {subtitle}
                  </Typography>
                ) : null}
              </View>
              <IconButton icon="close" color="muted" label={t('common.close')} onPress={dismiss} />
            </View>
          </View>
        </GestureDetector>
        {tall ? (
          <View style={[styles.fill, !flush && styles.content]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.end, !flush && styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    width: 50,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.md,
    borderRadius: radius.round,
  },
  head: { flexDirection: 'row', paddingStart: spacing.gutter, paddingEnd: spacing.xs },
  titles: { flex: 1, paddingTop: 11, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  end: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
