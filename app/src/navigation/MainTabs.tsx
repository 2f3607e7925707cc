import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardScreen } from '@/components/CrashBoundary';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { ScanTabScreen } from '@/screens/scan/ScanTabScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { fonts, spacing } from '@/theme';
import { HomeStack } from './HomeStack';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 62;
const BADGE_CAP = 99;
const ICONS = { Home: 'home', Inbox: 'mail', Scan: 'qr-code', Settings: 'settings' } as const;

export function MainTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadCount();
  const badge = {
    tabBarBadge: unread > BADGE_CAP ? `${BADGE_CAP}+` : unread,
    tabBarAccessibilityLabel: t('home.unread', { count: unread }),
  };
  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`home.tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            color={focused ? 'tint' : 'muted'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Typography
            variant="caption"
            color={focused ? 'tint' : 'muted'}
            maxFontSizeMultiplier={1.2}
            style={focused && styles.active}
          >
            {t(`home.tabs.${name}`)}
          </Typography>
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeStack} />
      <Tabs.Screen name="Inbox" component={InboxScreen} options={unread > 0 ? badge : {}} />
      <Tabs.Screen name="Scan" component={ScanTabScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs / 2 },
  active: { fontFamily: fonts.semibold },
  badge: { fontFamily: fonts.semibold, fontSize: 11 },
});
