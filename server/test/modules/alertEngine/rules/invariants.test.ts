import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  expectAlertsConsistent,
  expectNewestReadingSounds,
  expectReadingCovered,
  HUMIDITY_LIMITS,
  PROPERTY_SEED,
  readingsArbitrary,
  shuffleIntoBatches,
  splitIntoBatches,
} from '../invariants.js';
import { InMemorySensor } from './inMemorySensor.js';

const PARAMETERS = { seed: PROPERTY_SEED, numRuns: 500 };

const shuffledBatchesArbitrary = readingsArbitrary.chain(shuffleIntoBatches);

/** The small counts make the loaded history stop short of the alerts and the newest reading. */
const contextReadingCountArbitrary = fc.constantFrom(1, 3, 700);

const limitChangeArbitrary = fc.record({
  batchIndex: fc.nat(8),
  limits: fc.constantFrom(
    { tempMax: 8 },
    { tempMax: 4 },
    { tempMax: 20 },
    { tempMin: -5 },
    { humMin: null, humMax: null },
    HUMIDITY_LIMITS
  ),
});

function expectInvariants({ readings, limitPeriods, snapshot }: InMemorySensor) {
  const datedReadings = readings.map(reading => ({ ...reading, at: new Date(reading.at) }));
  for (const reading of datedReadings) {
    const limits = limitPeriods.findLast(({ validFrom }) => validFrom <= reading.at.getTime());
    expectReadingCovered(reading, limits ?? limitPeriods[0], snapshot.alerts);
  }
  for (const newestReading of datedReadings.slice(-1)) {
    expectNewestReadingSounds(newestReading, snapshot.settings, snapshot.alerts);
  }
  expectAlertsConsistent(snapshot.alerts);
}

describe('the alert rules', () => {
  it('hold the invariants after every upload, whatever the order and batching', () => {
    const property = fc.property(
      shuffledBatchesArbitrary,
      contextReadingCountArbitrary,
      (batches, contextReadingCount) => {
        const sensor = new InMemorySensor(HUMIDITY_LIMITS, contextReadingCount);
        for (const batch of batches) {
          sensor.upload(batch);
          expectInvariants(sensor);
        }
      }
    );
    fc.assert(property, PARAMETERS);
  });

  it('hold the invariants when the limits change between uploads', () => {
    const property = fc.property(
      shuffledBatchesArbitrary,
      contextReadingCountArbitrary,
      fc.array(limitChangeArbitrary, { minLength: 1, maxLength: 4 }),
      (batches, contextReadingCount, changes) => {
        const sensor = new InMemorySensor(HUMIDITY_LIMITS, contextReadingCount);
        for (const [index, batch] of batches.entries()) {
          sensor.upload(batch);
          for (const { limits } of changes.filter(({ batchIndex }) => batchIndex === index)) {
            sensor.advanceMinutes(7 * index);
            sensor.changeLimits(limits);
          }
          expectInvariants(sensor);
        }
      }
    );
    fc.assert(property, PARAMETERS);
  });

  it('give the same alerts for any batching of readings that arrive in order', () => {
    function collectAlerts(batches: Parameters<InMemorySensor['upload']>) {
      const sensor = new InMemorySensor(HUMIDITY_LIMITS);
      for (const batch of batches) sensor.upload(batch);
      return sensor.snapshot.alerts.map(({ id, notifiedAt, ...alert }) => alert);
    }
    const property = fc.property(readingsArbitrary.chain(splitIntoBatches), batches => {
      expect(collectAlerts(batches)).toEqual(collectAlerts([batches.flat()]));
    });
    fc.assert(property, PARAMETERS);
  });
});
