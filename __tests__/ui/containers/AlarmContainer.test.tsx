import { act, screen } from '@testing-library/react-native';

import { createAlertPush } from '~dev/api/fixtures/pushes';
import { MOCK_PASSWORD, USERS } from '~dev/api/fixtures/users';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import type { PushData } from '~/common/services/PushGateway';
import { signInRequested } from '~/features/Auth/authSlice';
import { navigationRef } from '~/ui/containers/navigationRef';

const CRITICAL_PUSH = createAlertPush('critical');
const ALERT_ROUTE = { name: 'AlertDetail', params: { alertId: 'alert-critical' } } as const;

let services: TestServices;

async function deliverPush(data: PushData): Promise<void> {
  await act(() => services.pushGateway.emitMessage(data));
}

function listStackRouteNames(): string[] | undefined {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

beforeEach(() => {
  services = createTestServices();
});

describe('the ringing view', () => {
  it('does not appear for a warning', async () => {
    await renderApp({ services });
    await deliverPush(createAlertPush('warning'));
    expect(screen.queryByText('Stop and open alert')).toBeNull();
  });

  it('gives way to the alert when its button is pressed', async () => {
    await renderApp({ services });
    await deliverPush(CRITICAL_PUSH);
    await pressByRole('button', 'Stop and open alert');
    expect(navigationRef.getCurrentRoute()).toMatchObject(ALERT_ROUTE);
    expect(screen.queryByText('Stop and open alert')).toBeNull();
  });

  it('opens the Alerts tab for several alarms', async () => {
    await renderApp({ services, route: { name: 'MuteSettings' } });
    await deliverPush(CRITICAL_PUSH);
    await deliverPush(createAlertPush('offline'));
    await pressByRole('button', 'Stop and open alerts (2)');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Alerts');
  });

  it('adds no screen for the alert that is already shown', async () => {
    await renderApp({ services, route: ALERT_ROUTE });
    await deliverPush(CRITICAL_PUSH);
    await pressByRole('button', 'Stop and open alert');
    expect(listStackRouteNames()).toEqual(['Tabs', 'AlertDetail']);
  });

  it('hides a dialog that would cover the opened alert', async () => {
    await renderApp({ services, tab: { name: 'Settings' } });
    await pressByRole('button', 'Sign out');
    await deliverPush(CRITICAL_PUSH);
    await pressByRole('button', 'Stop and open alert');
    expect(screen.queryByText('Cancel', { includeHiddenElements: true })).toBeNull();
  });

  it("keeps another alert's screen underneath", async () => {
    await renderApp({ services, route: ALERT_ROUTE });
    await deliverPush(createAlertPush('offline'));
    await pressByRole('button', 'Stop and open alert');
    expect(listStackRouteNames()).toEqual(['Tabs', 'AlertDetail', 'AlertDetail']);
  });
});

describe('an opened notification', () => {
  it('shows its alert after a cold start', async () => {
    services.pushGateway.openNotification(CRITICAL_PUSH);
    await renderApp({ services });
    expect(navigationRef.getCurrentRoute()).toMatchObject(ALERT_ROUTE);
  });

  it('shows its alert once a signed-out user has signed in', async () => {
    services.pushGateway.openNotification(CRITICAL_PUSH);
    const { store } = await renderApp({ services, role: null });
    await act(async () => {
      store.dispatch(signInRequested({ email: USERS.manager.email, password: MOCK_PASSWORD }));
    });
    expect(listStackRouteNames()).toEqual(['Tabs', 'AlertDetail']);
  });

  it('shows "Not available" for an alert that is out of scope', async () => {
    await renderApp({ services });
    const push = createAlertPush('critical', { alertId: 'alert-out-of-scope' });
    await act(async () => services.pushGateway.openNotification(push));
    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
