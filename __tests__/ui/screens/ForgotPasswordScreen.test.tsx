import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';

async function openForgotPassword(email: string): Promise<TestApp> {
  const app = await renderApp({ role: null });
  await act(async () => fireEvent.changeText(screen.getByLabelText('E-mail'), email));
  await pressByRole('button', 'Forgot password');
  return app;
}

describe('ForgotPasswordScreen', () => {
  it('requests a link for the address typed on Sign-in', async () => {
    const { services } = await openForgotPassword('name@example.com');
    await pressByRole('button', 'Send reset link');
    expect(services.apiMock.getRequests('post', '/auth/forgot')).toMatchObject([
      { body: { email: 'name@example.com' } },
    ]);
  });

  it('confirms without revealing whether the account exists', async () => {
    await openForgotPassword('name@example.com');
    await pressByRole('button', 'Send reset link');
    expect(await screen.findByText(/^If name@example.com has an account/)).toBeOnTheScreen();
  });

  it('rejects a malformed address', async () => {
    await openForgotPassword('name');
    await pressByRole('button', 'Send reset link');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/);
  });

  describe('without a connection', () => {
    beforeEach(async () => {
      const { services } = await openForgotPassword('name@example.com');
      act(() => services.networkStatus.setValue(false));
      await pressByRole('button', 'Send reset link');
    });

    it('says "No connection"', async () => {
      expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
    });

    it('keeps the address', async () => {
      await screen.findByRole('alert');
      expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('name@example.com');
    });
  });
});
