import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createAlertPush } from '~dev/api/fixtures/pushes';
import { mockResult } from '~tests/support/mockNotifications';
import { forwardForegroundPushes } from '~/common/services/native/alarmNotifications';
import { createPushGateway } from '~/common/services/native/pushGateway';
import type { PushGateway } from '~/common/services/PushGateway';

jest.mock('~/common/services/native/alarmNotifications');
jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('~tests/support/mockNotifications').createNotificationsMock()
);

const PUSH = createAlertPush('critical');

let gateway: PushGateway;

function createNotification(data: object, identifier = 'id'): Notifications.Notification {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

function createResponse(data: object): Notifications.NotificationResponse {
  return { notification: createNotification(data), actionIdentifier: 'default' };
}

async function receiveNotification(
  data: object
): Promise<Notifications.NotificationBehavior | undefined> {
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  return handler?.handleNotification(createNotification(data));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockResult(Notifications.getLastNotificationResponse, null);
  gateway = createPushGateway();
});

describe('registration', () => {
  it('returns the native device token', async () => {
    mockResult(Notifications.getDevicePushTokenAsync, { type: 'ios', data: 'native-token' });
    expect(await gateway.register()).toBe('native-token');
  });

  it('reports a changed token', () => {
    const listener = jest.fn();
    gateway.onTokenChange(listener);
    jest
      .mocked(Notifications.addPushTokenListener)
      .mock.lastCall?.[0]({ type: 'ios', data: 'new' });
    expect(listener).toHaveBeenCalledWith('new');
  });

  it('asks for sounds and critical alerts', async () => {
    await gateway.requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
    });
  });

  it('describes an Android device', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(await gateway.getDeviceInfo()).toMatchObject({ platform: 'android' });
  });

  it.each([
    ['a development build with critical alerts', true, 'development', true, 'development'],
    ['an App Store build without the entitlement', null, null, false, 'production'],
  ])(
    'describes %s',
    async (_title, setting, environment, allowsCriticalAlerts, apnsEnvironment) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      mockResult(Notifications.getPermissionsAsync, { ios: { allowsCriticalAlerts: setting } });
      mockResult(getIosPushNotificationServiceEnvironmentAsync, environment);
      expect(await gateway.getDeviceInfo()).toEqual({
        platform: 'ios',
        allowsCriticalAlerts,
        apnsEnvironment,
      });
    }
  );
});

describe('a push in the foreground on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    gateway = createPushGateway();
  });

  it('is passed to the listener', async () => {
    const listener = jest.fn(({ present }) => present('normal'));
    gateway.onMessage(listener);
    await receiveNotification(PUSH);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ data: PUSH }));
  });

  it.each([
    ['normal', { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }],
    ['alarm', { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }],
    ['silent', { shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false }],
    ['hidden', { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: false }],
  ] as const)('is presented as %s when the listener says so', async (presentation, expected) => {
    gateway.onMessage(({ present }) => present(presentation));
    expect(await receiveNotification(PUSH)).toMatchObject(expected);
  });

  it('sounds after the listener has unsubscribed', async () => {
    gateway.onMessage(({ present }) => present('hidden'))();
    expect(await receiveNotification(PUSH)).toMatchObject({ shouldPlaySound: true });
  });

  it('sounds when its kind is unknown', async () => {
    gateway.onMessage(({ present }) => present('hidden'));
    expect(await receiveNotification({})).toMatchObject({ shouldPlaySound: true });
  });
});

describe('a push in the foreground on Android', () => {
  const CONTENT = { title: 'Too warm', body: 'Above 8 °C', data: PUSH };
  const FCM_TRIGGER = { type: 'push', remoteMessage: { data: { channelId: 'alarms-v1' } } };

  /** The library emits this event for a data-only message, and does not call the handler. */
  async function emitReceivedEvent(trigger: object): Promise<void> {
    const listener = jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall?.[0];
    const request = { identifier: PUSH.alertId, content: CONTENT, trigger };
    await listener?.({ request } as unknown as Notifications.Notification);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    gateway = createPushGateway();
  });

  it('is passed to the listener', async () => {
    const listener = jest.fn(({ present }) => present('silent'));
    gateway.onMessage(listener);
    await emitReceivedEvent(FCM_TRIGGER);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ data: PUSH }));
  });

  it("is posted on the server's channel when there is no listener", async () => {
    await emitReceivedEvent(FCM_TRIGGER);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: PUSH.alertId,
      content: CONTENT,
      trigger: { channelId: 'alarms-v1' },
    });
  });

  it.each(['normal', 'silent'] as const)('is posted when it is %s', async presentation => {
    gateway.onMessage(({ present }) => present(presentation));
    await emitReceivedEvent(FCM_TRIGGER);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['alarm', 'hidden'] as const)('is not posted when it is %s', async presentation => {
    gateway.onMessage(({ present }) => present(presentation));
    await emitReceivedEvent(FCM_TRIGGER);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is not posted when it has not come from the server', async () => {
    await emitReceivedEvent({ channelId: 'alarms-v1' });
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is left to the native module until the event has a listener', () => {
    const listenerCounts: number[] = [];
    const { mock } = jest.mocked(Notifications.addNotificationReceivedListener).mockClear();
    jest
      .mocked(forwardForegroundPushes)
      .mockImplementationOnce(() => listenerCounts.push(mock.calls.length));
    createPushGateway();
    expect(listenerCounts).toEqual([1]);
  });
});

describe('an opened notification', () => {
  it('is reported while the app runs', () => {
    const listener = jest.fn();
    gateway.onOpen(listener);
    const { mock } = jest.mocked(Notifications.addNotificationResponseReceivedListener);
    mock.lastCall?.[0](createResponse(PUSH));
    expect(listener.mock.calls).toEqual([[PUSH]]);
  });

  it('is reported after a cold start', () => {
    const listener = jest.fn();
    mockResult(Notifications.getLastNotificationResponse, createResponse(PUSH));
    gateway.onOpen(listener);
    expect(listener.mock.calls).toEqual([[PUSH]]);
  });

  it('is cleared, so that the next sign-in does not open it again', () => {
    mockResult(Notifications.getLastNotificationResponse, createResponse(PUSH));
    gateway.onOpen(jest.fn());
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it('dismisses only the matching notifications', async () => {
  mockResult(Notifications.getPresentedNotificationsAsync, [
    createNotification(createAlertPush('warning'), 'first'),
    createNotification(PUSH, 'second'),
  ]);
  await gateway.dismiss(({ ringId }) => ringId === PUSH.ringId);
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['second']]);
});
