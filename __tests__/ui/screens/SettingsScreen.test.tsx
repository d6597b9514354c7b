import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

const tab = { name: 'Settings' } as const;

function pressLastButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!));
}

describe('SettingsScreen', () => {
  it("shows the user's name, address and role", async () => {
    await renderApp({ tab, role: 'operator' });
    for (const text of ['Warehouse operator', 'operator@example.com', 'Operator']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens Mute settings', async () => {
    await renderApp({ tab });
    await pressByRole('button', /Mute settings/);
    expect(screen.getByRole('switch', { name: /Mute alarms/ })).toBeOnTheScreen();
  });

  it('translates the screen when Arabic is chosen', async () => {
    await renderApp({ tab });
    await pressByRole('radio', 'العربية');
    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  it('mirrors the root view when Arabic is chosen', async () => {
    await renderApp({ tab });
    await pressByRole('radio', 'العربية');
    expect(screen.root).toHaveStyle({ direction: 'rtl' });
  });

  it('counts the unsent actions in the sign-out confirmation', async () => {
    const { services } = await renderApp({
      tab,
      route: { name: 'AlertDetail', params: { alertId: 'alert-critical' } },
    });
    await act(async () => services.networkStatus.setValue(false));
    await pressByRole('button', 'Acknowledge');
    await pressByRole('button', 'Back');
    await pressByRole('button', 'Sign out');
    expect(screen.getByText(/1 action has not been sent yet/)).toBeOnTheScreen();
  });

  it('stays signed in when the sign-out is cancelled', async () => {
    const { services } = await renderApp({ tab });
    await pressLastButton('Sign out');
    await pressLastButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(services.apiMock.getRequests('post', '/auth/logout')).toEqual([]);
  });

  it('returns to Sign-in when the sign-out is confirmed', async () => {
    await renderApp({ tab });
    await pressLastButton('Sign out');
    await pressLastButton('Sign out');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('warns that alarms continue after a sign-out without a connection', async () => {
    const { services } = await renderApp({ tab });
    await act(async () => services.networkStatus.setValue(false));
    await pressLastButton('Sign out');
    await pressLastButton('Sign out');
    expect(await screen.findByText('This phone may still get alarms')).toBeOnTheScreen();
  });
});
