import type * as Notifications from 'expo-notifications';

/** A factory for `jest.mock('expo-notifications')`: the real constants, with mocked functions. */
export function createNotificationsMock(): Partial<typeof Notifications> {
  const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance } =
    jest.requireActual<typeof Notifications>('expo-notifications');
  return {
    AndroidAudioContentType,
    AndroidAudioUsage,
    AndroidImportance,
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
