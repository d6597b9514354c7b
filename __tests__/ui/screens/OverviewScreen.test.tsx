import { fireEvent, screen } from '@testing-library/react-native';

import { selectDashboardFilters } from '~/features/Sensor/dashboardSlice';
import { MockProblem } from '~dev/api/ApiMock';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

const OWNER_OVERVIEW = { role: 'owner', route: { name: 'Overview' } } as const;

describe('OverviewScreen', () => {
  it("states a customer's sites, sensors, danger and offline counts", async () => {
    await renderApp(OWNER_OVERVIEW);
    const name = 'Delta Pharma, 1 site, 6 sensors, Danger: 1, Not reporting: 2';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('filters customers by the search text', async () => {
    await renderApp(OWNER_OVERVIEW);
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search customers' }), 'oasis');
    expect(screen.getByRole('button', { name: /, \d sites?, / })).toHaveTextContent(/Oasis Foods/);
  });

  it('says when the search matches nothing', async () => {
    await renderApp(OWNER_OVERVIEW);
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search customers' }), 'unknown');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });

  it('drills down to a Dashboard filtered to the room', async () => {
    const { store } = await renderApp(OWNER_OVERVIEW);
    await pressByRole('button', /^Delta Pharma/);
    await pressByRole('button', /^Central Warehouse/);
    await pressByRole('button', /^Plasma freezer/);
    expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
    expect(selectDashboardFilters(store.getState()).roomId).toBe('room-2');
  });

  it("starts at the customer's sites for a manager", async () => {
    await renderApp({ ...OWNER_OVERVIEW, role: 'manager' });
    expect(screen.getByRole('button', { name: /^Central Warehouse, CW-01/ })).toBeOnTheScreen();
  });

  it('shows the empty state for a customer without sites', async () => {
    await renderApp(OWNER_OVERVIEW);
    await pressByRole('button', /^Oasis Foods/);
    expect(await screen.findByRole('heading', { name: 'No sites yet' })).toBeOnTheScreen();
  });

  it('shows "Not available" for a customer that the overview no longer has', async () => {
    await renderApp({
      role: 'owner',
      route: { name: 'OverviewCustomer', params: { customerId: 'unknown' } },
    });
    expect(screen.getByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });

  it('names the cause of a failed load', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/overview', new MockProblem(503, 'service_unavailable'));
    await renderApp({ ...OWNER_OVERVIEW, services });
    expect(screen.getByText(/The server is unavailable/)).toBeOnTheScreen();
  });

  it('shows the cached customers after an offline restart', async () => {
    const { services } = await renderApp(OWNER_OVERVIEW);
    screen.unmount();
    services.networkStatus.setValue(false);
    await renderApp({ ...OWNER_OVERVIEW, services });
    expect(await screen.findByRole('button', { name: /^Delta Pharma, 1 site/ })).toBeOnTheScreen();
  });
});
