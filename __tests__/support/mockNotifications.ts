import type * as Notifications from 'expo-notifications';

/** A factory for `jest.mock('expo-notifications')`, which cannot load under the Android preset. */
export function createNotificationsMock(): Partial<Record<keyof typeof Notifications, unknown>> {
  return {
    AndroidAudioContentType: { SONIFICATION: 4 },
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
    addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

/** Sets the fields of a native result that the adapters read. */
export function mockResult(nativeFunction: (...args: never[]) => unknown, result: unknown): void {
  jest.mocked(nativeFunction).mockReturnValue(result);
}
