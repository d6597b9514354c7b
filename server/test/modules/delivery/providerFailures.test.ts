import { pino } from 'pino';
import { describe, expect, it, vi } from 'vitest';
import type { ProviderReply } from '../../../dev/pushMocks/mockProvider.js';
import { JobWorker } from '../../../src/modules/delivery/jobWorker.js';
import { createPushJobHandler } from '../../../src/modules/delivery/pushJobHandler.js';
import { Device } from '../../../src/modules/device/device.entity.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createDevice } from '../../support/delivery.js';
import { useTestProviders } from '../../support/pushProviders.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
const providers = useTestProviders();

const UNREGISTERED = {
  status: 404,
  body: { error: { message: 'Not found', details: [{ errorCode: 'UNREGISTERED' }] } },
};

/** Uses the real senders. FCM gives the scenario's phone `replies` in order, then 200. */
async function createScenario(replies: ProviderReply[] = []) {
  const errorLogLines: string[] = [];
  const logger = pino({ level: 'error' }, { write: line => errorLogLines.push(line) });
  const services = { pushSender: await providers.createSender(), logger };
  const scenario = await createAlarmScenario(server, { services });
  providers.mocks.fcm.getReply = ({ deviceToken }) =>
    (deviceToken === scenario.device.token && replies.shift()) || { status: 200 };
  return {
    ...scenario,
    errorLogLines,
    isRegistered: () => server.manager.existsBy(Device, { token: scenario.device.token }),
    findStatuses: async () => (await scenario.findAttempts()).map(attempt => attempt.status),
  };
}

describe('provider failures', () => {
  it('retries with backoff, and records each attempt', async () => {
    const scenario = await createScenario([{ status: 503 }, { status: 500 }]);
    const alert = await scenario.soundAlarm();
    for (const seconds of [3, 3, 6, 6]) await scenario.advanceMinutes(seconds / 60);
    const common = { alertId: alert.id, deviceToken: scenario.device.token };
    expect(await scenario.findAttempts()).toMatchObject([
      { ...common, attemptNumber: 1, status: 'temporary_error', detail: '503 Service Unavailable' },
      {
        ...common,
        attemptNumber: 2,
        status: 'temporary_error',
        at: new Date('2027-01-10T12:00:06Z'),
      },
      { ...common, attemptNumber: 3, status: 'sent', at: new Date('2027-01-10T12:00:18Z') },
    ]);
  });

  it('waits for Retry-After', async () => {
    const scenario = await createScenario([{ status: 429, headers: { 'retry-after': '150' } }]);
    await scenario.soundAlarm();
    await scenario.advanceMinutes(2);
    await scenario.advanceMinutes(1);
    expect((await scenario.findAttempts())[1]).toMatchObject({
      status: 'sent',
      at: new Date('2027-01-10T12:03:00Z'),
    });
  });

  it('drops the retries of the first push once a reminder has been sent', async () => {
    const scenario = await createScenario([{ status: 503, headers: { 'retry-after': '900' } }]);
    await scenario.soundAlarm();
    await scenario.advanceMinutes(15);
    await scenario.advanceMinutes(1);
    expect(await scenario.findStatuses()).toEqual(['temporary_error', 'superseded']);
  });

  it('sends the first push of an alert that was reminded and ended during an outage', async () => {
    const scenario = await createScenario();
    providers.mocks.fcm.getReply = () => ({ status: 503 });
    await scenario.soundAlarm();
    for (const temperature of [9, 5, 5]) await scenario.postReadingAfter(15, temperature);
    providers.mocks.fcm.getReply = () => ({ status: 200 });
    await scenario.advanceMinutes(3);
    expect((await scenario.findStatuses()).at(-1)).toBe('sent');
  });

  it('records an attempt once the database is back, and does not send it again', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    const worker = new JobWorker(server.context, createPushJobHandler(server.context, 'android'));
    vi.spyOn(worker.handler, 'applyAttempts').mockRejectedValueOnce(
      new Error('Connection terminated unexpectedly')
    );
    await expect(worker.runStep().then(() => worker.drain())).rejects.toThrow('terminated');
    await worker.runStep();
    expect(await scenario.findAttempts()).toMatchObject([{ status: 'sent' }]);
    expect(scenario.getPushes()).toHaveLength(1);
  });

  it('deletes only the token that is unregistered', async () => {
    const scenario = await createScenario([UNREGISTERED]);
    const { token } = await createDevice(server, scenario.user);
    await scenario.soundAlarm();
    expect(await server.manager.findBy(Device, { userId: scenario.user.id })).toMatchObject([
      { token },
    ]);
  });

  it('keeps a token that registered again while its refusal was on the way', async () => {
    const scenario = await createScenario();
    providers.mocks.fcm.getReply = async () => {
      server.clock.advanceMinutes(0.1);
      await server.sendAs(scenario.user, 'post', '/devices', scenario.device);
      return UNREGISTERED;
    };
    await scenario.soundAlarm();
    expect(await scenario.findStatuses()).toEqual(['invalid_token']);
    expect(await scenario.isRegistered()).toBe(true);
  });

  it('keeps the token after a configuration error', async () => {
    const scenario = await createScenario([{ status: 403 }]);

    await scenario.soundAlarm();

    expect(await scenario.isRegistered()).toBe(true);
  });

  it('does not retry after a configuration error', async () => {
    const scenario = await createScenario([{ status: 403 }]);
    await scenario.soundAlarm();

    await scenario.advanceMinutes(5);

    expect(await scenario.findStatuses()).toEqual(['configuration_error']);
  });

  it('logs a configuration error', async () => {
    const scenario = await createScenario([{ status: 403 }]);
    await scenario.soundAlarm();
    expect(scenario.errorLogLines).toEqual([expect.stringContaining('403 Forbidden')]);
  });
});
