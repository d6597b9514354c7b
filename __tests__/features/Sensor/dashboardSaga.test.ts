import { createAlertPush } from '~dev/api/fixtures/pushes';
import { createFleet, createSensorStatus, getTimeMinutesAgo } from '~dev/api/fixtures/sensors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/common/constants/time';
import { pushReceived } from '~/features/Alarm/alarmSlice';
import { selectStateCounts } from '~/features/Sensor/dashboardSelectors';
import { dashboardVisibilityChanged } from '~/features/Sensor/dashboardSlice';
import { sparklineHidden, sparklineShown } from '~/features/Sensor/sparklineSlice';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { startStore, type TestApp } from '~tests/support/startStore';

async function openDashboard(services = createTestServices()): Promise<TestApp> {
  const app = await startStore({ services });
  app.store.dispatch(dashboardVisibilityChanged(true));
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function countRefreshes({ apiMock }: TestServices): number {
  return apiMock.getRequests('get', '/sensors/status').length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the Dashboard refresh', () => {
  it('runs on opening and then every 60 s', async () => {
    const { services } = await openDashboard();
    await jest.advanceTimersByTimeAsync(150 * SECOND_MS);
    expect(countRefreshes(services)).toBe(3);
  });

  it('stops while another screen is visible', async () => {
    const { store, services } = await openDashboard();
    store.dispatch(dashboardVisibilityChanged(false));
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(countRefreshes(services)).toBe(1);
  });

  it('stops in the background', async () => {
    const { services } = await openDashboard();
    services.appLifecycle.setValue(false);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(countRefreshes(services)).toBe(1);
  });

  it('runs at once on returning to the foreground', async () => {
    const { services } = await openDashboard();
    services.appLifecycle.setValue(false);
    services.appLifecycle.setValue(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(countRefreshes(services)).toBe(2);
  });

  it('runs once for a burst of pushes', async () => {
    const { store, services } = await openDashboard();
    for (let index = 0; index < 20; index++)
      store.dispatch(pushReceived(createAlertPush('warning')));
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(countRefreshes(services)).toBe(2);
  });
});

describe('"not reporting" between refreshes', () => {
  it('starts when the deadline passes while the server is unreachable', async () => {
    const services = createTestServices();
    const sensor = createSensorStatus({ lastReadingAt: getTimeMinutesAgo(29.5) });
    services.apiMock.on('get', '/sensors/status', () => createFleet([sensor]));
    const { store } = await openDashboard(services);
    services.networkStatus.setValue(false);

    await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
    expect(selectStateCounts(store.getState()).offline).toBe(0);
    await jest.advanceTimersByTimeAsync(20 * SECOND_MS);
    expect(selectStateCounts(store.getState()).offline).toBe(1);
  });

  it('starts for an old cache within 3 s when the server does not answer', async () => {
    const services = createTestServices();
    services.apiMock.on('get', '/sensors/status', () => createFleet([createSensorStatus()]));
    await openDashboard(services);
    jest.setSystemTime(Date.now() + HOUR_MS);
    services.apiMock.fail('get', '/sensors/status', 'pending');
    const { store } = await openDashboard(services);

    await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

    expect(selectStateCounts(store.getState())).toMatchObject({ normal: 0, offline: 1 });
  });

  it.each([
    ['ahead', -HOUR_MS],
    ['behind', HOUR_MS],
  ])("follows the server's clock when the phone's is an hour %s", async (_skew, offsetMs) => {
    const services = createTestServices();
    const serverNow = Date.now() + offsetMs;
    const sensors = [1, 29.9].map(ageMin =>
      createSensorStatus({
        sensorId: `${ageMin}`,
        lastReadingAt: getTimeMinutesAgo(ageMin, serverNow),
      })
    );
    services.apiMock.on('get', '/sensors/status', () => createFleet(sensors, serverNow));
    const { store } = await openDashboard(services);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(selectStateCounts(store.getState())).toMatchObject({ normal: 1, offline: 1 });
  });
});

describe('sparklines', () => {
  it('are requested together, and only for cards that stay visible', async () => {
    const { store, services } = await openDashboard();
    ['sensor-1', 'sensor-2', 'sensor-3'].forEach(id => store.dispatch(sparklineShown(id)));
    store.dispatch(sparklineHidden('sensor-1'));
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(services.apiMock.getRequests('get', '/sensors/sparklines')).toMatchObject([
      { query: { sensorIds: 'sensor-2,sensor-3' } },
    ]);
  });

  it('are not requested again by the next refresh', async () => {
    const { store, services } = await openDashboard();
    store.dispatch(sparklineShown('sensor-1'));
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(services.apiMock.getRequests('get', '/sensors/sparklines')).toHaveLength(1);
  });
});
