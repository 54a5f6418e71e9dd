import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';

import { Icon } from '../components/ui';
import { BuddiesScreen } from '../screens/buddies/BuddiesScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { useUnreadCount } from '../store/buddies';
import { useIncomingCount } from '../store/requests';
import { useWaitingCount } from '../store/sessions';
import { corners, palette, space } from '../theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Discover: 'compass',
  Requests: 'person-add',
  Buddies: 'chatbubbles',
  Schedule: 'calendar',
  Me: 'person-circle',
} as const;

function tab(
  name: keyof TabRoutes,
  waiting = 0
): { name: keyof TabRoutes; options: BottomTabNavigationOptions } {
  return {
    name,
    options: {
      tabBarBadge: waiting || undefined,
      tabBarAccessibilityLabel: waiting ? `${name}, ${waiting} waiting` : name,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
          size={24}
          color={focused ? 'accent' : 'muted'}
        />
      ),
    },
  };
}

function FrostedGlass(): ReactElement {
  return (
    <BlurView
      intensity={60}
      tint="dark"
      style={[StyleSheet.absoluteFill, styles.glass]}
    >
      <View style={styles.tint} />
    </BlurView>
  );
}

export function MemberTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels have no room to grow. iOS shows a large one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: 64 + bottom }],
        tabBarBackground: FrostedGlass,
      }}
    >
      <Tabs.Screen {...tab('Discover')} component={DiscoverScreen} />
      <Tabs.Screen
        {...tab('Requests', useIncomingCount())}
        component={RequestsScreen}
      />
      <Tabs.Screen
        {...tab('Buddies', useUnreadCount())}
        component={BuddiesScreen}
      />
      <Tabs.Screen
        {...tab('Schedule', useWaitingCount())}
        component={ScheduleScreen}
      />
      <Tabs.Screen {...tab('Me')} component={MeScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingTop: space.xs,
    borderTopWidth: 0,
    elevation: 0,
  },
  glass: {
    overflow: 'hidden',
    borderTopLeftRadius: corners.xl,
    borderTopRightRadius: corners.xl,
  },
  tint: { flex: 1, backgroundColor: palette.glass },
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16 },
  badge: {
    top: -4,
    end: -12,
    color: palette.onAccent,
    backgroundColor: palette.accent,
    fontSize: 11,
    fontWeight: '700',
  },
});
