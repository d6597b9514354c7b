import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { createSerialQueue } from '../../storage/createSerialQueue';
import type { AlarmPlayer } from '../AlarmPlayer';
import { ALARM_CHANNEL_ID, getPermission } from './notificationChannels';

const NOTIFICATION_ID = 'ringing-alarm';

/** 2 min in all. It cannot repeat: Android runs no timer in the background that could cancel it. */
const VIBRATION_PATTERN_MS = Array.from({ length: 80 }, () => [500, 1000]).flat();

/** expo-audio follows the media volume, which is often zero; the channel follows the alarm volume. */
async function canUseAlarmChannel(): Promise<boolean> {
  return Platform.OS === 'android' && (await getPermission()) === 'granted';
}

export function createAlarmPlayer(): AlarmPlayer {
  const runInOrder = createSerialQueue();
  let audioPlayer: AudioPlayer | null = null;

  async function startLoop(): Promise<void> {
    // iOS ignores a pattern while another one runs.
    Vibration.cancel();
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    audioPlayer ??= createAudioPlayer(require('../../../../assets/sounds/alarm-cycle.wav'));
    audioPlayer.loop = true;
    audioPlayer.play();
  }

  async function stopLoop(): Promise<void> {
    Vibration.cancel();
    audioPlayer?.pause();
    // expo-audio resumes a player that a call or the background has interrupted, even a paused one.
    audioPlayer?.remove();
    audioPlayer?.release();
    audioPlayer = null;
  }

  async function startSound(title: string): Promise<void> {
    if (!(await canUseAlarmChannel())) return startLoop();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title },
      trigger: { channelId: ALARM_CHANNEL_ID },
    });
  }

  async function stopSound(): Promise<void> {
    await stopLoop();
    await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  }

  return {
    start: title => runInOrder(() => startSound(title)),
    stop: () => runInOrder(stopSound),
    stopLoop: () => runInOrder(stopLoop),
  };
}
