import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { assertInvariants } from '../support/assertInvariants.js';
import { startLoad } from '../support/load.js';
import { createScenario } from '../support/scenario.js';
import { NORMAL_TEMPERATURE, WARM_TEMPERATURE } from '../support/testSensor.js';
import { waitUntil } from '../support/waitUntil.js';

/** Longer than the interval of each periodic check, so that both servers run it once more. */
const CHECK_INTERVAL_MS = 11_000;

describe('two servers on one database', () => {
  it('double no alert, reminder or e-mail', async () => {
    const scenario = await createScenario();
    const servers = await Promise.all([scenario.startServer(), scenario.startServer()]);
    const warmSensors = await scenario.createSensors(10);
    const silentSensors = await scenario.createSensors(10, { offlineAfterMin: 60 });
    const alarmCount = warmSensors.length + silentSensors.length;
    const now = scenario.getTime();
    const overdueTime = scenario.getTime(-61);
    await Promise.all(
      servers.flatMap(server => [
        scenario.uploadReadings(server, warmSensors, WARM_TEMPERATURE, now),
        scenario.uploadReadings(server, silentSensors, NORMAL_TEMPERATURE, overdueTime),
      ])
    );
    const getPushCount = () => scenario.listPushes(scenario.androidPhone).length;
    const getMailCount = () => scenario.providers.smtp.messages.length;
    await waitUntil(() => getPushCount() >= alarmCount);

    await scenario.advanceMinutes(31);
    await waitUntil(() => getPushCount() >= 2 * alarmCount && getMailCount() >= alarmCount);
    await setTimeout(CHECK_INTERVAL_MS);

    expect(await scenario.findAlerts('offline')).toHaveLength(silentSensors.length);
    expect(getPushCount(), 'one alarm and one reminder each').toBe(2 * alarmCount);
    expect(getMailCount()).toBe(alarmCount);
    await assertInvariants(scenario);
  });

  it('lose nothing when one is killed', async () => {
    const scenario = await createScenario();
    const [first] = await Promise.all([scenario.startServer(), scenario.startServer()]);
    const load = await startLoad(scenario);
    await load.waitForCycle();
    await waitUntil(() => scenario.providers.pushesInFlight.size > 0, 1);
    await scenario.killServer(first);
    await load.waitForCycle();
    await load.stop();
    await assertInvariants(scenario);
  });
});
