import type { AppLifecycle } from '~/common/services/AppLifecycle';
import type { Haptics } from '~/common/services/Haptics';
import type { Locale } from '~/common/services/Locale';
import type { NetworkStatus } from '~/common/services/NetworkStatus';

import { createObservable } from './createObservable';

const isOnline = createObservable(navigator.onLine);
window.addEventListener('online', () => isOnline.setValue(true));
window.addEventListener('offline', () => isOnline.setValue(false));

const isVisible = createObservable(!document.hidden);
document.addEventListener('visibilitychange', () => isVisible.setValue(!document.hidden));

export const browserNetworkStatus: NetworkStatus = { subscribe: isOnline.subscribe };

export const browserAppLifecycle: AppLifecycle = {
  subscribe: isVisible.subscribe,
  restart: async () => location.reload(),
};

export const browserLocale: Locale = {
  getDeviceLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
  setLayoutDirection: direction => {
    document.documentElement.dir = direction;
  },
};

export const browserHaptics: Haptics = {
  playFeedback: feedback => console.debug(`Haptic feedback: ${feedback}`),
};
