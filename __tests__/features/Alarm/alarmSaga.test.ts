import { createAlertPush, createTestPush } from '~dev/api/fixtures/pushes';
import { MockProblem } from '~dev/api/ApiMock';
import { advanceTime, deliverPush, launchApp } from '~tests/support/alarms';
import { createTestServices } from '~tests/support/createTestServices';
import { silenceConsole } from '~tests/support/silenceConsole';
import type { TestApp } from '~tests/support/startStore';
import { createApiError } from '~/common/api/ApiError';
import { MINUTE_MS } from '~/common/constants/time';
import {
  alertsOpened,
  ringsOpened,
  selectAlertIdsToShow,
  selectRings,
} from '~/features/Alarm/alarmSlice';
import { sessionExpired, signOutRequested } from '~/features/Auth/authSlice';

async function openRings({ store }: TestApp): Promise<void> {
  store.dispatch(ringsOpened(selectRings(store.getState())));
  await advanceTime();
}

async function expireSession({ store }: TestApp): Promise<void> {
  store.dispatch(sessionExpired(createApiError('invalid_token', 401, 'Expired')));
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('a push in the open app', () => {
  it.each(['critical', 'offline'] as const)('sounds the alarm for severity %s', async severity => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush(severity));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('sounds the alarm for a test push', async () => {
    const app = await launchApp();
    await deliverPush(app, createTestPush());
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('presents an alarm with its own sound, which does not follow the media volume', async () => {
    expect(await deliverPush(await launchApp(), createAlertPush('critical'))).toBe('alarm');
  });

  it('presents a warning as an ordinary notification, without the alarm sound', async () => {
    const app = await launchApp();
    expect(await deliverPush(app, createAlertPush('warning'))).toBe('normal');
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('presents a warning silently while an alarm rings', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    expect(await deliverPush(app, createAlertPush('warning'))).toBe('silent');
  });

  it('hides a push that was sent to another user', async () => {
    const app = await launchApp();
    expect(await deliverPush(app, createAlertPush('critical', { userId: 'other' }))).toBe('hidden');
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('rings for the next push after the player has failed', async () => {
    const app = await launchApp();
    silenceConsole('warn');
    jest.spyOn(app.services.alarmPlayer, 'start').mockRejectedValueOnce(new Error('No audio'));
    await deliverPush(app, createAlertPush('critical'));
    await deliverPush(app, createAlertPush('offline'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });
});

describe('a ringing alarm', () => {
  it('sounds for exactly 2 min', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await advanceTime(2 * MINUTE_MS - 1);
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
    await advanceTime(1);
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('stops when it is opened', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await openRings(app);
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('gives a second alarm its own 2 min', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await advanceTime(MINUTE_MS);
    await deliverPush(app, createAlertPush('offline'));
    await advanceTime(2 * MINUTE_MS - 1);
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('is not prolonged by a repeat with the same ringId', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await advanceTime(1.5 * MINUTE_MS);
    await deliverPush(app, createAlertPush('critical'));
    await advanceTime(0.5 * MINUTE_MS);
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('presents a repeat with its own sound', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    expect(await deliverPush(app, createAlertPush('critical'))).toBe('alarm');
  });

  it('hides a repeat that arrives after it was opened', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await openRings(app);
    expect(await deliverPush(app, createAlertPush('critical'))).toBe('hidden');
  });

  it('does not ring for a repeat that arrives after it was opened', async () => {
    const app = await launchApp();
    app.services.pushGateway.openNotification(createAlertPush('critical'));
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('rings for a reminder of an alert that was opened', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await openRings(app);
    await deliverPush(app, createAlertPush('critical', { ringId: 'reminder' }));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it("goes on when another alert's notification is opened", async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    app.services.pushGateway.openNotification(createAlertPush('warning'));
    await advanceTime();
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('goes on as a notification when the session expires', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await expireSession(app);
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('stops its loop when the session expires, since Sign-in has no button for it', async () => {
    const app = await launchApp();
    const stopLoop = jest.spyOn(app.services.alarmPlayer, 'stopLoop');
    await deliverPush(app, createAlertPush('critical'));
    await expireSession(app);
    expect(stopLoop).toHaveBeenCalled();
  });

  it('stops at sign-out', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    app.store.dispatch(signOutRequested());
    await advanceTime();
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });
});

describe('opening an alert', () => {
  it('reports a notification that cold-started the app, once the device is registered', async () => {
    const services = createTestServices();
    services.pushGateway.openNotification(createAlertPush('critical'));
    await launchApp([], services);
    expect(services.apiMock.getRequests('post', '/alerts/{id}/opened')).toMatchObject([
      { path: { id: 'alert-critical' }, body: { deviceToken: 'fake-push-token' } },
    ]);
  });

  it('shows the alert when the report fails', async () => {
    const { services, store } = await launchApp();
    services.apiMock.fail('post', '/alerts/{id}/opened', new MockProblem(404, 'not_found'));
    services.pushGateway.openNotification(createAlertPush('critical'));
    await advanceTime();
    expect(selectAlertIdsToShow(store.getState())).toEqual(['alert-critical']);
  });

  it("dismisses that alert's notification and no other", async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await deliverPush(app, createAlertPush('offline'));
    app.store.dispatch(alertsOpened(['alert-critical']));
    expect(app.services.pushGateway.notifications).toMatchObject([{ alertId: 'alert-offline' }]);
  });
});

describe('the listed notifications', () => {
  it('lose a test alarm when it is stopped', async () => {
    const app = await launchApp();
    await deliverPush(app, createTestPush());
    await openRings(app);
    expect(app.services.pushGateway.notifications).toEqual([]);
  });

  it('are dismissed at sign-out', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    app.store.dispatch(signOutRequested());
    expect(app.services.pushGateway.notifications).toEqual([]);
  });

  it('remain when the session expires', async () => {
    const app = await launchApp();
    await deliverPush(app, createAlertPush('critical'));
    await expireSession(app);
    expect(app.services.pushGateway.notifications).toHaveLength(1);
  });
});
