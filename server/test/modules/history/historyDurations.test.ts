import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../src/clock.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';
import {
  createHistoryFixture,
  createReadings,
  listDurationsMin,
  sumTemperatureField,
} from './historyFixture.js';

const server = useTestServer();

function createFixture(...times: string[]) {
  const readings = createReadings(Object.fromEntries(times.map(time => [time, 5])));
  return createHistoryFixture(server, readings);
}

function createGap(from: string, to: string) {
  return { from: formatIsoTime(from), to: formatIsoTime(to) };
}

describe('durations in GET /sensors/{id}/history', () => {
  it('lets a reading stand until the next one, and the last as long as the one before it', async () => {
    const { getHistory } = await createFixture('10:00', '10:05', '10:15');

    expect(listDurationsMin(await getHistory())).toEqual([5, 10, 10]);
  });

  it('lets a reading with no earlier one stand for 1 min before a gap', async () => {
    const { getHistory } = await createFixture('10:20');

    expect(listDurationsMin(await getHistory())).toEqual([1]);
  });

  it('takes the duration before a gap from readings before the period', async () => {
    const { getHistory } = await createFixture('02:00', '02:07', '06:00', '10:20');

    expect(listDurationsMin(await getHistory())).toEqual([7]);
  });

  it('takes the duration of the last reading from the first one after the period', async () => {
    const { getHistory } = await createFixture('10:40', '10:41', '11:10');

    expect(listDurationsMin(await getHistory())).toEqual([1, 19]);
  });

  it('starts with the rest of a reading before the period, without counting that reading', async () => {
    const { getHistory } = await createFixture('09:57', '10:02');

    const { items } = await getHistory();

    expect(items[0]).toMatchObject({
      start: formatIsoTime('10:00'),
      temperature: { count: 0, min: null, durationMs: 2 * MINUTE_MS },
    });
  });

  it('counts a reading exactly at from or to once', async () => {
    const { getHistory } = await createFixture('09:30', '10:00', '10:30', '11:00', '11:30');

    const { items } = await getHistory();

    expect(items.map(({ temperature }) => temperature.count)).toEqual([1, 1, 1]);
  });

  it('splits a duration at a bucket boundary', async () => {
    const { getHistory } = await createFixture('09:50', '10:10');

    const history = await getHistory({ from: formatIsoTime('09:00'), resolution: 'hour' });

    expect(listDurationsMin(history)).toEqual([10, 30]);
  });
});

describe('gaps in GET /sensors/{id}/history', () => {
  it('reports the whole period as a gap when there are no readings', async () => {
    const { getHistory } = await createFixture();

    expect(await getHistory()).toMatchObject({ items: [], gaps: [createGap('10:00', '11:00')] });
  });

  it('reports no gap for an interval of exactly offlineAfterMin', async () => {
    const { getHistory } = await createFixture('10:00', '10:30', '11:00');

    expect((await getHistory()).gaps).toEqual([]);
  });

  it('reports a gap for an interval over offlineAfterMin', async () => {
    const { getHistory } = await createFixture('10:00', '10:05', '10:36', '11:00');

    expect((await getHistory()).gaps).toEqual([createGap('10:10', '10:36')]);
  });

  it('reports the time after now as a gap', async () => {
    const { getHistory } = await createFixture('11:38', '11:58');

    const { gaps } = await getHistory({ from: formatIsoTime('11:38'), to: formatIsoTime('13:00') });

    expect(gaps).toEqual([createGap('12:00', '13:00')]);
  });

  it('keeps one reading between two 6-hour gaps apart from its neighbours', async () => {
    const { getHistory } = await createFixture('00:00', '00:05', '06:05', '12:05');
    server.clock.setTime(formatIsoTime('13:00'));

    const { gaps } = await getHistory({ from: formatIsoTime('00:00'), to: formatIsoTime('12:05') });

    expect(gaps).toEqual([createGap('00:10', '06:05'), createGap('06:10', '12:05')]);
  });

  it('splits every period exactly into durations and gaps, at every resolution', async () => {
    const offsetMs = fc.integer({ min: -30 * HOUR_MS, max: 5 * MINUTE_MS });
    const formatOffsetTime = (offset: number) =>
      new Date(TEST_START_TIME.getTime() + offset).toISOString();

    const property = fc.asyncProperty(
      fc.uniqueArray(offsetMs, { maxLength: 80, size: 'max' }),
      fc.tuple(offsetMs, offsetMs),
      fc.constantFrom('reading', 'hour', 'day'),
      fc.constantFrom('UTC', 'Africa/Cairo', 'Asia/Kathmandu'),
      async (readingOffsets, periodOffsets, resolution, timeZone) => {
        const readings = readingOffsets.map(offset => ({
          at: formatOffsetTime(offset),
          temperature: 5,
        }));
        const { getHistory } = await createHistoryFixture(server, readings);
        const from = formatOffsetTime(Math.min(...periodOffsets));
        const to = formatOffsetTime(Math.max(...periodOffsets));

        const history = await getHistory({ from, to, resolution, timeZone });

        const gapMs = history.gaps.reduce(
          (total, gap) => total + Date.parse(gap.to) - Date.parse(gap.from),
          0
        );
        expect(sumTemperatureField(history, 'durationMs') + gapMs).toBe(
          Date.parse(to) - Date.parse(from)
        );
      }
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
