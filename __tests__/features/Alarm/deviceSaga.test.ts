import { MockProblem } from '~dev/api/ApiMock';
import { mockAlarmRoutes } from '~dev/api/handlers/alarm';
import { advanceTime } from '~tests/support/alarms';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { silenceConsole } from '~tests/support/silenceConsole';
import { startStore, type TestApp } from '~tests/support/startStore';
import type { ApiSchema } from '~/common/api/ApiClient';
import { REQUEST_TIMEOUT_MS } from '~/common/api/sendHttpRequest';
import { FIRST_RETRY_DELAY_MS } from '~/features/Alarm/deviceSaga';
import { selectAlarmProblem } from '~/features/Alarm/deviceSlice';
import { selectAuthStatus, signOutRequested } from '~/features/Auth/authSlice';
import { languageChanged } from '~/features/Settings/settingsSlice';

const SERVER_ERROR = new MockProblem(500, 'internal_error');

let services: TestServices;

async function launchApp(): Promise<TestApp & { stopSagas: () => void }> {
  const app = await startStore({ services });
  await advanceTime();
  return app;
}

function listRegistrations(): ApiSchema<'DeviceRegistration'>[] {
  return services.apiMock.getRequests('post', '/devices').map(({ body }) => body);
}

async function returnToApp(): Promise<void> {
  services.appLifecycle.setValue(false);
  services.appLifecycle.setValue(true);
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  silenceConsole('warn');
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

describe('device registration', () => {
  it('sends the token, platform, language and time zone after sign-in', async () => {
    await launchApp();
    expect(listRegistrations().at(-1)).toEqual({
      token: 'fake-push-token',
      platform: 'android',
      locale: 'en',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      allowsCriticalAlerts: false,
      apnsEnvironment: 'production',
    });
  });

  it('requests no token until the channels exist', async () => {
    services.pushGateway.configureChannels = () => new Promise(() => {});
    await launchApp();
    expect(listRegistrations()).toEqual([]);
  });

  it('does not wait for the answer to the permission prompt', async () => {
    services.pushGateway.requestPermission = () => new Promise(() => {});
    await launchApp();
    expect(listRegistrations()).not.toEqual([]);
  });

  it('sends a changed token', async () => {
    await launchApp();
    services.pushGateway.changeToken('rotated-token');
    await advanceTime();
    expect(listRegistrations().at(-1)?.token).toBe('rotated-token');
  });

  it('sends a changed language', async () => {
    (await launchApp()).store.dispatch(languageChanged('ar'));
    await advanceTime();
    expect(listRegistrations().at(-1)?.locale).toBe('ar');
  });

  it('renames the channels in a changed language', async () => {
    (await launchApp()).store.dispatch(languageChanged('ar'));
    await advanceTime();
    expect(services.pushGateway.channelNames?.alarms).toBe('الإنذارات');
  });

  it('is repeated once on a return to the app', async () => {
    await launchApp();
    const initialCount = listRegistrations().length;
    await returnToApp();
    expect(listRegistrations()).toHaveLength(initialCount + 1);
  });

  it('is undone at sign-out, even when its reply was lost', async () => {
    services.apiMock.fail('post', '/devices', 'timeout');
    (await launchApp()).store.dispatch(signOutRequested());
    await advanceTime();
    expect(services.apiMock.getRequests('post', '/auth/logout')).toMatchObject([
      { body: { deviceToken: 'fake-push-token' } },
    ]);
  });
});

describe('a failed registration', () => {
  it('leaves the user signed in', async () => {
    services.pushGateway.token = null;
    expect(selectAuthStatus((await launchApp()).store.getState())).toBe('signedIn');
  });

  it('is reported when the provider refuses a token', async () => {
    services.pushGateway.token = null;
    expect(selectAlarmProblem((await launchApp()).store.getState())).toBe('unregistered');
  });

  it('is reported when the provider never answers', async () => {
    services.pushGateway.register = () => new Promise(() => {});
    const { store } = await launchApp();
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(selectAlarmProblem(store.getState())).toBe('unregistered');
  });

  it('is reported when the server has only the previous token', async () => {
    const { store } = await launchApp();
    services.apiMock.fail('post', '/devices', SERVER_ERROR);
    services.pushGateway.changeToken('rotated-token');
    await advanceTime();
    expect(selectAlarmProblem(store.getState())).toBe('unregistered');
  });

  it('is not reported when a registered phone launches offline', async () => {
    (await launchApp()).stopSagas();
    services.networkStatus.setValue(false);
    expect(selectAlarmProblem((await launchApp()).store.getState())).toBeNull();
  });

  it('is reported when the provider refuses a token for a registered phone that is online', async () => {
    const { store } = await launchApp();
    services.pushGateway.token = null;
    await returnToApp();
    expect(selectAlarmProblem(store.getState())).toBe('unregistered');
  });

  it('is not reported when the provider gives no token to a registered phone that is offline', async () => {
    const { store } = await launchApp();
    services.networkStatus.setValue(false);
    services.pushGateway.token = null;
    await returnToApp();
    expect(selectAlarmProblem(store.getState())).toBeNull();
  });

  it('is retried until the server accepts it', async () => {
    services.apiMock.fail('post', '/devices', SERVER_ERROR);
    const { store } = await launchApp();
    await advanceTime(FIRST_RETRY_DELAY_MS);
    expect(selectAlarmProblem(store.getState())).toBe('unregistered');
    mockAlarmRoutes(services.apiMock);
    await advanceTime(2 * FIRST_RETRY_DELAY_MS);
    expect(selectAlarmProblem(store.getState())).toBeNull();
  });

  it('is retried at once on reconnection', async () => {
    services.networkStatus.setValue(false);
    const { store } = await launchApp();
    expect(selectAlarmProblem(store.getState())).toBe('unregistered');
    services.networkStatus.setValue(true);
    await advanceTime();
    expect(selectAlarmProblem(store.getState())).toBeNull();
  });
});

describe('the notification permission', () => {
  it('is checked again on a return to the app', async () => {
    const { store } = await launchApp();
    services.pushGateway.permission = 'silenced';
    await returnToApp();
    expect(selectAlarmProblem(store.getState())).toBe('silenced');
  });

  it('is requested once per launch', async () => {
    services.pushGateway.permission = 'denied';
    await launchApp();
    await returnToApp();
    expect(services.pushGateway.permissionRequestCount).toBe(1);
  });
});
