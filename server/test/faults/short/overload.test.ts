import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import type { ServerProcess } from '../../../dev/mockedServer/serverProcess.js';
import { MAX_READINGS_PER_REQUEST } from '../../../src/modules/ingest/ingest.schemas.js';
import { assertInvariants } from '../support/assertInvariants.js';
import { createScenario, type Scenario } from '../support/scenario.js';
import { NORMAL_TEMPERATURE, WARM_TEMPERATURE, type TestSensor } from '../support/testSensor.js';
import { waitUntil } from '../support/waitUntil.js';

/** Time for a request to reach its queue, which a client cannot observe. */
const ADMISSION_DELAY_MS = 1000;

/** Stops the writers as a slow database would. A reply under this lock has not waited for them. */
const BLOCK_WRITERS_SQL = 'LOCK TABLE reading IN SHARE MODE';

/** Each sensor uploads the same full backlog `uploadCount` times at once. */
function startFlood(
  scenario: Scenario,
  server: ServerProcess,
  sensors: TestSensor[],
  uploadCount: number
) {
  const startTime = scenario.getTime(-60).getTime();
  const backlog = Array.from({ length: MAX_READINGS_PER_REQUEST }, (_, index) => ({
    at: new Date(startTime + index * 100),
    temperature: NORMAL_TEMPERATURE,
  }));
  const uploads = sensors.flatMap(sensor =>
    Array.from({ length: uploadCount }, () => sensor.upload(server, backlog))
  );
  return {
    finished: Promise.all(uploads),
    listReplies: () => sensors.flatMap(sensor => sensor.replies),
  };
}

/** Blocks the writers, floods the server, and expects a refusal of all beyond `capacity`. */
async function assertFloodRefusal(options: {
  sensorCount: number;
  uploadCount: number;
  capacity: number;
  status: number;
}) {
  const { sensorCount, uploadCount, capacity, status } = options;
  const scenario = await createScenario();
  const server = await scenario.startServer();
  const floodSensors = await scenario.createSensors(sensorCount);
  const otherSensors = await scenario.createSensors(8);
  const releaseLocks = await scenario.holdLocks(BLOCK_WRITERS_SQL);

  const flood = startFlood(scenario, server, floodSensors, uploadCount);
  await waitUntil(() => flood.listReplies().length >= sensorCount * uploadCount - capacity);
  for (const reply of flood.listReplies()) expect(reply).toEqual({ status, retryAfter: '5' });
  expect((await scenario.fetchAsUser(server, '/sensors/status')).status).toBe(200);

  await Promise.all([
    scenario.uploadReadings(server, otherSensors, WARM_TEMPERATURE),
    setTimeout(ADMISSION_DELAY_MS).then(releaseLocks),
    flood.finished,
  ]);
  await assertInvariants(scenario);
}

describe('overload', () => {
  it("gives one sensor's flood a 429, and serves the other sensors and the phones", () =>
    assertFloodRefusal({ sensorCount: 1, uploadCount: 20, capacity: 4, status: 429 }));

  it("gives the fleet's backlogs a 503, and serves single readings and the phones", () =>
    assertFloodRefusal({ sensorCount: 30, uploadCount: 3, capacity: 40, status: 503 }));

  it('raises alarms while slow requests of phones hold all their connections', async () => {
    const scenario = await createScenario();
    const server = await scenario.startServer();
    const sensors = await scenario.createSensors(3);
    const releaseLocks = await scenario.holdLocks('LOCK TABLE subscription');
    const requests = Array.from({ length: 30 }, () =>
      scenario.fetchAsUser(server, '/subscriptions')
    );
    const refusal = await Promise.race(requests);
    expect(refusal.status, 'a request that found no free connection').toBe(503);

    await scenario.uploadReadings(server, sensors, WARM_TEMPERATURE);
    await assertInvariants(scenario);
    await releaseLocks();
    await Promise.all(requests);
  });
});
