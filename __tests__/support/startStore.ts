import { createSessionFixture, USERS } from '~dev/api/fixtures/users';
import type { Language } from '~/common/translations/languages';
import { selectIsRestored } from '~/features/Auth/authSlice';
import type { UserRole } from '~/features/Auth/Session';
import { writeStoredSession } from '~/features/Auth/sessionStorage';
import { createAppStore, type AppStore } from '~/store/createAppStore';
import type { RootState } from '~/store/rootReducer';

import { createTestServices, type TestServices } from './createTestServices';

export interface LaunchOptions {
  /** Whose session is stored before the launch. Null leaves the token storage as it is. */
  role?: UserRole | null;
  language?: Language;
  /** Pass the services of an earlier launch to simulate a restart. */
  services?: TestServices;
}

export interface TestApp {
  store: AppStore;
  services: TestServices;
}

/** Prepares the device's storage, and creates a store whose sagas have not started. */
export async function prepareLaunch({
  role = 'manager',
  language,
  services = createTestServices(),
}: LaunchOptions): Promise<TestApp> {
  if (language) services.locale.getDeviceLanguages.mockReturnValue([language]);
  if (role) {
    const session = createSessionFixture(USERS[role]);
    await writeStoredSession(services.tokenStorage, { session, isSignOutPending: false });
  }
  return { store: createAppStore(services), services };
}

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (): void => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

const runningSagaStoppers: (() => void)[] = [];

afterEach(() => runningSagaStoppers.splice(0).forEach(stopSagas => stopSagas()));

/** Runs the real store and sagas without a UI, until `stopSagas` or the end of the test. */
export async function startStore(
  options: LaunchOptions = {}
): Promise<TestApp & { stopSagas: () => void }> {
  const { store, services } = await prepareLaunch(options);
  const stopSagas = store.startSagas();
  runningSagaStoppers.push(stopSagas);
  await waitForState(store, selectIsRestored);
  return { store, services, stopSagas };
}
