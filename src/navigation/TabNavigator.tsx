import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AnalyticsScreen } from '../screens/Analytics/AnalyticsScreen';
import { GoalsScreen } from '../screens/Goals/GoalsScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import type { StackScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';
import { usePendingDraftNavigation } from './usePendingDraftNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Mounted from the end of onboarding on, so earlier shares and notification taps wait for it. */
export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>): ReactElement {
  usePendingDraftNavigation(navigation);
  useExternalNavigation(navigation);
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Goals" getComponent={() => GoalsScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
    </Tabs.Navigator>
  );
}
