import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../TokenStorage';

// Readable while the phone is locked, and excluded from backups to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
