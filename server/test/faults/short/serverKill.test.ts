import { setTimeout } from 'node:timers/promises';
import { describe, expect, inject, it } from 'vitest';
import { MINUTE_MS } from '../../../src/clock.js';
import { assertInvariants } from '../support/assertInvariants.js';
import { startLoad } from '../support/load.js';
import { createScenario } from '../support/scenario.js';
import { WARM_TEMPERATURE } from '../support/testSensor.js';
import { waitUntil } from '../support/waitUntil.js';

const killCount = inject('killCount');

/** Moves each kill to another point of the 100 ms in which the sensors upload. */
const KILL_DELAY_STEP_MS = 5;

describe('SIGKILL', () => {
  it(`loses nothing when it hits ingest and delivery ${killCount} times`, async () => {
    const scenario = await createScenario();
    const load = await startLoad(scenario);
    for (let killIndex = 0; killIndex < killCount; killIndex++) {
      const server = await scenario.startServer();
      await load.waitForCycle();
      await waitUntil(() => scenario.providers.pushesInFlight.size > 0, 1);
      await setTimeout(killIndex * KILL_DELAY_STEP_MS);
      await scenario.killServer(server);
    }
    await scenario.startServer();
    await load.stop();
    await assertInvariants(scenario);
  });

  it('delays a push in flight by less than 60 s from the restart', async () => {
    const scenario = await createScenario();
    const { providers } = scenario;
    const server = await scenario.startServer();
    providers.modes.fcm = providers.modes.apns = 'hang';
    await scenario.uploadReadings(server, await scenario.createSensors(1), WARM_TEMPERATURE);
    await waitUntil(() => providers.pushesInFlight.size >= 2);
    await scenario.killServer(server);
    providers.modes.fcm = providers.modes.apns = 'accept';

    await scenario.startServer();
    const restartedAt = Date.now();
    await assertInvariants(scenario);
    for (const phone of [scenario.androidPhone, scenario.iosPhone]) {
      expect(scenario.listPushes(phone)[0]?.acceptedAt).toBeLessThan(restartedAt + MINUTE_MS);
    }
  });
});
