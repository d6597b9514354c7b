import { notificationAsync } from 'expo-haptics';

import { haptics } from '~/common/services/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

describe('haptics', () => {
  it.each(['success', 'error'] as const)('plays the %s notification pattern', feedback => {
    haptics.playFeedback(feedback);
    expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
  });

  it('logs a failure instead of rejecting', async () => {
    const warning = new Promise(resolve => jest.spyOn(console, 'warn').mockImplementation(resolve));
    jest.mocked(notificationAsync).mockRejectedValueOnce(new Error('No vibrator'));
    haptics.playFeedback('error');
    await expect(warning).resolves.toBe('Haptic feedback "error" failed');
  });
});
