import { act, fireEvent, screen } from '@testing-library/react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createAlert, createAlerts } from '~dev/api/fixtures/alerts';
import { createMuteFixture } from '~dev/api/fixtures/mutes';
import { createAlertPush } from '~dev/api/fixtures/pushes';
import { mockAlertRoutes } from '~dev/api/handlers/alert';
import { mockMuteRoutes } from '~dev/api/handlers/mute';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';

function renderAlerts(alerts = createAlerts(), services = createTestServices()): Promise<TestApp> {
  mockAlertRoutes(services.apiMock, alerts);
  return renderApp({ services, tab: { name: 'Alerts' } });
}

function renderFailingAlerts(failure: MockProblem | 'pending'): Promise<TestApp> {
  const services = createTestServices();
  services.apiMock.fail('get', '/alerts', failure);
  return renderApp({ services, tab: { name: 'Alerts' } });
}

async function restartOffline(): Promise<void> {
  const { services } = await renderAlerts();
  screen.unmount();
  services.networkStatus.setValue(false);
  await renderApp({ services, tab: { name: 'Alerts' } });
}

describe('AlertsScreen', () => {
  it('shows the sensor, severity and value of an alert', async () => {
    await renderAlerts();
    const name = /^Door side, Critical, 8.3\s°C, above 8\s°C/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the open count on the tab', async () => {
    await renderAlerts();
    expect(screen.getByRole('tab', { name: /^Alerts.*3/ })).toBeOnTheScreen();
  });

  it('filters by severity', async () => {
    await renderAlerts();
    await pressByRole('radio', 'Offline');
    expect(screen.getByText('Upper rack')).toBeOnTheScreen();
    expect(screen.queryByText('Door side')).toBeNull();
  });

  it('filters by status', async () => {
    const resolved = createAlert({ id: 'past', status: 'resolved', sensor: { name: 'Aisle 2' } });
    await renderAlerts([...createAlerts(), resolved]);
    await pressByRole('radio', 'Resolved');
    expect(screen.getByText('Aisle 2')).toBeOnTheScreen();
    expect(screen.queryByText('Door side')).toBeNull();
  });

  it('says who acknowledged an alert', async () => {
    await renderAlerts([
      createAlert({ status: 'acknowledged', acknowledgedByName: 'Night shift' }),
    ]);
    await pressByRole('radio', 'Acknowledged');
    expect(screen.getByText(/^Acknowledged by .Night shift/)).toBeOnTheScreen();
  });

  it('says that alarms are muted', async () => {
    const services = createTestServices();
    mockMuteRoutes(services.apiMock, [createMuteFixture()]);
    await renderAlerts([], services);
    expect(screen.getByText(/^Alarms muted until/)).toBeOnTheScreen();
  });

  it('tags a muted alert', async () => {
    await renderAlerts([createAlert({ muted: true })]);
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });

  it('tags a resolved critical alert that has no note', async () => {
    await renderAlerts([createAlert({ status: 'resolved' })]);
    await pressByRole('radio', 'Resolved');
    expect(screen.getByText('Needs a note')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const alerts = Array.from({ length: 51 }, (_, index) => createAlert({ id: `alert-${index}` }));
    const { services } = await renderAlerts(alerts);
    await act(async () =>
      fireEvent(screen.getByRole('heading', { name: /Today|Yesterday/ }), 'endReached')
    );
    expect(services.apiMock.getRequests('get', '/alerts').at(-1)?.query).toEqual({
      status: 'open',
      page: 2,
    });
  });

  it('shows a new alert when its push arrives', async () => {
    const alerts: ReturnType<typeof createAlerts> = [];
    const { services } = await renderAlerts(alerts);
    alerts.push(...createAlerts());
    await act(async () => void services.pushGateway.emitMessage(createAlertPush('warning')));
    expect(await screen.findByText('Back shelf')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderAlerts([]);
    expect(screen.getByText('No open alerts')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderFailingAlerts('pending');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the list on retry after an error', async () => {
    const { services } = await renderFailingAlerts(new MockProblem(500, 'internal_error'));
    mockAlertRoutes(services.apiMock);
    await pressByRole('button', 'Try again');
    expect(screen.getByText('Door side')).toBeOnTheScreen();
  });

  it('shows the cached alerts and their age when offline', async () => {
    await restartOffline();
    expect(screen.getByText('Door side')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('filters the cached alerts by severity when offline', async () => {
    await restartOffline();
    await pressByRole('radio', 'Warning');
    expect(screen.getByText('Back shelf')).toBeOnTheScreen();
    expect(screen.queryByText('Door side')).toBeNull();
  });
});
