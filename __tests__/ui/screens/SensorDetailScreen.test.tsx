import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createHistory } from '~dev/api/fixtures/history';
import {
  createSensorDetail,
  createSensorStatus,
  getTimeMinutesAgo,
} from '~dev/api/fixtures/sensors';
import { mockSensorRoutes } from '~dev/api/handlers/sensor';
import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { parsePeriod } from '~/features/History/History';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import type { LaunchOptions, TestApp } from '~tests/support/startStore';

function renderSensor(options: LaunchOptions = {}, sensorId = 'sensor-1'): Promise<TestApp> {
  return renderApp({ ...options, route: { name: 'SensorDetail', params: { sensorId } } });
}

function getLastHistoryQuery({ apiMock }: TestServices): { resolution: string; lengthMs: number } {
  const request = apiMock.getRequests('get', '/sensors/{id}/history').at(-1);
  if (!request) throw new Error('No history was requested');
  const { from, to } = parsePeriod(request.query);
  return { resolution: request.query.resolution, lengthMs: to - from };
}

async function pickCustomStart(services: TestServices, start: Date): Promise<void> {
  await pressByRole('radio', 'Custom');
  services.datePicker.pickDateTime.mockResolvedValue(start);
  await pressByRole('button', /^From:/);
}

describe('SensorDetailScreen', () => {
  it.each([
    ['sensor-1', /^Above 8 °C for 5[123] min$/],
    ['sensor-2', 'Close to the 8 °C limit'],
    ['sensor-3', /^No reading for 2 h [456] min$/],
    ['sensor-4', 'Within limits'],
  ])('explains the state of %s as %s', async (sensorId, text) => {
    await renderSensor({}, sensorId);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the temperature and humidity limits', async () => {
    const services = createTestServices();
    mockSensorRoutes(services.apiMock, [createSensorStatus({ humMin: 35, humMax: 60 })]);
    await renderSensor({ services });
    expect(screen.getByLabelText('Limits: 2 to 8 °C')).toBeOnTheScreen();
    expect(screen.getByText('35 to 60%')).toBeOnTheScreen();
  });

  it('shows the IMEI', async () => {
    await renderSensor();
    expect(screen.getByText('356938035643801')).toBeOnTheScreen();
  });

  it('does not round a temperature of 8.04 °C to its limit', async () => {
    const services = createTestServices();
    mockSensorRoutes(services.apiMock, [createSensorStatus({ temperature: 8.04 })]);
    await renderSensor({ services });
    expect(screen.getByLabelText('8.04 °C')).toBeOnTheScreen();
  });

  it('warns that an alarm would reach nobody', async () => {
    const services = createTestServices();
    services.apiMock.on('get', '/sensors/{id}', () =>
      createSensorDetail(undefined, { hasAlarmRecipient: false })
    );
    await renderSensor({ services });
    expect(screen.getByText('An alarm would reach nobody')).toBeOnTheScreen();
  });

  it.each(['Create report', 'Report on this sensor'])(
    'opens Reports with the sensor chosen from "%s"',
    async buttonName => {
      await renderSensor({}, 'sensor-2');
      await pressByRole('button', buttonName);
      expect(await screen.findByRole('button', { name: 'Sensors: Back shelf' })).toBeOnTheScreen();
    }
  );

  it('shows "Not available" for a sensor outside the scope', async () => {
    await renderSensor({}, 'sensor-of-another-customer');
    expect(screen.getByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });

  it('keeps a sensor that has left the scope hidden when the network fails', async () => {
    const { services } = await renderSensor();
    services.apiMock.fail('get', '/sensors/{id}', new MockProblem(404, 'not_found'));
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    await act(async () => services.networkStatus.setValue(false));

    expect(screen.queryByLabelText(/^Limits/)).toBeNull();
  });

  it("shows the newest reading after the phone's clock was set back", async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);
    const { services } = await renderApp();
    const warmSensor = createSensorStatus({ temperature: 12, lastReadingAt: getTimeMinutesAgo(0) });
    clock.mockRestore();
    services.apiMock.on('get', '/sensors/{id}', () => createSensorDetail(warmSensor));

    await pressByRole('button', /^Door side/);

    expect(screen.getByLabelText('12.0 °C')).toBeOnTheScreen();
  });

  it('shows a skeleton during the first load', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/sensors/{id}', 'pending');
    await renderSensor({ services });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it("shows the Dashboard's values before the server answers", async () => {
    const { services } = await renderApp();
    services.apiMock.fail('get', '/sensors/{id}', 'pending');
    await pressByRole('button', /^Door side/);
    expect(screen.getByLabelText('Limits: 2 to 8 °C')).toBeOnTheScreen();
  });
});

describe('SensorDetailScreen charts', () => {
  it('summarises the temperature and humidity charts in words', async () => {
    await renderSensor();
    expect(screen.getAllByRole('img').map(chart => chart.props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Temperature chart.*Lowest 4\.0\s°C, average 5\.0\s°C, highest 6\.0/),
      expect.stringMatching(/^Humidity chart.*Lowest 55%/),
    ]);
  });

  it.each([
    ['24 h', 'reading', 1],
    ['7 d', 'hour', 7],
    ['30 d', 'hour', 30],
  ])('requests %s at the resolution "%s"', async (label, resolution, dayCount) => {
    const { services } = await renderSensor();
    await pressByRole('radio', label);
    expect(getLastHistoryQuery(services)).toEqual({ resolution, lengthMs: dayCount * DAY_MS });
  });

  it('requests a custom period', async () => {
    const { services } = await renderSensor();
    await pickCustomStart(services, new Date(Date.now() - 3 * HOUR_MS));
    await pressByRole('button', 'Show');
    expect(Math.round(getLastHistoryQuery(services).lengthMs / HOUR_MS)).toBe(3);
  });

  it('refuses a custom period of over 366 days', async () => {
    const { services } = await renderSensor();
    await pickCustomStart(services, new Date(Date.now() - 400 * DAY_MS));
    expect(screen.getByText('Choose a period of at most 366 days.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show' })).toBeDisabled();
  });

  it('says when the period has no readings', async () => {
    const services = createTestServices();
    services.apiMock.on('get', '/sensors/{id}/history', ({ query }) =>
      createHistory([], parsePeriod(query))
    );
    await renderSensor({ services });
    expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
  });

  it('loads the chart on a retry after an error', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/sensors/{id}/history', new MockProblem(500, 'internal_error'));
    await renderSensor({ services });
    mockSensorRoutes(services.apiMock);
    await pressByRole('button', 'Try again');
    expect(await screen.findByRole('img', { name: /^Temperature chart/ })).toBeOnTheScreen();
  });
});

describe('SensorDetailScreen readings', () => {
  it('pages to older readings', async () => {
    await renderSensor();
    await pressByRole('button', 'Older readings');
    expect(await screen.findByText('16 to 30 of 288')).toBeOnTheScreen();
  });

  it('marks readings beyond a limit', async () => {
    const services = createTestServices();
    mockSensorRoutes(services.apiMock, [createSensorStatus({ tempMax: 5 })]);
    await renderSensor({ services });
    const markedRows = screen.getAllByRole('listitem', { name: /above the limit/ });
    expect(markedRows).toEqual(screen.getAllByRole('listitem', { name: /6\.0 °C/ }));
  });
});

describe('SensorDetailScreen offline', () => {
  async function restartOffline(): Promise<void> {
    const { services } = await renderSensor();
    screen.unmount();
    await act(async () => services.networkStatus.setValue(false));
    await renderSensor({ services });
  }

  it('shows the cached 24 h chart with "Last updated"', async () => {
    await restartOffline();
    expect(await screen.findByRole('img', { name: /^Temperature chart/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('pages through the cached readings', async () => {
    await restartOffline();
    await pressByRole('button', 'Older readings');
    expect(await screen.findByText('16 to 30 of 288')).toBeOnTheScreen();
  });

  it('says that a longer range needs a connection', async () => {
    await restartOffline();
    await pressByRole('radio', '7 d');
    expect(screen.getByText('Could not load the chart')).toBeOnTheScreen();
  });
});
