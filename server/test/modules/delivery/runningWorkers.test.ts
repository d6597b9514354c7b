import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createJobWorkers } from '../../../src/modules/delivery/startDelivery.js';
import type { PushSender } from '../../../src/modules/push/pushSender.js';
import { startServer } from '../../../src/server.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createDevice, getPushes } from '../../support/delivery.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

function waitForAssertion(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 45_000, interval: 50 });
}

/** Starts another server on the same database, with its background loops running. */
async function startWorkers(pushSender: PushSender = server.pushSender) {
  const { config, clock, logger, mailer } = server.context;
  const runningServer = await startServer(config, { clock, logger, mailer, pushSender });
  onTestFinished(runningServer.stop);
  return runningServer;
}

/** A sender that holds the pushes to one token until `release` is called. */
function createBlockingSender(token: string) {
  let release!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  const send = vi.fn<PushSender['send']>(async push => {
    if (push.device.token === token) await released;
    return server.pushSender.send(push);
  });
  return { send, release };
}

describe('running workers', () => {
  it('send a push that was queued before they started', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    await startWorkers();
    await waitForAssertion(() => expect(scenario.getPushes()).toHaveLength(1));
  });

  it('send to other phones while one push hangs', async () => {
    const blocked = await createAlarmScenario(server);
    const sameBatchDevice = await createDevice(server, blocked.user);
    await blocked.raiseAlert();
    const sender = createBlockingSender(blocked.device.token);
    await startWorkers(sender);
    onTestFinished(sender.release);
    await waitForAssertion(() => expect(getPushes(server, sameBatchDevice)).toHaveLength(1));

    const later = await createAlarmScenario(server);
    await later.raiseAlert();
    await waitForAssertion(async () =>
      expect(await later.findAttempts()).toMatchObject([{ status: 'sent' }])
    );
    expect(blocked.getPushes()).toEqual([]);
  });

  it('finish and record a push in flight when they stop', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    const sender = createBlockingSender(scenario.device.token);
    const runningServer = await startWorkers(sender);
    await waitForAssertion(() => expect(sender.send).toHaveBeenCalled());
    const stopped = runningServer.stopBackgroundLoops();
    sender.release();
    await stopped;
    expect(await scenario.findAttempts()).toMatchObject([{ status: 'sent' }]);
  });

  it('send a push that a terminated server fetched 30 s ago', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    const pushSender = createBlockingSender(scenario.device.token);
    for (const worker of createJobWorkers({ ...server.context, pushSender }))
      await worker.runStep();
    expect(pushSender.send).toHaveBeenCalled();
    await server.manager.query(`UPDATE pgboss.job SET started_on = started_on - interval '30 s'`);

    await startWorkers();
    await waitForAssertion(() => expect(scenario.getPushes()).toHaveLength(1));
  });

  it('of two servers send each push, reminder and e-mail once', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.soundAlarm();
    server.clock.advanceMinutes(30);
    const runningServers = await Promise.all([startWorkers(), startWorkers()]);
    const getMails = () => server.sentMails.filter(mail => mail.to === scenario.user.email);
    await waitForAssertion(() =>
      expect([scenario.getPushes().length, getMails().length]).toEqual([2, 1])
    );

    await Promise.all(runningServers.map(runningServer => runningServer.stopBackgroundLoops()));
    await scenario.deliverJobs();
    expect([scenario.getPushes().length, getMails().length]).toEqual([2, 1]);
  });
});
