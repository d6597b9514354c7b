import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createAlarmPlayer } from '~/common/services/native/alarmPlayer';
import { appLifecycle } from '~/common/services/native/appLifecycle';
import { datePicker } from '~/common/services/native/datePicker';
import { files } from '~/common/services/native/files';
import { fontReader } from '~/common/services/native/fontReader';
import { haptics } from '~/common/services/native/haptics';
import { createHttpTransport } from '~/common/services/native/httpTransport';
import { keyValueStorage } from '~/common/services/native/keyValueStorage';
import { locale } from '~/common/services/native/locale';
import { NativePdfViewer } from '~/common/services/native/NativePdfViewer';
import { createNetworkStatus } from '~/common/services/native/networkStatus';
import { printer } from '~/common/services/native/printer';
import { createPushGateway } from '~/common/services/native/pushGateway';
import { sharing } from '~/common/services/native/sharing';
import { tokenStorage } from '~/common/services/native/tokenStorage';
import type { Services } from '~/common/services/Services';
import { App } from '~/ui/App';

const services: Services = {
  alarmPlayer: createAlarmPlayer(),
  appLifecycle,
  datePicker,
  files,
  fontReader,
  haptics,
  httpTransport: createHttpTransport({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    isHttpsRequired: !__DEV__,
  }),
  keyValueStorage,
  locale,
  networkStatus: createNetworkStatus(),
  PdfViewer: NativePdfViewer,
  printer,
  pushGateway: createPushGateway(),
  sharing,
  tokenStorage,
};

// The app hides the splash screen once it has loaded the session and the fonts.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
