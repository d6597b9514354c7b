import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ChannelNames, NotificationPermission } from '../PushGateway';

// The server names these ids in each push. Android never changes the sound or importance of an
// existing channel, so a change to either needs a new version here and in the server.
export const ALARM_CHANNEL_ID = 'alarms-v1';
const WARNING_CHANNEL_ID = 'warnings-v1';

/** Alternating pause and vibration, in ms, for 30 s. */
const ALARM_VIBRATION_PATTERN = Array.from({ length: 15 }, () => [600, 1400]).flat();

export async function configureChannels(names: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: names.alarms,
    importance: Notifications.AndroidImportance.MAX,
    sound: 'alarm.ogg',
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN,
  });
  await Notifications.setNotificationChannelAsync(WARNING_CHANNEL_ID, {
    name: names.warnings,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAlarmChannelAudible(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID);
  // A channel below DEFAULT importance plays no sound.
  return !!channel?.sound && channel.importance >= Notifications.AndroidImportance.DEFAULT;
}

export async function getPermission(): Promise<NotificationPermission> {
  // On Android 13 and later `granted` ignores the app's notification switch; `status` includes it.
  const { status, ios } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return 'denied';
  const isAudible =
    Platform.OS === 'android'
      ? await isAlarmChannelAudible()
      : ios?.allowsSound || ios?.allowsCriticalAlerts;
  return isAudible ? 'granted' : 'silenced';
}
