import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, createContext, use, useState } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, spacing, useTheme } from '@/theme';
import { TopBar, type TopBarProps } from './TopBar';

/** What every screen shows under its top bar. */
export const BannerSlot = createContext<ReactNode>(null);

interface Props extends Partial<TopBarProps> {
  children: ReactNode;
  /** Scrolls, within the gutter, and keeps the focused field clear of the keyboard. */
  scroll?: boolean;
  /** Pull-to-refresh, with `scroll`. */
  refresh?: { isRefreshing: boolean; onRefresh: () => unknown };
  /** Stays at the foot, and rides on the keyboard. */
  footer?: ReactNode;
  banner?: boolean;
  ground?: ColorName;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  children,
  scroll,
  refresh,
  footer,
  banner = true,
  ground = 'page',
  contentStyle,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bannerNode = use(BannerSlot);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;

  const foot = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          paddingBottom: homeBar + spacing.md,
          backgroundColor: colors.surface,
          borderTopColor: ground === 'surface' ? colors.surface : colors.border,
        },
      ]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.fill, { backgroundColor: colors[ground] }]}>
      <View
        style={{
          height: insets.top,
          backgroundColor: colors[title === undefined ? ground : 'surface'],
        }}
      />
      {title !== undefined && (
        <TopBar title={title} subtitle={subtitle} back={back} actions={actions} />
      )}
      {banner && bannerNode}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(foot ? footerHeight - homeBar : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={
              refresh && (
                <RefreshControl
                  refreshing={refresh.isRefreshing}
                  onRefresh={() => void refresh.onRefresh()}
                  tintColor={colors.tint}
                  colors={[colors.primary]}
                />
              )
            }
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.gutter + (foot ? 0 : homeBar) },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          {foot && (
            <KeyboardStickyView offset={{ opened: tabBarHeight ?? homeBar }}>
              {foot}
            </KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-homeBar}
          style={styles.fill}
        >
          <View style={[styles.fill, !foot && { paddingBottom: homeBar }, contentStyle]}>
            {children}
          </View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
