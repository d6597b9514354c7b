import type { ApiMock } from '~dev/api/ApiMock';
import { createApiMock } from '~dev/api/createApiMock';
import { FakePushGateway } from '~dev/FakePushGateway';
import { createObservable, type Observable } from '~dev/services/createObservable';
import { FakeAlarmPlayer } from '~dev/services/FakeAlarmPlayer';
import { MemoryDocuments } from '~dev/services/MemoryDocuments';
import { MemoryStorage } from '~dev/services/MemoryStorage';
import type { AppLifecycle } from '~/common/services/AppLifecycle';
import type { DialogDatePicker } from '~/common/services/DatePicker';
import type { Haptics } from '~/common/services/Haptics';
import type { Locale } from '~/common/services/Locale';
import type { PdfViewerProps } from '~/common/services/PdfViewer';
import type { Services } from '~/common/services/Services';

/** The stand-ins, with the handles that control and inspect them. */
export interface TestServices extends Services {
  alarmPlayer: FakeAlarmPlayer;
  apiMock: ApiMock;
  appLifecycle: jest.Mocked<Pick<AppLifecycle, 'restart'>> & Observable<boolean>;
  datePicker: jest.Mocked<DialogDatePicker>;
  files: MemoryDocuments;
  haptics: jest.Mocked<Haptics>;
  keyValueStorage: MemoryStorage;
  locale: jest.Mocked<Locale>;
  networkStatus: Observable<boolean>;
  PdfViewer: jest.Mock<null, [PdfViewerProps]>;
  printer: MemoryDocuments;
  pushGateway: FakePushGateway;
  sharing: MemoryDocuments;
  tokenStorage: MemoryStorage;
}

export function createTestServices(): TestServices {
  const apiMock = createApiMock();
  const documents = new MemoryDocuments();
  const networkStatus = createObservable(true);
  networkStatus.subscribe(isOnline => {
    apiMock.isReachable = isOnline;
  });

  return {
    alarmPlayer: new FakeAlarmPlayer(),
    apiMock,
    appLifecycle: { ...createObservable(true), restart: jest.fn() },
    datePicker: { presentation: 'dialog', pickDateTime: jest.fn() },
    files: documents,
    fontReader: documents,
    haptics: { playFeedback: jest.fn() },
    httpTransport: apiMock.transport,
    keyValueStorage: new MemoryStorage(),
    locale: { getDeviceLanguages: jest.fn(() => ['en']), setLayoutDirection: jest.fn() },
    networkStatus,
    PdfViewer: jest.fn((_: PdfViewerProps) => null),
    printer: documents,
    pushGateway: new FakePushGateway(),
    sharing: documents,
    tokenStorage: new MemoryStorage(),
  };
}
