import { waitFor } from '@testing-library/react-native';

import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import {
  selectAuth,
  selectAuthStatus,
  selectUser,
  signInRequested,
  signOutRequested,
} from '~/features/Auth/authSlice';
import type { UserRole } from '~/features/Auth/Session';
import { readStoredSession } from '~/features/Auth/sessionStorage';
import { overviewSlice } from '~/features/Overview/overviewSlice';
import type { AppStore } from '~/store/createAppStore';
import { MockProblem } from '~dev/api/ApiMock';
import { createSessionFixture, MOCK_PASSWORD, USERS } from '~dev/api/fixtures/users';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { flushPromises } from '~tests/support/flushPromises';
import { silenceConsole } from '~tests/support/silenceConsole';
import { startStore, waitForState, type TestApp } from '~tests/support/startStore';

const INVALID_TOKEN = new MockProblem(401, 'invalid_token');

function signIn(store: AppStore, role: UserRole): Promise<void> {
  store.dispatch(signInRequested({ email: USERS[role].email, password: MOCK_PASSWORD }));
  return waitForState(store, state => selectAuthStatus(state) === 'signedIn');
}

function waitForSignOut(store: AppStore): Promise<void> {
  return waitForState(store, state => selectAuthStatus(state) === 'signedOut');
}

function signOut(store: AppStore): Promise<void> {
  store.dispatch(signOutRequested());
  return waitForSignOut(store);
}

function loadOverview(store: AppStore): Promise<void> {
  store.dispatch(overviewSlice.requested({ id: SINGLETON_ID }));
  return waitForState(store, state => !overviewSlice.selectRequest(state, SINGLETON_ID).isLoading);
}

async function startRegisteredStore(): Promise<TestApp & { stopSagas: () => void }> {
  const app = await startStore();
  await waitFor(async () => {
    const stored = await readStoredSession(app.services.tokenStorage);
    expect(stored?.session.deviceToken).toBeDefined();
  });
  return app;
}

function expireAccessToken({ apiMock }: TestServices): void {
  apiMock.on('get', '/overview', ({ accessToken }) => {
    if (accessToken !== 'rotated-access') throw INVALID_TOKEN;
    return { items: [] };
  });
  apiMock.on('post', '/auth/refresh', () => ({
    accessToken: 'rotated-access',
    refreshToken: 'rotated-refresh',
    user: { ...USERS.manager, role: 'owner' as const },
  }));
}

beforeEach(() => silenceConsole('warn'));

describe('launch', () => {
  it('restores the session of an earlier sign-in while offline', async () => {
    const { store, services, stopSagas } = await startStore({ role: null });
    await signIn(store, 'operator');
    stopSagas();
    services.networkStatus.setValue(false);
    const restarted = await startStore({ role: null, services });
    expect(selectUser(restarted.store.getState())?.id).toBe(USERS.operator.id);
  });

  it('is signed out when the token storage is unreadable', async () => {
    const services = createTestServices();
    jest.spyOn(services.tokenStorage, 'getItem').mockRejectedValue(new Error('Keystore error'));
    const { store } = await startStore({ services });
    expect(selectAuthStatus(store.getState())).toBe('signedOut');
  });
});

describe('token refresh', () => {
  it('stores the rotated refresh token', async () => {
    const { store, services } = await startStore();
    expireAccessToken(services);
    await loadOverview(store);
    const stored = await readStoredSession(services.tokenStorage);
    expect(stored?.session.refreshToken).toBe('rotated-refresh');
  });

  it('applies a changed role', async () => {
    const { store, services } = await startStore();
    expireAccessToken(services);
    await loadOverview(store);
    expect(selectUser(store.getState())?.role).toBe('owner');
  });

  it.each(['network', 'timeout', new MockProblem(503, 'service_unavailable')] as const)(
    'stays signed in when the refresh fails with %s',
    async failure => {
      const { store, services } = await startStore();
      expireAccessToken(services);
      services.apiMock.fail('post', '/auth/refresh', failure);
      await loadOverview(store);
      expect(selectAuthStatus(store.getState())).toBe('signedIn');
      expect(await readStoredSession(services.tokenStorage)).not.toBeNull();
    }
  );

  it.each([INVALID_TOKEN, new MockProblem(403, 'account_disabled')])(
    'signs out with the cause when the server answers $code',
    async problem => {
      const { store, services } = await startStore();
      services.apiMock.fail('get', '/overview', problem);
      services.apiMock.fail('post', '/auth/refresh', problem);
      await loadOverview(store);
      await waitForSignOut(store);
      expect(selectAuth(store.getState()).signInError?.code).toBe(problem.code);
    }
  );

  it('leaves the device registered when the session expires', async () => {
    const { store, services } = await startRegisteredStore();
    expireAccessToken(services);
    services.apiMock.fail('post', '/auth/refresh', INVALID_TOKEN);
    await loadOverview(store);
    await waitForSignOut(store);
    expect(services.apiMock.getRequests('post', '/auth/logout')).toEqual([]);
  });

  it("never retries one user's request with the next user's token", async () => {
    const { store, services } = await startStore();
    let refuseRequest!: (problem: MockProblem) => void;
    const response = new Promise<never>((_resolve, reject) => (refuseRequest = reject));
    const getTokens = (): unknown[] =>
      services.apiMock.getRequests('get', '/overview').map(({ accessToken }) => accessToken);
    services.apiMock.on('get', '/overview', () => response);
    void loadOverview(store);
    await waitFor(() => expect(getTokens()).toHaveLength(1));
    await signOut(store);
    await signIn(store, 'owner');

    refuseRequest(INVALID_TOKEN);

    const { accessToken } = createSessionFixture(USERS.manager);
    await waitFor(() => expect(getTokens()).toEqual([accessToken, accessToken]));
    expect((await readStoredSession(services.tokenStorage))?.session.user.role).toBe('owner');
  });
});

describe('sign-out', () => {
  it('unregisters the device', async () => {
    const { store, services } = await startRegisteredStore();
    await signOut(store);
    expect(services.apiMock.getRequests('post', '/auth/logout')).toMatchObject([
      { body: { deviceToken: services.pushGateway.token } },
    ]);
  });

  it('removes the tokens', async () => {
    const { store, services } = await startStore();
    await signOut(store);
    expect(await services.tokenStorage.getAllKeys()).toEqual([]);
  });

  it("resets the user's slices", async () => {
    const { store } = await startStore();
    await loadOverview(store);
    await signOut(store);
    expect(store.getState().overview).toEqual({});
  });

  it('clears the cache', async () => {
    const { store, services } = await startStore();
    await loadOverview(store);
    await signOut(store);
    const keys = await services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.startsWith('cache:'))).toEqual([]);
  });

  it('keeps durable data', async () => {
    const { store, services } = await startStore();
    await services.keyValueStorage.setItem('durable:user-manager:notes', '{}');
    await signOut(store);
    expect(await services.keyValueStorage.getAllKeys()).toContain('durable:user-manager:notes');
  });

  it("cancels the user's sagas", async () => {
    const { store, services } = await startStore();
    await signOut(store);
    store.dispatch(overviewSlice.requested({ id: SINGLETON_ID }));
    await signIn(store, 'owner');
    expect(services.apiMock.getRequests('get', '/overview')).toEqual([]);
  });
});

describe('sign-out while offline', () => {
  async function signOutOffline(): ReturnType<typeof startRegisteredStore> {
    const app = await startRegisteredStore();
    app.services.networkStatus.setValue(false);
    await signOut(app.store);
    return app;
  }

  it('is marked as pending', async () => {
    const { store } = await signOutOffline();
    expect(selectAuth(store.getState()).isSignOutPending).toBe(true);
  });

  it('is sent on reconnect', async () => {
    const { store, services } = await signOutOffline();
    const revokeSession = jest.fn();
    services.apiMock.on('post', '/auth/logout', revokeSession);
    await flushPromises();
    services.networkStatus.setValue(true);
    await waitForState(store, state => !selectAuth(state).isSignOutPending);
    expect(revokeSession).toHaveBeenCalledTimes(1);
  });

  it('is sent at the next launch, which stays signed out', async () => {
    const { services, stopSagas } = await signOutOffline();
    stopSagas();
    services.networkStatus.setValue(true);
    const { store } = await startStore({ role: null, services });
    await waitFor(async () => expect(await services.tokenStorage.getAllKeys()).toEqual([]));
    expect(selectAuthStatus(store.getState())).toBe('signedOut');
  });

  it('is not sent once a new session has started', async () => {
    const { store, services } = await signOutOffline();
    services.apiMock.fail('post', '/auth/logout', 'network');
    services.networkStatus.setValue(true);
    await signIn(store, 'manager');
    const attemptCount = services.apiMock.getRequests('post', '/auth/logout').length;

    services.appLifecycle.setValue(false);
    services.appLifecycle.setValue(true);
    await loadOverview(store);

    expect(services.apiMock.getRequests('post', '/auth/logout')).toHaveLength(attemptCount);
  });
});
