import type { ApiMock } from '~dev/api/ApiMock';
import { createApiMock } from '~dev/api/createApiMock';
import { FakePushGateway } from '~dev/FakePushGateway';
import { createObservable, type Observable } from '~dev/services/createObservable';
import { FakeAlarmPlayer } from '~dev/services/FakeAlarmPlayer';
import { MemoryStorage } from '~dev/services/MemoryStorage';
import type { AppLifecycle } from '~/common/services/AppLifecycle';
import type { DialogDatePicker } from '~/common/services/DatePicker';
import type { Haptics } from '~/common/services/Haptics';
import type { Locale } from '~/common/services/Locale';
import type { Services } from '~/common/services/Services';

/** The stand-ins, with the handles that control and inspect them. */
export interface TestServices extends Services {
  alarmPlayer: FakeAlarmPlayer;
  apiMock: ApiMock;
  appLifecycle: jest.Mocked<Pick<AppLifecycle, 'restart'>> & Observable<boolean>;
  datePicker: jest.Mocked<DialogDatePicker>;
  haptics: jest.Mocked<Haptics>;
  keyValueStorage: MemoryStorage;
  locale: jest.Mocked<Locale>;
  networkStatus: Observable<boolean>;
  pushGateway: FakePushGateway;
  tokenStorage: MemoryStorage;
}

export function createTestServices(): TestServices {
  const apiMock = createApiMock();
  const networkStatus = createObservable(true);
  networkStatus.subscribe(isOnline => {
    apiMock.isReachable = isOnline;
  });

  return {
    alarmPlayer: new FakeAlarmPlayer(),
    apiMock,
    appLifecycle: { ...createObservable(true), restart: jest.fn() },
    datePicker: { presentation: 'dialog', pickDateTime: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    httpTransport: apiMock.transport,
    keyValueStorage: new MemoryStorage(),
    locale: { getDeviceLanguages: jest.fn(() => ['en']), setLayoutDirection: jest.fn() },
    networkStatus,
    pushGateway: new FakePushGateway(),
    tokenStorage: new MemoryStorage(),
  };
}
