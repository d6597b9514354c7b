import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../src/clock.js';
import { SensorLimit } from '../../../src/modules/sensor/sensorLimit.entity.js';
import { createSteadyReadings } from '../../support/storedRecords.js';
import { useTestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';
import { createHistoryFixture, createReadings, sumTemperatureField } from './historyFixture.js';

const server = useTestServer();

async function getHourBucket(...parameters: Parameters<typeof createHistoryFixture>) {
  const { getHistory } = await createHistoryFixture(...parameters);
  return (await getHistory({ resolution: 'hour' })).items[0];
}

describe('statistics in GET /sensors/{id}/history', () => {
  it('gives the count, the sum and the earliest time of each extreme', async () => {
    const readings = createReadings({ '10:00': 4.1, '10:05': 6.2, '10:10': 3.3, '10:15': 6.2 });

    const bucket = await getHourBucket(server, readings);

    expect(bucket?.temperature).toMatchObject({
      count: 4,
      sum: 19.8,
      min: 3.3,
      minAt: formatIsoTime('10:10'),
      max: 6.2,
      maxAt: formatIsoTime('10:05'),
    });
  });

  it('adds up the time above and below the limits', async () => {
    const readings = createReadings({ '10:00': 8.01, '10:05': 1.99, '10:15': 5 });

    const bucket = await getHourBucket(server, readings);

    expect(bucket?.temperature).toMatchObject({
      durationAboveMs: 5 * MINUTE_MS,
      durationBelowMs: 10 * MINUTE_MS,
    });
  });

  it('counts a value on a limit as in range', async () => {
    const bucket = await getHourBucket(server, createReadings({ '10:00': 8, '10:05': 2 }));

    expect(bucket?.temperature).toMatchObject({ durationAboveMs: 0, durationBelowMs: 0 });
  });

  it('gives an mktSum from which 10 min each at 2 and 20 °C have an MKT of 15.01 °C', async () => {
    const readings = createReadings({ '10:00': 2, '10:10': 20 });
    const { getHistory } = await createHistoryFixture(server, readings);

    const history = await getHistory();

    const mean =
      sumTemperatureField(history, 'mktSum') / sumTemperatureField(history, 'durationMs');
    expect(10_000 / -Math.log(mean) - 273.15).toBeCloseTo(15.01, 1);
  });

  it('judges humidity only over the readings that have it', async () => {
    const readings = [
      { at: formatIsoTime('10:00'), temperature: 5, humidity: 70 },
      { at: formatIsoTime('10:05'), temperature: 5 },
      { at: formatIsoTime('10:10'), temperature: 5, humidity: 50 },
    ];

    const bucket = await getHourBucket(server, readings, { humMin: 30, humMax: 65 });

    expect(bucket?.humidity).toMatchObject({
      count: 2,
      durationMs: 10 * MINUTE_MS,
      durationAboveMs: 5 * MINUTE_MS,
    });
  });

  it('gives null for humidity when no reading has it', async () => {
    const bucket = await getHourBucket(server, createReadings({ '10:00': 5 }));

    expect(bucket?.humidity).toBeNull();
  });

  it.each(['hour', 'day'])('shows one 15 °C reading in 30 days by %s', async resolution => {
    const period = { from: '2026-12-11T00:00:00Z', to: '2027-01-10T00:00:00Z' };
    const readings = createSteadyReadings(period.from, period.to).with(4000, {
      at: '2026-12-24T21:20:00Z',
      temperature: 15,
    });
    const { getHistory } = await createHistoryFixture(server, readings);

    const { items } = await getHistory({ ...period, resolution });

    expect(items.filter(({ temperature }) => temperature.max === 15)).toMatchObject([
      { temperature: { durationAboveMs: 5 * MINUTE_MS } },
    ]);
  });
});

describe('limits in GET /sensors/{id}/history', () => {
  /** Readings of 7 °C, and a maximum that was set to 8 °C at 10:10 and lowered to 6 °C at 10:20. */
  async function createFixtureWithLimitChange() {
    server.clock.setTime(formatIsoTime('10:10'));
    const readings = createReadings({ '10:00': 7, '10:10': 7, '10:20': 7, '10:30': 7 });
    const fixture = await createHistoryFixture(server, readings);
    await server.manager.insert(SensorLimit, {
      ...fixture.sensor,
      sensorId: fixture.sensor.id,
      validFrom: new Date(formatIsoTime('10:20')),
      tempMax: 6,
    });
    server.clock.setTime(formatIsoTime('12:00'));
    return fixture;
  }

  it('judges each reading against the limits in force at its time', async () => {
    const { getHistory } = await createFixtureWithLimitChange();

    const { items } = await getHistory();

    const isAbove = items.map(({ temperature }) => temperature.durationAboveMs > 0);
    expect(isAbove).toEqual([false, false, true, true]);
  });

  it('lists the first limits from the start of the period, then each change', async () => {
    const { getHistory } = await createFixtureWithLimitChange();

    expect((await getHistory()).limits).toMatchObject([
      { validFrom: formatIsoTime('10:00'), tempMax: 8 },
      { validFrom: formatIsoTime('10:20'), tempMax: 6 },
    ]);
  });

  it('lists only the changed limits for a period after the change', async () => {
    const { getHistory } = await createFixtureWithLimitChange();

    const { limits } = await getHistory({ from: formatIsoTime('10:25') });

    expect(limits).toMatchObject([{ validFrom: formatIsoTime('10:25'), tempMax: 6 }]);
  });
});
