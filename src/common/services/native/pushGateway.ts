import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushData, PushDeviceInfo, PushGateway, PushMessage } from '../PushGateway';
import type { Unsubscribe } from '../Unsubscribe';
import { handleForegroundPushes } from './foregroundPushes';
import { configureChannels, getPermission } from './notificationChannels';

/** Returns null for the alarm player's local notification, and for a kind that this app lacks. */
function getPushData({ request }: Notifications.Notification): PushData | null {
  const { data } = request.content;
  return data?.kind === 'alert' || data?.kind === 'test' ? (data as PushData) : null;
}

async function getDeviceInfo(): Promise<PushDeviceInfo> {
  if (Platform.OS === 'android') {
    return { platform: 'android', allowsCriticalAlerts: false, apnsEnvironment: 'production' };
  }
  const { ios } = await Notifications.getPermissionsAsync();
  return {
    platform: 'ios',
    allowsCriticalAlerts: Boolean(ios?.allowsCriticalAlerts),
    // An App Store build has no provisioning profile to read the environment from.
    apnsEnvironment: (await getIosPushNotificationServiceEnvironmentAsync()) ?? 'production',
  };
}

function subscribeToOpens(listener: (data: PushData) => void): Unsubscribe {
  const reportResponse = ({ notification }: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    const data = getPushData(notification);
    if (data) listener(data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}

async function dismissNotifications(isMatch: (data: PushData) => boolean): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const data = getPushData(notification);
    if (data && isMatch(data)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

export function createPushGateway(): PushGateway {
  let messageListener: ((message: PushMessage) => void) | null = null;

  // Pushes also arrive without a listener: on Sign-in, after a session has expired.
  handleForegroundPushes(
    notification =>
      new Promise(present => {
        const data = getPushData(notification);
        if (data && messageListener) messageListener({ data, present });
        else present('normal');
      })
  );

  return {
    configureChannels,
    getPermission,
    getDeviceInfo,
    requestPermission: async () => {
      // iOS ignores `allowCriticalAlerts` in a build without the entitlement.
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
      });
    },
    openSettings: () => Linking.openSettings(),
    register: async () => (await Notifications.getDevicePushTokenAsync()).data,
    onTokenChange: listener => {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
      return () => subscription.remove();
    },
    onMessage: listener => {
      messageListener = listener;
      return () => {
        messageListener = null;
      };
    },
    onOpen: subscribeToOpens,
    dismiss: dismissNotifications,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
