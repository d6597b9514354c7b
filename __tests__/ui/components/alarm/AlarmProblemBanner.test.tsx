import { act, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderWithStore } from '~tests/support/renderApp';
import { AlarmProblemBanner } from '~/ui/components/alarm/AlarmProblemBanner';
import { silenceConsole } from '~tests/support/silenceConsole';

let services: TestServices;

async function renderBanner(): Promise<void> {
  await renderWithStore(<AlarmProblemBanner />, { services });
}

beforeEach(() => {
  silenceConsole('warn');
  services = createTestServices();
});

describe('AlarmProblemBanner', () => {
  it('is absent while alarms can sound', async () => {
    await renderBanner();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['denied', /Notifications are turned off/],
    ['silenced', /alarm sound is turned off/],
  ] as const)('explains the permission %s', async (permission, text) => {
    services.pushGateway.permission = permission;
    await renderBanner();
    expect(screen.getByRole('alert')).toHaveTextContent(text);
  });

  it('opens the system settings', async () => {
    services.pushGateway.permission = 'denied';
    await renderBanner();
    await pressByRole('button', 'Turn on');
    expect(services.pushGateway.settingsOpenCount).toBe(1);
  });

  it('disappears when the user returns with the permission granted', async () => {
    services.pushGateway.permission = 'denied';
    await renderBanner();
    await act(async () => {
      services.appLifecycle.setValue(false);
      services.pushGateway.permission = 'granted';
      services.appLifecycle.setValue(true);
    });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says when the device could not be registered', async () => {
    services.pushGateway.token = null;
    await renderBanner();
    expect(screen.getByRole('alert')).toHaveTextContent(/Alarms cannot reach this phone/);
  });

  it('disappears when "Try again" registers the device', async () => {
    services.pushGateway.token = null;
    await renderBanner();
    services.pushGateway.token = 'token';
    await pressByRole('button', 'Try again');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
