import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { selectIsManagerOrOwner } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { DashboardScreen } from '~/ui/screens/DashboardScreen';
import { SettingsScreen } from '~/ui/screens/SettingsScreen';
import { SubscriptionsScreen } from '~/ui/screens/SubscriptionsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isManagerOrOwner = useAppSelector(selectIsManagerOrOwner);
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      {isManagerOrOwner && <Tab.Screen name="Subscriptions" component={SubscriptionsScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
