import type { AlarmPlayer } from './AlarmPlayer';
import type { AppLifecycle } from './AppLifecycle';
import type { DatePicker } from './DatePicker';
import type { Files } from './Files';
import type { FontReader } from './FontReader';
import type { Haptics } from './Haptics';
import type { HttpTransport } from './HttpTransport';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Locale } from './Locale';
import type { NetworkStatus } from './NetworkStatus';
import type { PdfViewer } from './PdfViewer';
import type { Printer } from './Printer';
import type { PushGateway } from './PushGateway';
import type { Sharing } from './Sharing';
import type { TokenStorage } from './TokenStorage';

/** Everything that the app needs from the platform. The entry point constructs it. */
export interface Services {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  datePicker: DatePicker;
  files: Files;
  fontReader: FontReader;
  haptics: Haptics;
  httpTransport: HttpTransport;
  keyValueStorage: KeyValueStorage;
  locale: Locale;
  networkStatus: NetworkStatus;
  PdfViewer: PdfViewer;
  printer: Printer;
  pushGateway: PushGateway;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}
