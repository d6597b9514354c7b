import { requireNativeModule } from 'expo';

import { forwardForegroundPushes } from '~/common/services/native/alarmNotifications';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('calls forwardForegroundPushes of the native module AlarmNotifications', () => {
  const nativeModule = { forwardForegroundPushes: jest.fn() };
  jest
    .mocked(requireNativeModule)
    .mockImplementation(name => (name === 'AlarmNotifications' ? nativeModule : undefined));
  forwardForegroundPushes();
  expect(nativeModule.forwardForegroundPushes).toHaveBeenCalledTimes(1);
});
