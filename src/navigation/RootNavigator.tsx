import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { CaptureScreen } from '../screens/CaptureScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DrillScreen } from '../screens/DrillScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GameScreen } from '../screens/GameScreen';
import { GameSummaryScreen } from '../screens/GameSummaryScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { NewGameScreen } from '../screens/NewGameScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReplayScreen } from '../screens/ReplayScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { RoundDetailScreen } from '../screens/RoundDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { colors } from '../theme';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentLight,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.surfaceRaised,
  },
};

export function RootNavigator(): ReactElement {
  const hasProfile = useAppSelector(state => state.profile !== null);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="Review"
              component={ReviewScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="RoundDetail" component={RoundDetailScreen} />
            <Stack.Screen
              name="Replay"
              component={ReplayScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="Compare"
              component={CompareScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Drill" component={DrillScreen} />
            <Stack.Screen name="NewGame" component={NewGameScreen} />
            <Stack.Screen name="Game" component={GameScreen} />
            <Stack.Screen name="GameSummary" component={GameSummaryScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
