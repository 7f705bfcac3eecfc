import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from './routes';
import { renderTabScreenLayout } from './screenLayouts';
import { Icon } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlayScreen } from '../screens/openPlay/PlayScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { FONTS } from '../theme/typography';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS = {
  Home: 'home',
  Play: 'tennisball',
  Groups: 'people',
  Stats: 'stats-chart',
  Coach: 'sparkles',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: `${name} tab`,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={focused ? 'link' : 'textMuted'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenLayout={renderTabScreenLayout}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Play" component={PlayScreen} />
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
    </Tabs.Navigator>
  );
}
