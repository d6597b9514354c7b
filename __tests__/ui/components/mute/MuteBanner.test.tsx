import { act, screen } from '@testing-library/react-native';

import { createMuteFixture } from '~dev/api/fixtures/mutes';
import { mockMuteRoutes } from '~dev/api/handlers/mute';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';
import { MINUTE_MS } from '~/common/constants/time';
import type { Mute } from '~/features/Mute/Mute';
import { muteCancelRequested } from '~/features/Mute/muteSlice';

function renderDashboard(mutes: Mute[]): Promise<TestApp> {
  const services = createTestServices();
  mockMuteRoutes(services.apiMock, mutes);
  return renderApp({ services });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 13, 23, 58) }));
afterEach(() => jest.useRealTimers());

describe("the Dashboard's mute banner", () => {
  it.each([
    ['alarms', 'Alarms muted until 23:59'],
    ['notifications', 'Notifications muted until 23:59'],
  ] as const)('says until when %s are muted', async (kind, text) => {
    await renderDashboard([createMuteFixture({ kind })]);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('covers both kinds with one banner', async () => {
    const notificationMute = createMuteFixture({ id: 'mute-2', kind: 'notifications' });
    await renderDashboard([createMuteFixture({ kind: 'alarms' }), notificationMute]);
    expect(screen.getAllByText(/muted until/)).toHaveLength(2);
    expect(screen.getAllByRole('button', { name: 'Change' })).toHaveLength(1);
  });

  it('names the latest end of overlapping mutes', async () => {
    const until = new Date(2027, 0, 17, 8).toISOString();
    await renderDashboard([createMuteFixture(), createMuteFixture({ id: 'mute-2', until })]);
    expect(screen.getByText(/muted until/)).toHaveTextContent(/17 Jan, 08:00/);
  });

  it('disappears when the mute ends', async () => {
    await renderDashboard([createMuteFixture()]);
    await act(() => jest.advanceTimersByTimeAsync(3 * MINUTE_MS));
    expect(screen.queryByText(/muted until/)).toBeNull();
  });

  it('stays while the cancellation has not reached the server', async () => {
    const { services, store } = await renderDashboard([createMuteFixture()]);
    services.apiMock.fail('delete', '/mutes/{id}', 'network');
    await act(async () => void store.dispatch(muteCancelRequested(['mute-1'])));
    expect(screen.getByText(/your phone stays silent/)).toBeOnTheScreen();
  });

  it('opens Mute Settings', async () => {
    await renderDashboard([createMuteFixture()]);
    await pressByRole('button', 'Change');
    expect(screen.getByRole('switch', { name: /Mute alarms/ })).toBeChecked();
  });
});
