import { MockProblem } from '~dev/api/ApiMock';
import { createHistory } from '~dev/api/fixtures/history';
import { createTestServices } from '~tests/support/createTestServices';
import { silenceConsole } from '~tests/support/silenceConsole';
import { startStore, waitForState, type TestApp } from '~tests/support/startStore';
import { DAY_MS } from '~/common/constants/time';
import { parsePeriod } from '~/features/History/History';
import {
  generationDismissed,
  reportRequested,
  selectGeneration,
  type Generation,
} from '~/features/Report/generationSlice';
import { selectPastReports } from '~/features/Report/pastReportsSlice';
import type { ReportOptions } from '~/features/Report/Report';

const SENSOR_IDS = ['sensor-1', 'sensor-2', 'sensor-3', 'sensor-4'];

function requestReport({ store }: TestApp, overrides: Partial<ReportOptions> = {}): void {
  store.dispatch(
    reportRequested({
      sensorIds: ['sensor-1'],
      period: { from: Date.now() - DAY_MS, to: Date.now() },
      includeChart: true,
      includeAlerts: true,
      isDailyOnly: false,
      isFromCache: false,
      ...overrides,
    })
  );
}

async function generateReport(
  app: TestApp,
  overrides?: Partial<ReportOptions>
): Promise<Generation> {
  requestReport(app, overrides);
  await waitForState(app.store, state => selectGeneration(state).status !== 'running');
  return selectGeneration(app.store.getState());
}

async function listPastReports({ store }: TestApp): Promise<unknown[] | null> {
  await waitForState(store, state => selectPastReports(state).items !== null);
  return selectPastReports(store.getState()).items;
}

/** A year of generated readings would only slow the tests down. */
async function startStoreWithoutReadings(): Promise<TestApp> {
  const app = await startStore();
  app.services.apiMock.on('get', '/sensors/{id}/history', ({ query }) =>
    createHistory([], parsePeriod(query))
  );
  return app;
}

const getYear = (): ReportOptions['period'] => ({
  from: Date.now() - 366 * DAY_MS,
  to: Date.now(),
});

afterEach(() => jest.restoreAllMocks());

it('stores a PDF and a CSV', async () => {
  const app = await startStore();

  await generateReport(app);

  expect([...app.services.files.textByUri.keys()]).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\/reports\/.+\/Frostline_Door-side_.+\.pdf$/),
    expect.stringMatching(/\.csv$/),
  ]);
});

it('ends a period that reaches into the future now', async () => {
  const app = await startStore();

  await generateReport(app, { period: { from: Date.now() - DAY_MS, to: Date.now() + DAY_MS } });

  const [request] = app.services.apiMock.getRequests('get', '/sensors/{id}/history');
  expect(Date.parse(request?.query.to ?? '')).toBeLessThanOrEqual(Date.now());
});

it.each(['/sensors/{id}/history', '/sensors/{id}/readings', '/alerts'] as const)(
  'makes no report when %s fails',
  async path => {
    const app = await startStore();
    app.services.apiMock.fail('get', path, new MockProblem(500, 'internal_error'));

    expect(await generateReport(app)).toMatchObject({ error: { code: 'internal_error' } });
    expect(app.services.files.textByUri.size).toBe(0);
  }
);

it('makes no report when one of its sensors is out of scope', async () => {
  const app = await startStore();

  const generation = await generateReport(app, { sensorIds: ['sensor-1', 'sensor-unknown'] });

  expect(generation).toMatchObject({ status: 'failed', error: { code: 'not_found' } });
});

it('leaves no files behind when the list of reports cannot be stored', async () => {
  silenceConsole('warn');
  const app = await startStore();
  app.services.keyValueStorage.capacity = 0;

  expect(await generateReport(app)).toMatchObject({ status: 'failed', error: null });
  expect(app.services.files.textByUri.size).toBe(0);
});

it('stores only the second report when the first is cancelled while it is printed', async () => {
  const app = await startStore();
  jest.spyOn(app.services.printer, 'printToFile').mockImplementationOnce(async () => {
    await Promise.resolve();
    app.store.dispatch(generationDismissed());
    return 'file:///cache/cancelled.pdf';
  });
  await generateReport(app);

  await generateReport(app, { sensorIds: ['sensor-2'] });

  expect(await listPastReports(app)).toEqual([expect.objectContaining({ title: 'Back shelf' })]);
});

describe('the limit on table rows', () => {
  it('allows 3 sensors for 366 days', async () => {
    const options = { sensorIds: SENSOR_IDS.slice(0, 3), period: getYear() };

    const generation = await generateReport(await startStoreWithoutReadings(), options);

    expect(generation.status).toBe('completed');
  });

  it('refuses 4 sensors for 366 days before it loads any history', async () => {
    const app = await startStore();

    const generation = await generateReport(app, { sensorIds: SENSOR_IDS, period: getYear() });

    expect(generation.status).toBe('tooLarge');
    expect(app.services.apiMock.getRequests('get', '/sensors/{id}/history')).toEqual([]);
  });

  it("uses the server's count of readings for a period of up to 7 days", async () => {
    const app = await startStore();
    const page = { items: [], page: 1, pageSize: 1, totalCount: 30_001 };
    app.services.apiMock.on('get', '/sensors/{id}/readings', () => page);

    expect(await generateReport(app)).toMatchObject({ status: 'tooLarge', rowCount: 30_001 });
  });

  it('does not apply to daily rows, which need only daily buckets', async () => {
    const app = await startStoreWithoutReadings();

    await generateReport(app, { sensorIds: SENSOR_IDS, period: getYear(), isDailyOnly: true });

    const requests = app.services.apiMock.getRequests('get', '/sensors/{id}/history');
    expect(requests.map(({ query }) => query.resolution)).toEqual(['day', 'day', 'day', 'day']);
  });
});

describe('after a restart', () => {
  it.each([
    ['manager', 1],
    ['operator', 0],
  ] as const)("the %s sees %i of the manager's reports", async (role, expectedCount) => {
    const services = createTestServices();
    const firstLaunch = await startStore({ services, role: 'manager' });
    await generateReport(firstLaunch);
    firstLaunch.stopSagas();

    expect(await listPastReports(await startStore({ services, role }))).toHaveLength(expectedCount);
  });
});
