import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Dashboard: undefined;
  Alerts: undefined;
  Reports: { sensorId?: string } | undefined;
  Subscriptions: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SensorDetail: { sensorId: string };
  AlertDetail: { alertId: string };
  MuteSettings: undefined;
  ReportPreview: { reportId: string };
  SubscriptionDetail: { subscriptionId: string };
  Overview: undefined;
  OverviewCustomer: { customerId: string };
  OverviewSite: { customerId: string; siteId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

// Types `useNavigation` and the navigation ref.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
