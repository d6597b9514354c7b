import { createAlertPush, createTestPush } from '~dev/api/fixtures/pushes';
import { mockMuteRoutes } from '~dev/api/handlers/mute';
import { advanceTime, deliverPush, launchApp } from '~tests/support/alarms';
import { HOUR_MS } from '~/common/constants/time';
import { MUTE_RELOAD_TIMEOUT_MS } from '~/features/Alarm/isPushMuted';
import type { Mute } from '~/features/Mute/Mute';
import { muteCancelRequested, muteRequested } from '~/features/Mute/muteSlice';

const ALARM_MUTE: Mute = {
  id: 'mute-1',
  kind: 'alarms',
  from: '2027-01-10T09:00:00.000Z',
  until: '2027-01-10T23:59:59.999Z',
};
const NOTIFICATION_MUTE: Mute = { ...ALARM_MUTE, kind: 'notifications' };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('a mute that the server has', () => {
  it('Acceptance check 6: alarms muted today make no sound at 15:00', async () => {
    const app = await launchApp([ALARM_MUTE]);
    expect(await deliverPush(app, createAlertPush('critical'))).toBe('hidden');
    expect(app.services.alarmPlayer.isPlaying).toBe(false);
  });

  it('Acceptance check 6: alarms muted today sound again after midnight', async () => {
    const app = await launchApp([ALARM_MUTE]);
    jest.setSystemTime(Date.now() + 9 * HOUR_MS);
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it("rings when the mute has ended on the server's clock but not on the phone's", async () => {
    const app = await launchApp([ALARM_MUTE]);
    await deliverPush(app, createAlertPush('critical', { sentAt: '2027-01-11T00:00:00Z' }));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('presents a warning while only alarms are muted', async () => {
    const app = await launchApp([ALARM_MUTE]);
    expect(await deliverPush(app, createAlertPush('warning'))).toBe('normal');
  });

  it('hides a warning while notifications are muted', async () => {
    const app = await launchApp([NOTIFICATION_MUTE]);
    expect(await deliverPush(app, createAlertPush('warning'))).toBe('hidden');
  });

  it('rings while only notifications are muted', async () => {
    const app = await launchApp([NOTIFICATION_MUTE]);
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('rings for a test push while alarms are muted', async () => {
    const app = await launchApp([ALARM_MUTE]);
    await deliverPush(app, createTestPush());
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });
});

describe('a cached mute that the server does not confirm', () => {
  it('lets an alarm ring when another phone has cancelled it', async () => {
    const app = await launchApp([ALARM_MUTE]);
    mockMuteRoutes(app.services.apiMock, []);
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('lets a warning through when another phone has cancelled it', async () => {
    const app = await launchApp([NOTIFICATION_MUTE]);
    mockMuteRoutes(app.services.apiMock, []);
    expect(await deliverPush(app, createAlertPush('warning'))).toBe('normal');
  });

  it('lets an alarm ring when the API is unreachable', async () => {
    const app = await launchApp([ALARM_MUTE]);
    app.services.apiMock.isReachable = false;
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });

  it('delays a burst of alarms by one timeout when the API does not answer', async () => {
    const { services } = await launchApp([ALARM_MUTE]);
    services.apiMock.fail('get', '/mutes', 'pending');
    void services.pushGateway.emitMessage(createAlertPush('critical'));
    void services.pushGateway.emitMessage(createAlertPush('offline'));
    await advanceTime(MUTE_RELOAD_TIMEOUT_MS);
    expect(services.pushGateway.notifications).toHaveLength(2);
  });
});

describe('a change that has not reached the server', () => {
  it('silences an alarm when it is a new mute', async () => {
    const app = await launchApp();
    app.services.apiMock.isReachable = false;
    app.store.dispatch(muteRequested({ kind: 'alarms', duration: 'today' }));
    await advanceTime();
    expect(await deliverPush(app, createAlertPush('critical'))).toBe('hidden');
  });

  it('lets an alarm ring when it is a cancellation', async () => {
    const app = await launchApp([ALARM_MUTE]);
    app.services.apiMock.fail('delete', '/mutes/{id}', 'network');
    app.store.dispatch(muteCancelRequested([ALARM_MUTE.id]));
    await advanceTime();
    await deliverPush(app, createAlertPush('critical'));
    expect(app.services.alarmPlayer.isPlaying).toBe(true);
  });
});
