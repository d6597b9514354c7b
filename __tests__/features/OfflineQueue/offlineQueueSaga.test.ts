import type { RootState } from '~/store/rootReducer';
import { MockProblem } from '~dev/api/ApiMock';
import { createAlerts } from '~dev/api/fixtures/alerts';
import { mockAlertRoutes } from '~dev/api/handlers/alert';
import { createTestServices } from '~tests/support/createTestServices';
import { silenceConsole } from '~tests/support/silenceConsole';
import { startStore, waitForState, type TestApp } from '~tests/support/startStore';
import { responseSubmitted, selectUnsavedResponse } from '~/features/Alert/alertResponseSlice';
import { selectUser } from '~/features/Auth/authSlice';
import {
  refusedRequestDiscarded,
  refusedRequestRetried,
  selectPendingRequests,
  selectRefusedRequests,
} from '~/features/OfflineQueue/offlineQueueSlice';
import { MAX_QUEUE_LENGTH } from '~/features/OfflineQueue/queueStorage';

const ALERT_ID = 'alert-critical';
const NOTE_ROUTE = '/alerts/{id}/actions';

function countQueueItems({ offlineQueue }: RootState): number {
  return offlineQueue.items.length;
}

interface OfflineApp extends TestApp {
  alerts: ReturnType<typeof createAlerts>;
  getStoredNotes: () => string[];
  stopSagas: () => void;
}

async function startOffline(): Promise<OfflineApp> {
  const services = createTestServices();
  const alerts = createAlerts();
  mockAlertRoutes(services.apiMock, alerts);
  services.networkStatus.setValue(false);
  const getStoredNotes = (): string[] =>
    alerts.flatMap(alert => alert.actions).map(({ note }) => note);
  return { ...(await startStore({ services })), alerts, getStoredNotes };
}

async function saveNote({ store }: TestApp, note: string, alertId = ALERT_ID): Promise<void> {
  store.dispatch(responseSubmitted({ kind: 'note', alertId, note }));
  await waitForState(store, state => selectUnsavedResponse(state, alertId)?.hasFailed !== false);
}

async function sendQueue({ store, services }: TestApp): Promise<void> {
  services.networkStatus.setValue(true);
  await waitForState(store, state => selectPendingRequests(state).length === 0);
}

async function restartApp(app: OfflineApp, expectedCount: number): Promise<TestApp> {
  app.stopSagas();
  const restartedApp = await startStore({ services: app.services });
  await waitForState(restartedApp.store, state => countQueueItems(state) === expectedCount);
  return restartedApp;
}

function getRefusedId({ store }: TestApp): string {
  return selectRefusedRequests(store.getState())[0]?.id ?? '';
}

describe('offline queue', () => {
  it('has a note on disk when it confirms it', async () => {
    const app = await startOffline();
    await saveNote(app, 'Closed the door');
    expect([...app.services.keyValueStorage.items.values()].join()).toContain('Closed the door');
  });

  it('sends requests in the order in which they were queued', async () => {
    const app = await startOffline();
    for (const note of ['First', 'Second', 'Third']) await saveNote(app, note);
    await sendQueue(app);
    expect(app.getStoredNotes()).toEqual(['First', 'Second', 'Third']);
  });

  it('sends a request that was queued before a restart', async () => {
    const app = await startOffline();
    await saveNote(app, 'Closed the door');
    await sendQueue(await restartApp(app, 1));
    expect(app.getStoredNotes()).toEqual(['Closed the door']);
  });

  it('keeps a request through an expired login and sends it after the next sign-in', async () => {
    const app = await startOffline();
    const { apiMock, networkStatus } = app.services;
    await saveNote(app, 'Closed the door');
    apiMock.fail('post', NOTE_ROUTE, new MockProblem(401, 'invalid_token'));
    apiMock.fail('post', '/auth/refresh', new MockProblem(401, 'invalid_token'));
    networkStatus.setValue(true);
    await waitForState(app.store, state => selectUser(state) === null);

    networkStatus.setValue(false);
    mockAlertRoutes(apiMock, app.alerts);
    await sendQueue(await restartApp(app, 1));

    expect(app.getStoredNotes()).toEqual(['Closed the door']);
  });

  it("does not send one user's request as another user", async () => {
    const app = await startOffline();
    await saveNote(app, 'Written by the manager');
    app.stopSagas();
    const operatorApp = await startStore({ services: app.services, role: 'operator' });
    await saveNote(operatorApp, 'Written by the operator');
    await sendQueue(operatorApp);
    expect(app.getStoredNotes()).toEqual(['Written by the operator']);
  });

  it('counts a repeated id as accepted', async () => {
    const app = await startOffline();
    app.services.apiMock.fail('post', NOTE_ROUTE, new MockProblem(409, 'duplicate_id'));
    await saveNote(app, 'Closed the door');
    await sendQueue(app);
    expect(countQueueItems(app.store.getState())).toBe(0);
  });

  it('sends a request again after a server error', async () => {
    const app = await startOffline();
    app.services.apiMock.on('post', NOTE_ROUTE, () => {
      mockAlertRoutes(app.services.apiMock, app.alerts);
      throw new MockProblem(503, 'service_unavailable');
    });
    await saveNote(app, 'Closed the door');
    await sendQueue(app);
    expect(app.getStoredNotes()).toEqual(['Closed the door']);
  });

  it('sends the requests behind one that the server refuses', async () => {
    const app = await startOffline();
    await saveNote(app, 'Out of scope', 'unknown-alert');
    await saveNote(app, 'Closed the door');
    await sendQueue(app);
    expect(app.getStoredNotes()).toEqual(['Closed the door']);
  });

  it('keeps a refused request and its text across a restart', async () => {
    const app = await startOffline();
    await saveNote(app, 'Out of scope', 'unknown-alert');
    await sendQueue(app);
    const { store } = await restartApp(app, 1);
    expect(selectRefusedRequests(store.getState())).toMatchObject([
      { refusalCode: 'not_found', request: { body: { note: 'Out of scope' } } },
    ]);
  });

  it('sends a refused request again when the user retries it', async () => {
    const app = await startOffline();
    app.services.apiMock.fail('post', NOTE_ROUTE, new MockProblem(404, 'not_found'));
    await saveNote(app, 'Closed the door');
    await sendQueue(app);
    mockAlertRoutes(app.services.apiMock, app.alerts);

    app.store.dispatch(refusedRequestRetried(getRefusedId(app)));

    await waitForState(app.store, state => countQueueItems(state) === 0);
    expect(app.getStoredNotes()).toEqual(['Closed the door']);
  });

  it('removes a refused request from disk when the user discards it', async () => {
    const app = await startOffline();
    await saveNote(app, 'Out of scope', 'unknown-alert');
    await sendQueue(app);

    app.store.dispatch(refusedRequestDiscarded(getRefusedId(app)));

    await waitForState(app.store, state => countQueueItems(state) === 0);
    expect([...app.services.keyValueStorage.items.values()].join()).not.toContain('Out of scope');
  });
});

describe('a full offline queue', () => {
  async function startWithFullQueue(): Promise<OfflineApp> {
    const app = await startOffline();
    for (let index = 0; index < MAX_QUEUE_LENGTH; index++) await saveNote(app, `Note ${index}`);
    return app;
  }

  it('refuses one more request', async () => {
    silenceConsole('warn');
    const app = await startWithFullQueue();
    await saveNote(app, 'Over the limit');
    expect(selectUnsavedResponse(app.store.getState(), ALERT_ID)?.hasFailed).toBe(true);
  });

  it('is sent whole after the app is killed', async () => {
    const app = await startWithFullQueue();
    await sendQueue(await restartApp(app, MAX_QUEUE_LENGTH));
    expect(app.getStoredNotes()).toEqual(
      Array.from({ length: MAX_QUEUE_LENGTH }, (_, index) => `Note ${index}`)
    );
  });
});
