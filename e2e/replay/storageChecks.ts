import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import type { ApiSchema } from '~/common/api/ApiClient';
import { fetchHistory } from '~/features/History/historyApi';
import { sumBuckets } from '~/features/History/statistics';

import type { Log } from './readLogs';
import type { Replay } from './replayLog';

const PAGE_SIZE = 500;

async function fetchAllPages<Item>(
  fetchPage: (query: { page: number; pageSize: number }) => Promise<{ items: Item[] }>
): Promise<Item[]> {
  const allItems: Item[] = [];
  for (let page = 1; ; page++) {
    const { items } = await fetchPage({ page, pageSize: PAGE_SIZE });
    allItems.push(...items);
    if (items.length < PAGE_SIZE) return allItems;
  }
}

function isWithinAlert({ at }: ApiSchema<'Reading'>, alert: ApiSchema<'Alert'>): boolean {
  // The API's times are all in UTC with milliseconds, so they compare as strings.
  return alert.startedAt <= at && (alert.endedAt === null || at <= alert.endedAt);
}

/** `getReplay` is valid once the enclosing suite's `before` hook has run. */
export function describeStorageChecks({ readings, expected }: Log, getReplay: () => Replay): void {
  describe('the server', () => {
    let storedReadings: ApiSchema<'Reading'>[];
    let outOfRangeReadings: ApiSchema<'Reading'>[];

    before(async () => {
      const { api, sensorId } = getReplay();
      storedReadings = await fetchAllPages(query =>
        api.get('/sensors/{id}/readings', { path: { id: sensorId }, query })
      );
      outOfRangeReadings = storedReadings.filter(
        ({ temperature }) => temperature < expected.tempMin || temperature > expected.tempMax
      );
    });

    it(`has ${expected.readingCount} readings`, () => {
      assert.equal(storedReadings.length, expected.readingCount);
    });

    it('has each reading with its time and temperature', () => {
      const temperatures = new Map(storedReadings.map(({ at, temperature }) => [at, temperature]));

      const missing = readings.filter(
        ({ at, temperature }) => temperatures.get(at.toISOString()) !== temperature
      );

      assert.deepEqual(missing, []);
    });

    it(`has a history from ${expected.minTemperature} to ${expected.maxTemperature} °C`, async () => {
      const { api, sensorId, period } = getReplay();

      const { items } = await fetchHistory(api, sensorId, period, 'hour');

      const { min, max } = sumBuckets(items, 'temperature');
      assert.deepEqual([min, max], [expected.minTemperature, expected.maxTemperature]);
    });

    it(`has ${expected.outOfRangeCount} out-of-range readings`, () => {
      assert.equal(outOfRangeReadings.length, expected.outOfRangeCount);
    });

    it('has each out-of-range reading within a critical alert', async () => {
      const { api, sensorId } = getReplay();
      const alerts = await fetchAllPages(query =>
        api.get('/alerts', { query: { ...query, sensorId, severity: 'critical' } })
      );

      const uncovered = outOfRangeReadings.filter(
        reading => !alerts.some(alert => isWithinAlert(reading, alert))
      );

      assert.deepEqual(uncovered, []);
    });
  });
}
