import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppData } from '../libs/hooks/useAppStore';
import { DARK_COLORS, useColors } from '../libs/theme';
import { BrowserScreen } from '../screens/Browser/BrowserScreen';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { DecisionScreen } from '../screens/Decision/DecisionScreen';
import { GoalDetailScreen } from '../screens/Goals/GoalDetailScreen';
import { GoalFormScreen } from '../screens/Goals/GoalFormScreen';
import { HoldDetailScreen } from '../screens/HoldDetail/HoldDetailScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { PrivacyScreen } from '../screens/Legal/PrivacyScreen';
import { TermsScreen } from '../screens/Legal/TermsScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { RootStackParamList } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** `getComponent` keeps a screen's modules from being evaluated until it is first shown. */
export function RootNavigator(): ReactElement {
  const colors = useColors();
  const isOnboarded = useAppData(data => data.settings.onboardingDone);
  const theme: Theme = {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="HoldDetail" getComponent={() => HoldDetailScreen} />
            <Stack.Screen name="GoalDetail" getComponent={() => GoalDetailScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
              <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
              <Stack.Screen name="Decision" getComponent={() => DecisionScreen} />
              <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
              <Stack.Screen name="GoalForm" getComponent={() => GoalFormScreen} />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        {/* The key closes Import when onboarding ends, which leaves Tabs as the only route. */}
        <Stack.Screen
          name="Import"
          navigationKey={isOnboarded ? 'settings' : 'onboarding'}
          getComponent={() => ImportScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
