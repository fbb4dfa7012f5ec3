import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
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
import { TAB_ICON_SIZE, TabIcon } from './TabIcon';

const Tab = createBottomTabNavigator<TabParamList>();

const HEIGHT_WITHOUT_LABEL = 40;
/** The width at which the five labels just fit their tabs at the default text size. */
const MIN_WIDTH = 290;
const MAX_LABEL_SCALE = 2;

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, focused }) => (
      <TabIcon icon={icon} color={color} isSelected={focused} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  // Labels follow the system text size as far as they fit.
  const labelScale = Math.min(fontScale, width / MIN_WIDTH, MAX_LABEL_SCALE);
  const fontSize = typography.caption.fontSize * labelScale;
  const lineHeight = typography.caption.lineHeight * labelScale;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentLight,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarLabelStyle: { ...typography.caption, fontSize, lineHeight },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: HEIGHT_WITHOUT_LABEL + lineHeight + insets.bottom,
        },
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
