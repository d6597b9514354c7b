import { act, screen } from '@testing-library/react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createTestPush } from '~dev/api/fixtures/pushes';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import { silenceConsole } from '~tests/support/silenceConsole';

let services: TestServices;

async function renderSettings(): Promise<void> {
  await renderApp({ services, tab: { name: 'Settings' } });
}

beforeEach(() => {
  services = createTestServices();
});

describe('the Alarms section of Settings', () => {
  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Turned off'],
    ['silenced', 'No sound'],
  ] as const)('shows the permission %s as "%s"', async (permission, label) => {
    services.pushGateway.permission = permission;
    await renderSettings();
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('opens the system settings from the permission row', async () => {
    await renderSettings();
    await pressByRole('button', /Notification permission/);
    expect(services.pushGateway.settingsOpenCount).toBe(1);
  });

  it('plays the sound test until "Stop" is pressed', async () => {
    await renderSettings();
    await pressByRole('button', /Test the alarm sound/);
    expect(services.alarmPlayer.isPlaying).toBe(true);
    await pressByRole('button', 'Stop');
    expect(services.alarmPlayer.isPlaying).toBe(false);
  });

  it('requests a test alarm for this device', async () => {
    await renderSettings();
    await pressByRole('button', /Send a test alarm/);
    expect(services.apiMock.getRequests('post', '/devices/test-alarm')).toMatchObject([
      { body: { deviceToken: 'fake-push-token' } },
    ]);
  });

  it('tells the user to lock the phone until the test alarm arrives', async () => {
    await renderSettings();
    await pressByRole('button', /Send a test alarm/);
    expect(screen.getByText(/Lock your phone now/)).toBeOnTheScreen();
    await act(() => services.pushGateway.emitMessage(createTestPush()));
    await pressByRole('button', 'Stop');
    expect(screen.queryByText(/Lock your phone now/)).toBeNull();
  });

  it('shows why the server refused a test alarm', async () => {
    services.apiMock.fail('post', '/devices/test-alarm', new MockProblem(429, 'rate_limited'));
    await renderSettings();
    await pressByRole('button', /Send a test alarm/);
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });

  it('says why no test alarm can be sent to an unregistered device', async () => {
    silenceConsole('warn');
    services.pushGateway.token = null;
    await renderSettings();
    expect(screen.getByText(/Available once this phone is set up/)).toBeOnTheScreen();
  });
});
