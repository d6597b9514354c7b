import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openForgotPassword(email: string): Promise<TestApp> {
  const app = await renderApp({ role: null });
  await act(async () => fireEvent.changeText(screen.getByLabelText('E-mail'), email));
  await pressButton('Forgot password');
  return app;
}

describe('ForgotPasswordScreen', () => {
  it('requests a link for the address typed on Sign-in', async () => {
    const { services } = await openForgotPassword('name@example.com');
    await pressButton('Send reset link');
    expect(services.apiMock.getRequests('post', '/auth/forgot')).toMatchObject([
      { body: { email: 'name@example.com' } },
    ]);
  });

  it('confirms without revealing whether the account exists', async () => {
    await openForgotPassword('name@example.com');
    await pressButton('Send reset link');
    expect(await screen.findByText(/^If name@example.com has an account/)).toBeOnTheScreen();
  });

  it('rejects a malformed address', async () => {
    await openForgotPassword('name');
    await pressButton('Send reset link');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/);
  });

  it('keeps the address when there is no connection', async () => {
    const { services } = await openForgotPassword('name@example.com');
    act(() => services.networkStatus.setValue(false));
    await pressButton('Send reset link');
    expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('name@example.com');
  });
});
