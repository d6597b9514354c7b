import { describe, expect, it } from 'vitest';
import { assertInvariants } from '../support/assertInvariants.js';
import { createScenario } from '../support/scenario.js';
import { NORMAL_TEMPERATURE } from '../support/testSensor.js';
import { waitUntil } from '../support/waitUntil.js';

describe('a server outage longer than offlineAfterMin', () => {
  it('rings only for the sensors that stay silent for 5 min after the start', async () => {
    const scenario = await createScenario();
    const returningSensors = await scenario.createSensors(5, { offlineAfterMin: 30 });
    const silentSensors = await scenario.createSensors(2, { offlineAfterMin: 30 });
    const findOfflineIds = async () =>
      (await scenario.findAlerts('offline')).map(alert => alert.sensorId).sort();
    const firstServer = await scenario.startServer();
    await scenario.uploadReadings(firstServer, scenario.sensors, NORMAL_TEMPERATURE);
    await scenario.waitUntilHealthy(firstServer);
    await scenario.killServer(firstServer);

    await scenario.advanceMinutes(45);
    const server = await scenario.startServer();
    await scenario.waitUntilHealthy(server);
    await scenario.advanceMinutes(3);
    await scenario.waitUntilHealthy(server);
    expect(await findOfflineIds()).toEqual([]);

    await scenario.uploadReadings(server, returningSensors, NORMAL_TEMPERATURE);
    await scenario.advanceMinutes(2);
    await waitUntil(async () => (await findOfflineIds()).length > 0);
    expect(await findOfflineIds()).toEqual(silentSensors.map(sensor => sensor.id).sort());
    await assertInvariants(scenario);
  });
});
