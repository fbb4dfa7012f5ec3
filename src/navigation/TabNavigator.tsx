import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../screens/HomeScreen';
import { ProgramScreen } from '../screens/ProgramScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { RoundsScreen } from '../screens/RoundsScreen';
import { ScorerScreen } from '../screens/ScorerScreen';
import { colors, typography } from '../theme';
import {
  CalendarCheck,
  ChartLine,
  House,
  ListVideo,
  Target,
  type LucideIcon,
} from '../theme/icons';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={22} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentLight,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: typography.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(House)}
      />
      <Tab.Screen
        name="Rounds"
        component={RoundsScreen}
        options={createTabOptions(ListVideo)}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions(ChartLine)}
      />
      <Tab.Screen
        name="Program"
        component={ProgramScreen}
        options={createTabOptions(CalendarCheck)}
      />
      <Tab.Screen
        name="Scorer"
        component={ScorerScreen}
        options={createTabOptions(Target)}
      />
    </Tab.Navigator>
  );
}
