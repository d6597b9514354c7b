import type { KeyValueStorage } from '~/common/services/KeyValueStorage';
import type { TokenStorage } from '~/common/services/TokenStorage';

export const browserStorage: KeyValueStorage & TokenStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  setItems: async entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
  removeItems: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};
