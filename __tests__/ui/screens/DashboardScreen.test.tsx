import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MockProblem } from '~dev/api/ApiMock';
import {
  createFleet,
  createSensorStatus,
  createSensorStatuses,
  getTimeMinutesAgo,
} from '~dev/api/fixtures/sensors';
import { mockSensorRoutes } from '~dev/api/handlers/sensor';
import { HOUR_MS } from '~/common/constants/time';
import { roomFilterChanged } from '~/features/Sensor/dashboardSlice';
import type { SensorStatus } from '~/features/Sensor/Sensor';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

function createServicesWith(sensors: SensorStatus[]): TestServices {
  const services = createTestServices();
  mockSensorRoutes(services.apiMock, sensors);
  return services;
}

/** FlashList recycles its views, so after a change their order is not the order on screen. */
function getCardNames(): string[] {
  return screen
    .queryAllByTestId('sensor-card')
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

async function createServicesWithCache(): Promise<TestServices> {
  const { services } = await renderApp();
  await screen.findByText('Door side');
  screen.unmount();
  return services;
}

describe('DashboardScreen', () => {
  it('lists the most urgent room and sensor first', async () => {
    await renderApp();
    expect(getCardNames()).toEqual([
      'Door side',
      'Back shelf',
      'Upper rack',
      'Lower rack',
      'Milk chiller',
    ]);
  });

  it('moves a site with a problem above the others', async () => {
    const sensors = [
      createSensorStatus(),
      createSensorStatus({ sensorId: 'sensor-2', roomId: 'room-3', state: 'caution' }),
    ];
    await renderApp({ services: createServicesWith(sensors) });
    const headings = screen.getAllByRole('heading', { name: /Warehouse|Depot/ });
    expect(headings[0]).toHaveTextContent('Harbour Depot');
  });

  it('reads a card as one sentence', async () => {
    await renderApp();
    const name = 'Door side, Danger, 10.4 °C, Humidity 58%, Battery 82%, Signal 4 of 4, 1 min ago';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts the sensors in each state', async () => {
    await renderApp();
    expect(screen.getAllByRole('checkbox').map(tile => tile.props.accessibilityLabel)).toEqual([
      'Danger: 1',
      'Caution: 1',
      'Not reporting: 1',
      'Normal: 2',
    ]);
  });

  it('shows a sensor that has never reported without values', async () => {
    const values = { temperature: null, humidity: null, battery: null, lastReadingAt: null };
    await renderApp({
      services: createServicesWith([createSensorStatus({ ...values, state: 'offline' })]),
    });
    const name = 'Door side, Not reporting, Signal 0 of 4, No readings yet';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows an operator the badge of an expired subscription', async () => {
    const services = createServicesWith([
      createSensorStatus({ subscriptionEndDate: '2020-01-01' }),
    ]);
    await renderApp({ services, role: 'operator' });
    expect(screen.getByText('Subscription expired')).toBeOnTheScreen();
  });

  it.each([
    ['ahead', -HOUR_MS],
    ['behind', HOUR_MS],
  ])("shows the true state and age when the phone's clock is an hour %s", async (_, offsetMs) => {
    const services = createTestServices();
    const serverNow = Date.now() + offsetMs;
    const sensor = createSensorStatus({ lastReadingAt: getTimeMinutesAgo(5.5, serverNow) });
    services.apiMock.on('get', '/sensors/status', () => createFleet([sensor], serverNow));
    await renderApp({ services });
    expect(screen.getByRole('button', { name: /Normal.* [56] min ago$/ })).toBeOnTheScreen();
  });

  it('shows new values after a pull to refresh', async () => {
    const { services } = await renderApp();
    mockSensorRoutes(services.apiMock, [createSensorStatus({ temperature: 3.3 })]);
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(await screen.findByText('3.3')).toBeOnTheScreen();
  });

  it('opens Sensor Detail from a card', async () => {
    await renderApp();
    await pressByRole('button', /^Door side/);
    expect(screen.getByText(/^Above 8 °C for/)).toBeOnTheScreen();
  });

  it('offers an operator neither Overview nor the customer filter', async () => {
    await renderApp({ role: 'operator' });
    expect(screen.queryByRole('button', { name: /Overview|Customer/ })).toBeNull();
  });

  it('shows the Arabic count of sensors in its plural form', async () => {
    await renderApp({ language: 'ar' });
    expect(screen.getByText(/^5 حساسات · آخر تحديث/)).toBeOnTheScreen();
  });
});

describe('DashboardScreen filters', () => {
  it('offers no site filter to a user with one site', async () => {
    const services = createTestServices();
    const fleet = createFleet([createSensorStatus()]);
    const sites = fleet.sites.slice(0, 1);
    const rooms = fleet.rooms.filter(({ siteId }) => siteId === sites[0]?.id);
    services.apiMock.on('get', '/sensors/status', () => ({ ...fleet, sites, rooms }));
    await renderApp({ role: 'operator', services });
    await screen.findByTestId('sensor-card');
    expect(screen.queryByRole('button', { name: /^Site/ })).toBeNull();
  });

  it('filters by the state of a pressed tile', async () => {
    await renderApp();
    await pressByRole('checkbox', 'Caution: 1');
    expect(getCardNames()).toEqual(['Back shelf']);
  });

  it('clears the state filter on a second press', async () => {
    await renderApp();
    await pressByRole('checkbox', 'Caution: 1');
    await pressByRole('checkbox', 'Caution: 1');
    expect(getCardNames()).toHaveLength(createSensorStatuses().length);
  });

  it('filters the cards by site', async () => {
    await renderApp();
    await pressByRole('button', 'Site: All sites');
    await pressByRole('radio', /Harbour Depot/);
    expect(getCardNames()).toEqual(['Milk chiller']);
  });

  it('counts only the sensors of the chosen site', async () => {
    await renderApp();
    await pressByRole('button', 'Site: All sites');
    await pressByRole('radio', /Harbour Depot/);
    expect(screen.getByRole('checkbox', { name: 'Danger: 0' })).toBeOnTheScreen();
  });

  it('lets an owner filter by customer', async () => {
    await renderApp({ role: 'owner' });
    await pressByRole('button', 'Customer: All customers');
    await pressByRole('radio', 'Oasis Foods');
    expect(getCardNames()).toEqual(['Milk chiller']);
  });

  it('filters the cards by room', async () => {
    const { store } = await renderApp();
    await act(async () => store.dispatch(roomFilterChanged('room-2')));
    expect(getCardNames().sort()).toEqual(['Lower rack', 'Upper rack']);
  });

  it('clears the room filter with its chip', async () => {
    const { store } = await renderApp();
    await act(async () => store.dispatch(roomFilterChanged('room-2')));
    await pressByRole('button', 'Clear the room filter: Plasma freezer');
    expect(getCardNames()).toHaveLength(createSensorStatuses().length);
  });

  it.each([
    ['name and room', 'plasma lower', 'Lower rack'],
    ['IMEI', '643805', 'Milk chiller'],
  ])('searches by %s', async (_field, query, expectedName) => {
    await renderApp();
    await pressByRole('button', 'Search sensors');
    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), query));
    expect(getCardNames()).toEqual([expectedName]);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderApp({ services: createServicesWith([createSensorStatus()]) });
    await pressByRole('checkbox', 'Danger: 0');
    await pressByRole('button', 'Clear filters');
    expect(getCardNames()).toEqual(['Door side']);
  });
});

describe('DashboardScreen without fresh data', () => {
  it('shows a skeleton during the first load', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/sensors/status', 'pending');
    await renderApp({ services });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that no sensors are assigned', async () => {
    await renderApp({ services: createServicesWith([]) });
    expect(screen.getByText('No sensors assigned to you.')).toBeOnTheScreen();
  });

  it('loads the sensors on a retry after an error', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/sensors/status', new MockProblem(500, 'internal_error'));
    await renderApp({ services });
    mockSensorRoutes(services.apiMock);
    await pressByRole('button', 'Try again');
    expect(await screen.findByText('Door side')).toBeOnTheScreen();
  });

  it('opens from the cache before the server answers', async () => {
    const services = await createServicesWithCache();
    services.apiMock.fail('get', '/sensors/status', 'pending');
    await renderApp({ services });
    expect(await screen.findByText('Door side')).toBeOnTheScreen();
  });

  it('shows the cache with "Last updated" after a timeout', async () => {
    const services = await createServicesWithCache();
    services.apiMock.fail('get', '/sensors/status', 'timeout');
    await renderApp({ services });
    expect(await screen.findByText(/^Last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Door side')).toBeOnTheScreen();
  });

  it('shows "Last updated" only while the network is down', async () => {
    const { services } = await renderApp();
    await act(async () => services.networkStatus.setValue(false));
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    await act(async () => services.networkStatus.setValue(true));
    expect(screen.queryByText(/^Last updated/)).toBeNull();
  });
});
