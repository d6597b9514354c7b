import './preview.css';

import { registerRootComponent } from 'expo';

import { createHttpTransport } from '~/common/services/native/httpTransport';
import type { Services } from '~/common/services/Services';
import { App } from '~/ui/App';

import { browserDatePicker } from './services/browserDatePicker';
import {
  browserAppLifecycle,
  browserHaptics,
  browserLocale,
  browserNetworkStatus,
} from './services/browserDevice';
import { browserStorage } from './services/browserStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const services: Services = {
  appLifecycle: browserAppLifecycle,
  datePicker: browserDatePicker,
  haptics: browserHaptics,
  httpTransport: createHttpTransport({ apiUrl, isHttpsRequired: false }),
  keyValueStorage: browserStorage,
  locale: browserLocale,
  networkStatus: browserNetworkStatus,
  tokenStorage: browserStorage,
};

registerRootComponent(() => <App services={services} />);
