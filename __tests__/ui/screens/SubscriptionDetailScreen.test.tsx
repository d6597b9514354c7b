import { fireEvent, screen } from '@testing-library/react-native';

import { createCoveredSensor, createSubscription } from '~dev/api/fixtures/subscriptions';
import { mockSubscriptionRoutes } from '~dev/api/handlers/subscription';
import { createTestServices } from '~tests/support/createTestServices';
import { renderApp } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';

const route = {
  name: 'SubscriptionDetail',
  params: { subscriptionId: 'subscription-standard' },
} as const;

function renderDetail(changes: Partial<ReturnType<typeof createSubscription>>): Promise<TestApp> {
  const services = createTestServices();
  mockSubscriptionRoutes(services.apiMock, [{ ...createSubscription('Standard', 20), ...changes }]);
  return renderApp({ route, services });
}

describe('SubscriptionDetailScreen', () => {
  it('shows the start and end dates', async () => {
    await renderDetail({ startDate: '2025-02-01', endDate: '2026-01-31' });
    expect(screen.getByLabelText('Start date: 1 Feb 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText('End date: 31 Jan 2026')).toBeOnTheScreen();
  });

  it("lists a covered sensor's name, site, room, IMEI and model", async () => {
    await renderApp({ route });
    const name =
      'Shelf 1, Central Warehouse, Vaccine cold room, IMEI 356938035643801, Model FL-200';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('says that alarms continue for an expired subscription', async () => {
    await renderDetail({ startDate: '2025-02-01', endDate: '2026-01-31' });
    expect(screen.getByText(/Monitoring and alarms carry on/)).toBeOnTheScreen();
  });

  it('finds a sensor by part of its IMEI', async () => {
    await renderDetail({ sensors: [1, 2, 3, 4, 5].map(createCoveredSensor) });
    fireEvent.changeText(screen.getByRole('searchbox'), '643804');
    expect(screen.getByRole('button', { name: /^Shelf \d, / })).toHaveTextContent(/Shelf 4/);
  });

  it('shows the empty state when no sensor is covered', async () => {
    await renderDetail({ sensors: [], sensorCount: 0 });
    expect(screen.getByRole('heading', { name: 'No sensors covered' })).toBeOnTheScreen();
  });

  it('shows the cached sensors after an offline restart', async () => {
    const { services } = await renderApp({ route });
    screen.unmount();
    services.networkStatus.setValue(false);
    await renderApp({ route, services });
    expect(await screen.findByText('356938035643801')).toBeOnTheScreen();
  });

  it('replaces cached data with "Not available" once it is out of scope', async () => {
    const { services } = await renderApp({ route });
    screen.unmount();
    mockSubscriptionRoutes(services.apiMock, []);
    await renderApp({ route, services });
    expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });

  it('does not show an out-of-scope subscription after an offline restart', async () => {
    const { services } = await renderApp({ route });
    screen.unmount();
    mockSubscriptionRoutes(services.apiMock, []);
    await renderApp({ route, services });
    screen.unmount();
    services.networkStatus.setValue(false);
    await renderApp({ route, services });
    expect(await screen.findByRole('heading', { name: 'Could not load this' })).toBeOnTheScreen();
  });
});
