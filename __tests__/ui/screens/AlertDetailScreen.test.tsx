import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '~/common/constants/time';
import { MockProblem } from '~dev/api/ApiMock';
import { createAlert } from '~dev/api/fixtures/alerts';
import { createAlertPush } from '~dev/api/fixtures/pushes';
import { createFleet, getTimeMinutesAgo } from '~dev/api/fixtures/sensors';
import { mockAlertRoutes } from '~dev/api/handlers/alert';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';
import { silenceConsole } from '~tests/support/silenceConsole';
import type { TestApp } from '~tests/support/startStore';

const NOTE_LABEL = 'What did you do?';

function renderAlert(alert = createAlert(), alertId = alert.id): Promise<TestApp> {
  const services = createTestServices();
  mockAlertRoutes(services.apiMock, [alert]);
  return renderApp({ services, route: { name: 'AlertDetail', params: { alertId } } });
}

async function typeNote(note: string): Promise<void> {
  await pressByRole('button', 'Add action note');
  await act(async () => fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), note));
}

async function saveNote(note: string): Promise<void> {
  await typeNote(note);
  await pressByRole('button', 'Save note');
}

describe('AlertDetailScreen', () => {
  it('shows the value that broke the rule and its limit', async () => {
    await renderAlert();
    expect(screen.getByLabelText(/^Value: 8.3\s°C$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Limit: 8\s°C$/)).toBeOnTheScreen();
  });

  it("shows the sensor's current value", async () => {
    await renderAlert(createAlert({ sensor: { temperature: 10.56 } }));
    expect(screen.getByLabelText(/^Now: 10.6\s°C$/)).toBeOnTheScreen();
  });

  it('does not call a cached value the current one', async () => {
    const { services } = await renderAlert();
    await act(async () => services.networkStatus.setValue(false));
    expect(screen.getByLabelText(/^Last known: /)).toBeOnTheScreen();
  });

  it('requests the chart for the hour before and after the start', async () => {
    const { services } = await renderAlert(createAlert({ startedAt: '2025-03-01T10:00:00.000Z' }));
    expect(services.apiMock.getRequests('get', '/sensors/{id}/history')).toMatchObject([
      { query: { from: '2025-03-01T09:00:00.000Z', to: '2025-03-01T11:00:00.000Z' } },
    ]);
  });

  it("ends a recent alert's chart at the server's time when the phone's clock is behind", async () => {
    const services = createTestServices();
    const serverNow = Date.now() + HOUR_MS;
    services.apiMock.on('get', '/sensors/status', () => createFleet(undefined, serverNow));
    mockAlertRoutes(services.apiMock, [
      createAlert({ startedAt: getTimeMinutesAgo(10, serverNow) }),
    ]);
    await renderApp({ services });

    await act(async () => services.pushGateway.openNotification(createAlertPush('critical')));

    const [request] = services.apiMock.getRequests('get', '/sensors/{id}/history');
    expect(Date.parse(request?.query.to ?? '')).toBeGreaterThanOrEqual(serverNow);
  });

  it('shows "Not available" for an alert out of scope', async () => {
    await renderAlert(createAlert(), 'another-alert');
    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  it('adds an acknowledgement to the history', async () => {
    await renderAlert();
    await pressByRole('button', 'Acknowledge');
    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  it('offers a note as the next step after an acknowledgement', async () => {
    await renderAlert();
    await pressByRole('button', 'Acknowledge');
    await pressByRole('button', 'Add note');
    expect(screen.getByLabelText(NOTE_LABEL)).toBeOnTheScreen();
  });

  it('offers a note for a resolved critical alert that has none', async () => {
    await renderAlert(createAlert({ status: 'resolved' }));
    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  it('confirms an acknowledgement with haptic feedback', async () => {
    const { services } = await renderAlert();
    await pressByRole('button', 'Acknowledge');
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  it('disables Resolve and says why while the sensor is not normal', async () => {
    await renderAlert();
    expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
    expect(screen.getByText(/once the sensor is back to normal/)).toBeOnTheScreen();
  });

  it('resolves an alert whose sensor is normal', async () => {
    const alert = createAlert({ sensor: { state: 'normal' } });
    await renderAlert(alert);
    await pressByRole('button', 'Resolve');
    expect(alert.status).toBe('resolved');
  });

  it('refuses a note of more than 500 characters', async () => {
    await renderAlert();
    await saveNote('a'.repeat(501));
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 500 characters/);
  });

  it('refuses a note of spaces', async () => {
    await renderAlert();
    await saveNote('     ');
    expect(screen.getByRole('alert')).toHaveTextContent(/at least 3 characters/);
  });

  it('appends one-tap phrases to the note', async () => {
    await renderAlert();
    await pressByRole('button', 'Add action note');
    await pressByRole('button', 'Closed the door');
    await pressByRole('button', 'Moved the stock');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
      'Closed the door. Moved the stock.'
    );
  });

  it('removes a one-tap phrase at its second tap', async () => {
    await renderAlert();
    await typeNote('Found it ajar. Closed the door. All stock is cold.');
    await pressByRole('button', 'Closed the door');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
      'Found it ajar. All stock is cold.'
    );
  });

  it('keeps the typed text when the editor is closed', async () => {
    await renderAlert();
    await typeNote('Door was ajar');
    await pressByRole('button', 'Close');
    await pressByRole('button', 'Add action note');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Door was ajar');
  });

  it('marks a note that was written offline as waiting to send', async () => {
    const { services } = await renderAlert();
    await act(async () => services.networkStatus.setValue(false));
    await saveNote('Door was ajar');
    expect(screen.getByText(/^You · .+ · Waiting to send$/)).toBeOnTheScreen();
  });

  describe('when the storage is full', () => {
    beforeEach(async () => {
      silenceConsole('warn');
      const { services } = await renderAlert();
      services.keyValueStorage.capacity = 0;
      await saveNote('Door was ajar');
    });

    it('says that the note was not saved', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/Could not save on this phone/);
    });

    it('keeps the typed text', () => {
      expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Door was ajar');
    });
  });

  it('shows the text of a note that the server refused', async () => {
    const { services } = await renderAlert();
    services.apiMock.fail('post', '/alerts/{id}/actions', new MockProblem(404, 'not_found'));
    await saveNote('Door was ajar');
    await pressByRole('button', 'Review');
    expect(screen.getByText('Your note was not saved')).toBeOnTheScreen();
    expect(screen.getByText('Door was ajar')).toBeOnTheScreen();
  });
});
