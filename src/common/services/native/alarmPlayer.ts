import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import type { AlarmPlayer } from '../AlarmPlayer';
import { ALARM_CHANNEL_ID, getPermission } from './notificationChannels';

const NOTIFICATION_ID = 'ringing-alarm';
const VIBRATION_PATTERN_MS = [500, 1000];

/** expo-audio follows the media volume, which is often zero; the channel follows the alarm volume. */
async function canUseAlarmChannel(): Promise<boolean> {
  return Platform.OS === 'android' && (await getPermission()) === 'granted';
}

export function createAlarmPlayer(): AlarmPlayer {
  let audioPlayer: AudioPlayer | null = null;

  async function startAudioLoop(): Promise<void> {
    // The loop is inaudible at zero media volume; the vibration is not.
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    audioPlayer ??= createAudioPlayer(require('../../../../assets/sounds/alarm-cycle.wav'));
    audioPlayer.loop = true;
    audioPlayer.play();
  }

  return {
    start: async title => {
      if (!(await canUseAlarmChannel())) return startAudioLoop();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title },
        trigger: { channelId: ALARM_CHANNEL_ID },
      });
    },
    stop: async () => {
      Vibration.cancel();
      audioPlayer?.pause();
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },
  };
}
