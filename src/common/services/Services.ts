import type { AlarmPlayer } from './AlarmPlayer';
import type { AppLifecycle } from './AppLifecycle';
import type { DatePicker } from './DatePicker';
import type { Haptics } from './Haptics';
import type { HttpTransport } from './HttpTransport';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Locale } from './Locale';
import type { NetworkStatus } from './NetworkStatus';
import type { PushGateway } from './PushGateway';
import type { TokenStorage } from './TokenStorage';

/** Everything that the app needs from the platform. The entry point constructs it. */
export interface Services {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  datePicker: DatePicker;
  haptics: Haptics;
  httpTransport: HttpTransport;
  keyValueStorage: KeyValueStorage;
  locale: Locale;
  networkStatus: NetworkStatus;
  pushGateway: PushGateway;
  tokenStorage: TokenStorage;
}
