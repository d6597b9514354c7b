import { screen } from '@testing-library/react-native';

import { selectUser } from '~/features/Auth/authSlice';
import { selectLanguage } from '~/features/Settings/settingsSlice';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import { startStore } from '~tests/support/startStore';

// What version 1.0.0 left on users' phones. Never edit these literals: when a format changes,
// make the app convert them, and add the new format beside them.

const SESSION_JSON = `{"session":{
  "accessToken":"stored-access","refreshToken":"stored-refresh","deviceToken":"stored-device",
  "user":{"id":"user-manager","email":"manager@example.com","displayName":"Quality manager",
    "role":"manager","customerId":"customer-1"}},
  "isSignOutPending":false}`;

const PENDING_SIGN_OUT_JSON = SESSION_JSON.replace(':false}', ':true}');

const QUEUE_JSON = `{"version":1,"value":[
  {"id":"queued-1","queuedAt":1799582400000,"subject":"Door side","refusalCode":null,
    "request":{"method":"post","route":"/alerts/{id}/acknowledge","path":{"id":"alert-critical"}}},
  {"id":"queued-2","queuedAt":1799582460000,"subject":"Door side","refusalCode":null,
    "request":{"method":"post","route":"/alerts/{id}/actions","path":{"id":"alert-critical"},
      "body":{"id":"note-1","note":"Closed the door","createdAt":"2027-01-10T12:01:00.000Z"}}},
  {"id":"queued-3","queuedAt":1799582520000,"subject":"Back shelf","refusalCode":null,
    "request":{"method":"post","route":"/alerts/{id}/resolve","path":{"id":"alert-warning"}}},
  {"id":"queued-4","queuedAt":1799582580000,"subject":null,"refusalCode":null,
    "request":{"method":"post","route":"/mutes","body":{"id":"mute-new","kind":"alarms",
      "from":"2027-01-10T12:03:00.000Z","until":"2027-01-12T21:59:59.999Z"}}},
  {"id":"queued-5","queuedAt":1799582640000,"subject":null,"refusalCode":null,
    "request":{"method":"delete","route":"/mutes/{id}","path":{"id":"mute-old"}}},
  {"id":"queued-6","queuedAt":1799582700000,"subject":"Old probe","refusalCode":"not_found",
    "request":{"method":"post","route":"/alerts/{id}/actions","path":{"id":"alert-gone"},
      "body":{"id":"note-2","note":"Moved the stock","createdAt":"2027-01-10T12:05:00.000Z"}}}]}`;

const REPORTS_JSON = `{"version":1,"value":[
  {"id":"report-1","title":"Plasma freezer","sensorIds":["sensor-3","sensor-4"],
    "period":{"from":1798977600000,"to":1799582400000},"createdAt":1799582400000,
    "fileName":"Frostline_Plasma-freezer_2027-01-03_2027-01-10","sizeBytes":412000,
    "isFromCache":false}]}`;

const REPORT_PATH = 'reports/report-1/Frostline_Plasma-freezer_2027-01-03_2027-01-10';

let services: TestServices;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T13:00:00Z') });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

describe('the session of version 1.0.0', () => {
  it('keeps its user signed in', async () => {
    await services.tokenStorage.setItem('session.v1', SESSION_JSON);
    const { store } = await startStore({ services, role: null });
    expect(selectUser(store.getState())).toMatchObject({ id: 'user-manager', role: 'manager' });
  });

  it('completes a pending sign-out', async () => {
    await services.tokenStorage.setItem('session.v1', PENDING_SIGN_OUT_JSON);
    await renderApp({ services, role: null });
    expect(services.apiMock.getRequests('post', '/auth/logout')).toMatchObject([
      { body: { refreshToken: 'stored-refresh', deviceToken: 'stored-device' } },
    ]);
  });
});

describe('the language of version 1.0.0', () => {
  it('is restored', async () => {
    await services.keyValueStorage.setItem('settings:language', 'ar');
    const { store } = await startStore({ services, role: null });
    expect(selectLanguage(store.getState())).toBe('ar');
  });
});

describe('the offline queue of version 1.0.0', () => {
  beforeEach(() =>
    services.keyValueStorage.setItem('durable:user-manager:offlineQueue', QUEUE_JSON)
  );

  it.each([
    ['/alerts/{id}/acknowledge', { path: { id: 'alert-critical' } }],
    ['/alerts/{id}/resolve', { path: { id: 'alert-warning' } }],
    [
      '/alerts/{id}/actions',
      {
        path: { id: 'alert-critical' },
        body: { id: 'note-1', note: 'Closed the door', createdAt: '2027-01-10T12:01:00.000Z' },
      },
    ],
    ['/mutes', { body: { id: 'mute-new', until: '2027-01-12T21:59:59.999Z' } }],
  ] as const)('sends its POST %s once', async (route, expectedRequest) => {
    await renderApp({ services });
    expect(services.apiMock.getRequests('post', route)).toMatchObject([expectedRequest]);
  });

  it('sends its cancellation of a mute once', async () => {
    await renderApp({ services });
    expect(services.apiMock.getRequests('delete', '/mutes/{id}')).toMatchObject([
      { path: { id: 'mute-old' } },
    ]);
  });

  it('shows its mute as pending while offline', async () => {
    services.networkStatus.setValue(false);
    await renderApp({ services, route: { name: 'MuteSettings' } });
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('shows the text of its refused note', async () => {
    await renderApp({ services, tab: { name: 'Alerts' } });
    await pressByRole('button', 'Review');
    expect(screen.getByText('Moved the stock')).toBeOnTheScreen();
  });
});

describe('a report of version 1.0.0', () => {
  beforeEach(async () => {
    await services.keyValueStorage.setItem('durable:user-manager:reports', REPORTS_JSON);
    await services.files.writeText(`${REPORT_PATH}.pdf`, 'stored pdf');
    await services.files.writeText(`${REPORT_PATH}.csv`, 'stored csv');
    await renderApp({ services, tab: { name: 'Reports' } });
  });

  it('is listed with its period, sensor count and size', async () => {
    expect(
      await screen.findByText(/^\d+ to \d+ Jan 2027 · 2 sensors · 412\sKB$/)
    ).toBeOnTheScreen();
  });

  it.each([
    ['Share', 'stored pdf'],
    ['Share as CSV', 'stored csv'],
  ])('opens its stored file for "%s"', async (buttonName, text) => {
    await pressByRole('button', /^Plasma freezer/);
    await pressByRole('button', buttonName);
    expect(services.sharing.sharedFiles).toMatchObject([{ text }]);
  });
});
