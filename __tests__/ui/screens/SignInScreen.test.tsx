import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { DISABLED_EMAIL, MOCK_PASSWORD, USERS } from '~dev/api/fixtures/users';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

async function submitCredentials(email: string, password: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText('E-mail'), email));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Password'), password));
  await pressByRole('button', 'Sign in');
}

describe('SignInScreen', () => {
  it('opens the tabs after valid credentials', async () => {
    await renderApp({ role: null });
    await submitCredentials(USERS.operator.email, MOCK_PASSWORD);
    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('trims the e-mail address and not the password', async () => {
    const { services } = await renderApp({ role: null });
    await submitCredentials(' name@example.com ', ' secret ');
    expect(services.apiMock.getRequests('post', '/auth/login')).toMatchObject([
      { body: { email: 'name@example.com', password: ' secret ' } },
    ]);
  });

  it('shows an inline error for wrong credentials', async () => {
    await renderApp({ role: null });
    await submitCredentials(USERS.operator.email, 'wrong-password');
    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong e-mail or password.');
  });

  it('shows an inline error for a disabled account', async () => {
    await renderApp({ role: null });
    await submitCredentials(DISABLED_EMAIL, MOCK_PASSWORD);
    expect(await screen.findByRole('alert')).toHaveTextContent(/This account is disabled/);
  });

  it('shows "No connection" when the device is offline', async () => {
    const { services } = await renderApp({ role: null });
    act(() => services.networkStatus.setValue(false));
    await submitCredentials(USERS.operator.email, MOCK_PASSWORD);
    expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  });

  it('shows an inline error when the rate limit is reached', async () => {
    const { services } = await renderApp({ role: null });
    services.apiMock.fail('post', '/auth/login', new MockProblem(429, 'rate_limited'));
    await submitCredentials(USERS.operator.email, MOCK_PASSWORD);
    expect(await screen.findByRole('alert')).toHaveTextContent(/Too many attempts/);
  });

  it('plays error feedback when signing in fails', async () => {
    const { services } = await renderApp({ role: null });
    await submitCredentials(USERS.operator.email, 'wrong-password');
    await screen.findByRole('alert');
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('error');
  });

  it('removes the inline error when a field changes', async () => {
    await renderApp({ role: null });
    await submitCredentials(USERS.operator.email, 'wrong-password');
    await screen.findByRole('alert');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Password'), 'w'));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['', 'secret', 'Enter your e-mail address.'],
    ['name@example', 'secret', 'Enter an address like name@example.com.'],
    ['name@example.com', '', 'Enter your password.'],
  ])('rejects e-mail "%s" with password "%s" without a request', async (email, password, error) => {
    const { services } = await renderApp({ role: null });
    await submitCredentials(email, password);
    expect(await screen.findByRole('alert')).toHaveTextContent(error);
    expect(services.apiMock.getRequests('post', '/auth/login')).toEqual([]);
  });

  it('marks the button as busy while the request is pending', async () => {
    const { services } = await renderApp({ role: null });
    services.apiMock.fail('post', '/auth/login', 'pending');
    await submitCredentials(USERS.operator.email, MOCK_PASSWORD);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('hides the heading while the keyboard is open', async () => {
    await renderApp({ role: null });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));
    expect(screen.queryByRole('heading', { name: 'Frostline' })).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByRole('heading', { name: 'Frostline' })).toBeOnTheScreen();
  });

  it('switches to Arabic with the language pill', async () => {
    await renderApp({ role: null });
    await pressByRole('button', 'العربية');
    expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
  });
});
