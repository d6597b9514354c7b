import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Alert } from '../../../src/modules/alert/alert.entity.js';
import { Reading } from '../../../src/modules/reading/reading.entity.js';
import { createOrganisation, createSensor } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { useSecondServer } from '../../support/secondServer.js';
import { useTestServer } from '../../support/testServer.js';
import {
  expectAlertsConsistent,
  expectNewestReadingSounds,
  expectReadingCovered,
  HUMIDITY_LIMITS,
  PROPERTY_SEED,
  readingsArbitrary,
  shuffleIntoBatches,
  type GeneratedReading,
} from './invariants.js';

const server = useTestServer();
const secondServer = useSecondServer(server);

const scenarioArbitrary = readingsArbitrary.chain(readings =>
  fc.record({
    readings: fc.constant(readings),
    batches: fc.subarray(readings).chain(repeats => shuffleIntoBatches([...readings, ...repeats])),
  })
);

type PostBatches = (
  sensor: { deviceKey: string },
  batches: GeneratedReading[][]
) => Promise<{ body: { acceptedCount: number } }[]>;

function assertInvariants(postBatches: PostBatches) {
  server.clock.setTime('2027-01-11T06:00:00Z');
  const property = fc.asyncProperty(scenarioArbitrary, async ({ readings, batches }) => {
    const sensor = await createSensor(server, await createOrganisation(server), HUMIDITY_LIMITS);
    const responses = await postBatches(sensor, batches);

    const where = { sensorId: sensor.id };
    const storedReadings = await server.manager.find(Reading, { where, order: { at: 'ASC' } });
    expect(storedReadings).toMatchObject(readings);
    expect(responses.reduce((sum, { body }) => sum + body.acceptedCount, 0)).toBe(readings.length);

    const alerts = await server.manager.findBy(Alert, where);
    for (const reading of readings) expectReadingCovered(reading, sensor, alerts);
    for (const reading of readings.slice(-1)) expectNewestReadingSounds(reading, sensor, alerts);
    expectAlertsConsistent(alerts);
  });
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
}

describe('every reading is stored once, and lies within a critical alert if it is out of range', () => {
  it('under shuffled, repeated and re-batched uploads', () =>
    assertInvariants(async (sensor, batches) => {
      const responses = [];
      for (const batch of batches) responses.push(await postReadings(server, sensor, batch));
      return responses;
    }));

  it('under such uploads sent to two servers at once', () =>
    assertInvariants((sensor, batches) =>
      Promise.all(
        batches.map((batch, index) =>
          postReadings(index % 2 ? secondServer : server, sensor, batch)
        )
      )
    ));
});
