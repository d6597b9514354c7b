import { createLargeFleet } from '~dev/api/fixtures/largeFleet';
import { createSensorStatuses } from '~dev/api/fixtures/sensors';
import { fleetRequested, selectFleet, selectFleetRequest } from '~/features/Sensor/sensorSlice';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { flushPromises } from '~tests/support/flushPromises';
import { silenceConsole } from '~tests/support/silenceConsole';
import { startStore, waitForState } from '~tests/support/startStore';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const ANDROID_DEFAULT_DATABASE_LIMIT_BYTES = 6_000_000;

const FIXTURE_SENSOR_COUNT = createSensorStatuses().length;

/** Launches the app, refreshes the fleet and kills the app. Returns the number of sensors it had. */
async function runApp(services: TestServices): Promise<number> {
  const { store, stopSagas } = await startStore({ services, role: 'owner' });
  store.dispatch(fleetRequested());
  await waitForState(store, state => !selectFleetRequest(state).isLoading);
  await flushPromises();
  stopSagas();
  return selectFleet(store.getState())?.items.length ?? 0;
}

function runAppOffline(services: TestServices): Promise<number> {
  services.networkStatus.setValue(false);
  return runApp(services);
}

beforeEach(() => silenceConsole('warn'));

describe('a corrupt fleet cache', () => {
  async function createServicesWithCorruptCache(): Promise<TestServices> {
    const services = createTestServices();
    await runApp(services);
    const { items } = services.keyValueStorage;
    for (const [key, json] of items) {
      if (key.includes(':fleet:')) items.set(key, json.slice(0, json.length / 2));
    }
    return services;
  }

  it('counts as missing at an offline launch', async () => {
    expect(await runAppOffline(await createServicesWithCorruptCache())).toBe(0);
  });

  it('is replaced by the next refresh', async () => {
    const services = await createServicesWithCorruptCache();
    await runApp(services);
    expect(await runAppOffline(services)).toBe(FIXTURE_SENSOR_COUNT);
  });
});

describe('a full storage', () => {
  it('does not prevent a refresh of the fleet', async () => {
    const services = createTestServices();
    services.keyValueStorage.capacity = 0;
    expect(await runApp(services)).toBe(FIXTURE_SENSOR_COUNT);
  });
});

describe("the cache of an owner's 5,000 sensors with Arabic names", () => {
  const services = createTestServices();

  function getRowSizes(): number[] {
    return [...services.keyValueStorage.items.values()].map(row => Buffer.byteLength(row));
  }

  beforeAll(async () => {
    const fleet = createLargeFleet(5000);
    const items = fleet.items.map((sensor, index) => ({
      ...sensor,
      name: `حساس غرفة تبريد اللقاحات ${index}`,
    }));
    services.apiMock.on('get', '/sensors/status', () => ({ ...fleet, items }));
    await runApp(services);
  });

  it("fits Android's limit for one row", () => {
    expect(Math.max(...getRowSizes())).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  it("fits Android's default limit for the database", () => {
    const totalSize = getRowSizes().reduce((sum, size) => sum + size);
    expect(totalSize).toBeLessThan(ANDROID_DEFAULT_DATABASE_LIMIT_BYTES);
  });

  it('restores every sensor at an offline launch', async () => {
    expect(await runAppOffline(services)).toBe(5000);
  });
});
