import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPresentation } from '../PushGateway';
import { forwardForegroundPushes } from './alarmNotifications';

type PresentationResolver = (notification: Notifications.Notification) => Promise<PushPresentation>;

/** Returns undefined for a notification that has not come from the server. */
function getFcmChannelId({ trigger }: Notifications.NotificationRequest): string | undefined {
  return trigger && 'remoteMessage' in trigger ? trigger.remoteMessage?.data.channelId : undefined;
}

/**
 * In the foreground, expo-notifications neither presents a data-only FCM message nor passes it to
 * the handler (NotificationsHandler.kt). It only emits an event, so the app posts a local copy.
 */
function handleAndroidPushes(resolvePresentation: PresentationResolver): void {
  Notifications.addNotificationReceivedListener(async notification => {
    const { identifier, content } = notification.request;
    const channelId = getFcmChannelId(notification.request);
    if (!channelId) return;
    const presentation = await resolvePresentation(notification);
    // The alarm player posts one notification for all alarms, so that a burst cannot fill Android's
    // quota. The native module takes the sound off a copy that follows an alarm.
    if (presentation === 'alarm' || presentation === 'hidden') return;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, data: content.data },
      trigger: { channelId },
    });
  });
  forwardForegroundPushes();
}

function getIosBehavior(presentation: PushPresentation): Notifications.NotificationBehavior {
  // An alarm's own sound ignores the media volume, and pressing its banner stops it.
  const isAudible = presentation === 'normal' || presentation === 'alarm';
  return {
    shouldShowBanner: isAudible,
    shouldShowList: presentation !== 'hidden',
    shouldPlaySound: isAudible,
    shouldSetBadge: false,
  };
}

function handleIosPushes(resolvePresentation: PresentationResolver): void {
  Notifications.setNotificationHandler({
    handleNotification: notification => resolvePresentation(notification).then(getIosBehavior),
  });
}

/** Call it at launch: until then, the open iOS app drops every notification. */
export function handleForegroundPushes(resolvePresentation: PresentationResolver): void {
  if (Platform.OS === 'android') handleAndroidPushes(resolvePresentation);
  else handleIosPushes(resolvePresentation);
}
