import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '~/common/services/native/tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('tokenStorage', () => {
  it('stores an item for this device only, readable while it is locked', async () => {
    await tokenStorage.setItem('session', 'token');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('reads an item from the secure store', async () => {
    expect(await tokenStorage.getItem('session')).toBe('token');
  });

  it('deletes an item from the secure store', async () => {
    await tokenStorage.removeItem('session');
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
  });
});
