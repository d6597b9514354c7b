import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { mockResult } from '~tests/support/mockNotifications';
import { createAlarmPlayer } from '~/common/services/native/alarmPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('~tests/support/mockNotifications').createNotificationsMock()
);

let audioPlayer: { loop: boolean } & Record<'play' | 'pause' | 'remove' | 'release', jest.Mock>;

beforeEach(() => {
  jest.clearAllMocks();
  audioPlayer = {
    loop: false,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  mockResult(createAudioPlayer, audioPlayer);
  mockResult(Notifications.getPermissionsAsync, { status: 'granted' });
  mockResult(Notifications.getNotificationChannelAsync, {
    importance: Notifications.AndroidImportance.MAX,
    sound: 'custom',
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('plays through the alarm channel', async () => {
    await createAlarmPlayer().start('Alarm');
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ content: { title: 'Alarm' }, trigger: { channelId: 'alarms-v1' } })
    );
  });

  it('stops by dismissing the notification that it posted', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    await player.stop();
    const request = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request?.identifier);
  });

  it('leaves the notification playing when only the loop is stopped', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    await player.stopLoop();
    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  it('plays through expo-audio when notifications are denied', async () => {
    mockResult(Notifications.getPermissionsAsync, { status: 'denied' });
    await createAlarmPlayer().start('Alarm');
    expect(audioPlayer.play).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('loops the sound', async () => {
    await createAlarmPlayer().start('Alarm');
    expect(audioPlayer.loop).toBe(true);
    expect(audioPlayer.play).toHaveBeenCalled();
  });

  it('vibrates for 2 min without a call to stop', async () => {
    await createAlarmPlayer().start('Alarm');
    const [pattern = [], isRepeated] = jest.mocked(Vibration.vibrate).mock.lastCall ?? [];
    const durationMs = [pattern].flat().reduce((sum, stepMs) => sum + stepMs, 0);
    expect({ durationMs, isRepeated }).toEqual({ durationMs: 120_000, isRepeated: undefined });
  });

  it('cancels the vibration when it is stopped', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    jest.mocked(Vibration.cancel).mockClear();
    await player.stop();
    expect(Vibration.cancel).toHaveBeenCalled();
  });

  it('plays in silent mode', async () => {
    await createAlarmPlayer().start('Alarm');
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true })
    );
  });

  it.each(['stop', 'stopLoop'] as const)(
    'ends silent when %s follows an unfinished start',
    async method => {
      const player = createAlarmPlayer();
      await Promise.all([player.start('Alarm'), player[method]()]);
      expect(audioPlayer.pause).toHaveBeenCalled();
    }
  );

  it('removes the stopped audio player, so that the end of a call cannot resume it', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    await player.stop();
    expect(audioPlayer.remove).toHaveBeenCalled();
  });

  it('creates a new audio player for the alarm after a stop', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    await player.stop();
    await player.start('Alarm');
    expect(createAudioPlayer).toHaveBeenCalledTimes(2);
  });

  it('stops the sound after two starts', async () => {
    const player = createAlarmPlayer();
    await player.start('Alarm');
    await player.start('Alarm');
    await player.stop();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(audioPlayer.pause).toHaveBeenCalled();
  });
});
