import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../constants/looks';
import { colors } from '../../constants/theme';
import type { TabRoutes } from '../../hooks/useNavigator';
import { InsightsScreen } from './InsightsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TimelineScreen } from './TimelineScreen';
import { TodayScreen } from './TodayScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICON_AREA_HEIGHT = 42;
const LABEL = { fontSize: 12, lineHeight: 16 };

export function Tabs(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const height = ICON_AREA_HEIGHT + LABEL.lineHeight * fontScale + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelStyle: LABEL,
        tabBarStyle: { height },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={tab('sunny', 'sunny-outline', colors.activity)}
      />
      <Tab.Screen
        name="Timeline"
        component={TimelineScreen}
        options={tab('time', 'time-outline', colors.sleep)}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={tab('stats-chart', 'stats-chart-outline', colors.insights)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('settings', 'settings-outline', colors.primary)}
      />
    </Tab.Navigator>
  );
}

function tab(
  activeIcon: IconName,
  idleIcon: IconName,
  activeColor: string,
): BottomTabNavigationOptions {
  return {
    tabBarActiveTintColor: activeColor,
    tabBarIcon: ({ focused, color }) => (
      <Icon icon={focused ? activeIcon : idleIcon} color={color} size={22} />
    ),
  };
}
