import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { mockResult } from '~tests/support/mockNotifications';
import { configureChannels, getPermission } from '~/common/services/native/notificationChannels';

jest.mock('expo-notifications', () =>
  jest.requireActual('~tests/support/mockNotifications').createNotificationsMock()
);

const { MAX, HIGH, LOW, NONE } = Notifications.AndroidImportance;
const NAMES = { alarms: 'Alarms', warnings: 'Warnings' };

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('Acceptance check 4: the alarm channel plays the alarm sound on the alarm stream', async () => {
    await configureChannels(NAMES);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alarms-v1',
      expect.objectContaining({
        importance: MAX,
        sound: 'alarm.ogg',
        audioAttributes: expect.objectContaining({ usage: Notifications.AndroidAudioUsage.ALARM }),
      })
    );
  });

  it('leaves the default sound on the warning channel', async () => {
    await configureChannels(NAMES);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('warnings-v1', {
      name: 'Warnings',
      importance: HIGH,
    });
  });

  it.each([
    ['granted', 'is audible', { importance: HIGH, sound: 'custom' }],
    ['silenced', 'is switched off', { importance: NONE, sound: 'custom' }],
    ['silenced', 'is set to silent', { importance: LOW, sound: 'custom' }],
    ['silenced', 'has no sound', { importance: MAX, sound: null }],
    ['silenced', 'does not exist', null],
  ])('reports %s when the alarm channel %s', async (expected, _description, channel) => {
    mockResult(Notifications.getPermissionsAsync, { status: 'granted' });
    mockResult(Notifications.getNotificationChannelAsync, channel);
    expect(await getPermission()).toBe(expected);
  });

  it('reports denied when notifications are off although the permission is granted', async () => {
    mockResult(Notifications.getPermissionsAsync, { status: 'denied', granted: true });
    expect(await getPermission()).toBe('denied');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['granted', { allowsSound: true, allowsCriticalAlerts: null }],
    ['granted', { allowsSound: false, allowsCriticalAlerts: true }],
    ['silenced', { allowsSound: false, allowsCriticalAlerts: null }],
  ])('reports %s for the settings %j', async (expected, ios) => {
    mockResult(Notifications.getPermissionsAsync, { status: 'granted', ios });
    expect(await getPermission()).toBe(expected);
  });
});
