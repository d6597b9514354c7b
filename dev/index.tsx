import './preview.css';

import { registerRootComponent } from 'expo';

import { createHttpTransport } from '~/common/services/native/httpTransport';
import type { Services } from '~/common/services/Services';
import { App } from '~/ui/App';

import { emulateFontScale } from './emulateFontScale';
import { PreviewRoot } from './PreviewRoot';
import { browserAlarmPlayer } from './services/browserAlarmPlayer';
import { browserDatePicker } from './services/browserDatePicker';
import {
  browserAppLifecycle,
  browserHaptics,
  browserLocale,
  browserNetworkStatus,
} from './services/browserDevice';
import {
  browserFiles,
  browserFontReader,
  BrowserPdfViewer,
  browserPrinter,
  browserSharing,
} from './services/browserDocuments';
import { createBrowserPushGateway } from './services/browserPushGateway';
import { browserStorage } from './services/browserStorage';

// The server of the browser tests serves the exported preview itself.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;
const httpTransport = createHttpTransport({ apiUrl, isHttpsRequired: false });

const services: Services = {
  alarmPlayer: browserAlarmPlayer,
  appLifecycle: browserAppLifecycle,
  datePicker: browserDatePicker,
  files: browserFiles,
  fontReader: browserFontReader,
  haptics: browserHaptics,
  httpTransport,
  keyValueStorage: browserStorage,
  locale: browserLocale,
  networkStatus: browserNetworkStatus,
  PdfViewer: BrowserPdfViewer,
  printer: browserPrinter,
  pushGateway: createBrowserPushGateway(httpTransport.baseUrl),
  sharing: browserSharing,
  tokenStorage: browserStorage,
};

emulateFontScale();
registerRootComponent(() => (
  <PreviewRoot>
    <App services={services} />
  </PreviewRoot>
));
