import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../KeyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItems: entries => AsyncStorage.multiSet(entries),
  removeItems: keys => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
