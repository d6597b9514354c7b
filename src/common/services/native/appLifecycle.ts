import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    // iOS reports `inactive` under a permission dialog, while the app is still visible.
    const notifyListener = (status: AppStateStatus): void => listener(status !== 'background');
    notifyListener(AppState.currentState);
    const subscription = AppState.addEventListener('change', notifyListener);
    return () => subscription.remove();
  },
  restart: () => reloadAppAsync(),
};
