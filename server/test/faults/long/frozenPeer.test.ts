import { describe, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../support/databaseProxy.js';
import { assertInvariants } from '../support/assertInvariants.js';
import { startLoad } from '../support/load.js';
import { createScenario } from '../support/scenario.js';
import { NORMAL_TEMPERATURE, WARM_TEMPERATURE } from '../support/testSensor.js';
import { waitUntil } from '../support/waitUntil.js';

const WAITING_BACKENDS_SQL = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

describe('a peer that stops without closing its connections', () => {
  it("keeps ingesting on one server while the other is suspended with a sensor's lock", async () => {
    const scenario = await createScenario();
    const [suspendedServer, runningServer] = await Promise.all([
      scenario.startServer(),
      scenario.startServer(),
    ]);
    const sensors = await scenario.createSensors(1);
    await scenario.uploadReadings(runningServer, sensors, NORMAL_TEMPERATURE, scenario.getTime(-1));

    // The insert waits for this lock, so that the signal arrives inside the transaction.
    const releaseLocks = await scenario.holdLocks('LOCK TABLE reading IN SHARE MODE');
    const reading = { at: scenario.getTime(), temperature: WARM_TEMPERATURE };
    for (const sensor of sensors) void sensor.upload(suspendedServer, [reading]);
    await waitUntil(async () => (await scenario.dataSource.query(WAITING_BACKENDS_SQL)).length > 0);
    suspendedServer.child.kill('SIGSTOP');
    await releaseLocks();

    await scenario.uploadReadings(runningServer, sensors, reading.temperature, reading.at);
    await assertInvariants(scenario);
  });

  it('replaces database connections that no longer answer', async () => {
    const scenario = await createScenario();
    const proxy = await startDatabaseProxy(scenario.databaseUrl);
    onTestFinished(proxy.stop);
    await scenario.startServer(proxy.url);
    const load = await startLoad(scenario);
    await load.waitForCycle();
    proxy.blackholeConnections();
    await load.waitForCycle();
    await load.stop();
    await assertInvariants(scenario);
  });
});
