import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';

import type { Locale } from '../Locale';

export const locale: Locale = {
  getDeviceLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  // I18nManager applies this at the next launch; until then the root view's `direction` does.
  setLayoutDirection: direction => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
