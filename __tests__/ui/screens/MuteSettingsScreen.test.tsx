import { act, screen } from '@testing-library/react-native';

import { MockProblem } from '~dev/api/ApiMock';
import { createMuteFixture } from '~dev/api/fixtures/mutes';
import { createAlertPush } from '~dev/api/fixtures/pushes';
import { mockMuteRoutes } from '~dev/api/handlers/mute';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import { DAY_MS } from '~/common/constants/time';
import type { Mute } from '~/features/Mute/Mute';
import { silenceConsole } from '~tests/support/silenceConsole';

let services: TestServices;

async function renderMuteSettings(): Promise<void> {
  await renderApp({ services, route: { name: 'MuteSettings' } });
}

async function muteAlarms(duration = /Today/): Promise<void> {
  await pressByRole('switch', /Mute alarms/);
  await pressByRole('radio', duration);
  await pressByRole('button', 'Mute alarms');
}

async function chooseCustomEnd(until: Date): Promise<void> {
  services.datePicker.pickDateTime.mockResolvedValue(until);
  await pressByRole('switch', /Mute alarms/);
  await pressByRole('radio', /Custom/);
  await pressByRole('button', /^To/);
}

function setOnline(isOnline: boolean): Promise<void> {
  return act(async () => services.networkStatus.setValue(isOnline));
}

function listSentMutes(): Partial<Mute>[] {
  return services.apiMock.getRequests('post', '/mutes').map(({ body }) => body);
}

beforeEach(() => {
  // A Wednesday at 15:00, in the time zone of the test run.
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 15) });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

describe('the list of mutes', () => {
  it('shows a skeleton while loading', async () => {
    services.apiMock.fail('get', '/mutes', 'pending');
    await renderMuteSettings();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that nothing is muted', async () => {
    await renderMuteSettings();
    expect(screen.getByText('Nothing is muted')).toBeOnTheScreen();
  });

  it('loads on "Try again" after an error', async () => {
    services.apiMock.fail('get', '/mutes', new MockProblem(500, 'internal_error'));
    await renderMuteSettings();
    mockMuteRoutes(services.apiMock, [createMuteFixture()]);
    await pressByRole('button', 'Try again');
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });

  it('shows the cached mutes after an offline launch', async () => {
    mockMuteRoutes(services.apiMock, [createMuteFixture()]);
    await renderMuteSettings();
    screen.unmount();
    services.networkStatus.setValue(false);
    await renderMuteSettings();
    expect(screen.getByText('Muted')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });

  it('turns on only the switch of the muted kind', async () => {
    mockMuteRoutes(services.apiMock, [createMuteFixture({ kind: 'notifications' })]);
    await renderMuteSettings();
    expect(screen.getByRole('switch', { name: /Mute notifications/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /Mute alarms/ })).not.toBeChecked();
  });

  it('lists a future mute as scheduled, with its switch off', async () => {
    const from = new Date(2027, 0, 13, 18).toISOString();
    mockMuteRoutes(services.apiMock, [createMuteFixture({ from })]);
    await renderMuteSettings();
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Mute alarms/ })).not.toBeChecked();
  });
});

describe('muting', () => {
  it.each([
    [/Today/, new Date(2027, 0, 13, 23, 59, 59, 999)],
    [/This week/, new Date(2027, 0, 17, 23, 59, 59, 999)],
    [/This month/, new Date(2027, 0, 31, 23, 59, 59, 999)],
  ])('sends the end of %s', async (duration, until) => {
    await renderMuteSettings();
    await muteAlarms(duration);
    expect(listSentMutes()).toMatchObject([{ kind: 'alarms', until: until.toISOString() }]);
  });

  it('lists the new mute as active', async () => {
    await renderMuteSettings();
    await muteAlarms();
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });

  it('sends a custom period', async () => {
    const until = new Date(2027, 1, 20, 8, 30);
    await renderMuteSettings();
    await chooseCustomEnd(until);
    await pressByRole('button', 'Mute alarms');
    expect(listSentMutes()).toMatchObject([{ until: until.toISOString() }]);
  });

  it.each([
    [91, 'A mute can last at most 90 days.'],
    [-1, 'The end must be after the start.'],
  ])('refuses a custom period of %i days', async (dayCount, message) => {
    await renderMuteSettings();
    await chooseCustomEnd(new Date(Date.now() + dayCount * DAY_MS));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mute alarms' })).toBeDisabled();
  });

  it('sends nothing when the sheet is closed', async () => {
    await renderMuteSettings();
    await pressByRole('switch', /Mute alarms/);
    await pressByRole('button', 'Close');
    expect(listSentMutes()).toEqual([]);
  });

  it('shows an error when the storage is full', async () => {
    silenceConsole('warn');
    await renderMuteSettings();
    services.keyValueStorage.capacity = 0;
    await muteAlarms();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('muting offline', () => {
  beforeEach(async () => {
    await renderMuteSettings();
    await setOnline(false);
    await muteAlarms();
  });

  it('lists the mute as pending', () => {
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('keeps the pending mute across a restart', async () => {
    screen.unmount();
    await renderMuteSettings();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('already silences the open app', async () => {
    await act(() => services.pushGateway.emitMessage(createAlertPush('critical')));
    expect(services.alarmPlayer.isPlaying).toBe(false);
  });

  it('activates the mute on reconnection', async () => {
    await setOnline(true);
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  beforeEach(async () => {
    mockMuteRoutes(services.apiMock, [createMuteFixture()]);
    await renderMuteSettings();
  });

  it.each([
    ['button', /Cancel mute/],
    ['switch', /Mute alarms/],
  ] as const)('ends the mute with the %s', async (role, name) => {
    await pressByRole(role, name);
    expect(screen.getByText('Nothing is muted')).toBeOnTheScreen();
  });

  it('removes the mute even when the list cannot be reloaded', async () => {
    services.apiMock.fail('get', '/mutes', 'network');
    await pressByRole('button', /Cancel mute/);
    expect(screen.getByText('Nothing is muted')).toBeOnTheScreen();
  });

  it('says that the phone stays silent while the cancellation is pending', async () => {
    await setOnline(false);
    await pressByRole('button', /Cancel mute/);
    expect(screen.getByText('Cancel pending')).toBeOnTheScreen();
    expect(screen.getByText(/your phone stays silent/)).toBeOnTheScreen();
  });

  it('lets the open app ring while the cancellation is pending', async () => {
    await setOnline(false);
    await pressByRole('button', /Cancel mute/);
    await act(() => services.pushGateway.emitMessage(createAlertPush('critical')));
    expect(services.alarmPlayer.isPlaying).toBe(true);
  });
});
