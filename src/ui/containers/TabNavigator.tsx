import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { selectOpenAlertCount } from '~/features/Alert/alertSelectors';
import { selectIsManagerOrOwner } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { AlertsScreen } from '~/ui/screens/AlertsScreen';
import { DashboardScreen } from '~/ui/screens/DashboardScreen';
import { ReportsScreen } from '~/ui/screens/ReportsScreen';
import { SettingsScreen } from '~/ui/screens/SettingsScreen';
import { SubscriptionsScreen } from '~/ui/screens/SubscriptionsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isManagerOrOwner = useAppSelector(selectIsManagerOrOwner);
  const openAlertCount = useAppSelector(selectOpenAlertCount);
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarBadge: openAlertCount || undefined }}
      />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      {isManagerOrOwner && <Tab.Screen name="Subscriptions" component={SubscriptionsScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
