import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../KeyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItems: entries => AsyncStorage.multiSet(entries),
  // Android's multiRemove rejects an empty list.
  removeItems: async keys => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
