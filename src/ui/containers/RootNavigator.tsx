import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectUser } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useReducedMotion } from '~/ui/hooks/useReducedMotion';
import { AlertDetailScreen } from '~/ui/screens/AlertDetailScreen';
import { ForgotPasswordScreen } from '~/ui/screens/ForgotPasswordScreen';
import { MuteSettingsScreen } from '~/ui/screens/MuteSettingsScreen';
import { OverviewCustomerScreen } from '~/ui/screens/OverviewCustomerScreen';
import { OverviewScreen } from '~/ui/screens/OverviewScreen';
import { OverviewSiteScreen } from '~/ui/screens/OverviewSiteScreen';
import { ReportPreviewScreen } from '~/ui/screens/ReportPreviewScreen';
import { SensorDetailScreen } from '~/ui/screens/SensorDetailScreen';
import { SignInScreen } from '~/ui/screens/SignInScreen';
import { SubscriptionDetailScreen } from '~/ui/screens/SubscriptionDetailScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const ZERO_DURATION = { animation: 'timing', config: { duration: 0 } } as const;

// With `animation: 'none'`, a covered screen gets `display: 'none'`. FlashList then measures a
// height of 0 for each row, and can mount all of them.
const INSTANT_TRANSITION: StackNavigationOptions = {
  animation: 'fade',
  transitionSpec: { open: ZERO_DURATION, close: ZERO_DURATION },
};

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(state => selectUser(state) !== null);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && INSTANT_TRANSITION),
      }}
    >
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="MuteSettings" component={MuteSettingsScreen} />
          <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen name="SubscriptionDetail" component={SubscriptionDetailScreen} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="OverviewCustomer" component={OverviewCustomerScreen} />
          <Stack.Screen name="OverviewSite" component={OverviewSiteScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
