import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createSubscription } from '~dev/api/fixtures/subscriptions';
import { mockSubscriptionRoutes } from '~dev/api/handlers/subscription';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

const tab = { name: 'Subscriptions' } as const;

function getPlanNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /Delta Pharma/ })
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

async function renderSubscriptions(remainingDaysByPlan: Record<string, number>): Promise<void> {
  const services = createTestServices();
  mockSubscriptionRoutes(
    services.apiMock,
    Object.entries(remainingDaysByPlan).map(([plan, days]) => createSubscription(plan, days))
  );
  await renderApp({ tab, services });
}

describe('SubscriptionsScreen', () => {
  it.each([
    [31, /^Basic, Active, .* Ends .*, 31 days left$/],
    [20, /^Basic, Expiring soon, .* 20 days left$/],
    [0, /^Basic, Expiring soon, .* Last day today$/],
    [-1, /^Basic, Expired, .* Ended .*, 1 day ago$/],
  ])('describes a subscription with %d remaining days', async (remainingDays, name) => {
    await renderSubscriptions({ Basic: remainingDays });
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('lists expiring, then expired, then active subscriptions, nearest date first', async () => {
    await renderSubscriptions({ Old: -90, Lapsed: -2, Soon: 5, Later: 25, Current: 100 });
    expect(getPlanNames()).toEqual(['Soon', 'Later', 'Lapsed', 'Old', 'Current']);
  });

  it.each([
    ['owner', /^Delta Pharma/],
    ['manager', /^Basic/],
  ] as const)('starts a card for the %s with %s', async (role, title) => {
    const services = createTestServices();
    mockSubscriptionRoutes(services.apiMock, [createSubscription('Basic', 100)]);
    await renderApp({ tab, role, services });
    expect(screen.getByRole('button', { name: /^Basic/ })).toHaveTextContent(title);
  });

  it('filters by status', async () => {
    await renderSubscriptions({ Lapsed: -2, Soon: 5, Current: 100 });
    await pressByRole('radio', 'Expired');
    expect(getPlanNames()).toEqual(['Lapsed']);
  });

  it('offers to show all when no subscription has the filtered status', async () => {
    await renderSubscriptions({ Current: 100 });
    await pressByRole('radio', 'Expired');
    await pressByRole('button', 'Show all');
    expect(getPlanNames()).toEqual(['Current']);
  });

  it('shows the empty state', async () => {
    await renderSubscriptions({});
    expect(screen.getByRole('heading', { name: 'No subscriptions yet' })).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/subscriptions', 'pending');
    await renderApp({ tab, services });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/subscriptions', new MockProblem(500, 'internal_error'));
    await renderApp({ tab, services });
    mockSubscriptionRoutes(services.apiMock);
    await pressByRole('button', 'Try again');
    expect(await screen.findByText('Premium')).toBeOnTheScreen();
  });

  it('shows the cached list with "Last updated" after an offline restart', async () => {
    const { services } = await renderApp({ tab });
    screen.unmount();
    services.networkStatus.setValue(false);
    await renderApp({ tab, services });
    expect(await screen.findByText(/^Last updated /)).toBeOnTheScreen();
    expect(getPlanNames()).toEqual(['Standard', 'Basic', 'Premium']);
  });

  it('removes "Last updated" on reconnect', async () => {
    const { services } = await renderApp({ tab });
    act(() => services.networkStatus.setValue(false));
    await screen.findByText(/^Last updated /);
    await act(async () => services.networkStatus.setValue(true));
    expect(screen.queryByText(/^Last updated /)).toBeNull();
  });

  it('reloads on pull to refresh', async () => {
    const { services } = await renderApp({ tab });
    mockSubscriptionRoutes(services.apiMock, [createSubscription('Renewed', 365)]);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('Renewed')).toBeOnTheScreen();
  });

  it('opens the detail of a subscription', async () => {
    await renderApp({ tab });
    await pressByRole('button', /^Standard/);
    expect(await screen.findByRole('heading', { name: 'Covered sensors' })).toBeOnTheScreen();
  });

  it('uses the Arabic dual for two remaining days', async () => {
    const services = createTestServices();
    mockSubscriptionRoutes(services.apiMock, [createSubscription('Basic', 2)]);
    await renderApp({ tab, services, language: 'ar' });
    expect(await screen.findByText('بقي يومان')).toBeOnTheScreen();
  });
});
