import type { EntityManager } from 'typeorm';
import { MINUTE_MS } from '../../clock.js';
import { ProblemError } from '../../http/problem.js';
import type { Sensor } from '../sensor/sensor.entity.js';
import { SensorLimit } from '../sensor/sensorLimit.entity.js';
import { exceedsOfflineInterval } from '../sensor/sensorState.js';
import { MAX_READING_BUCKET_COUNT, type History, type HistoryQuery } from './history.schemas.js';
import { HistoryAccumulator } from './historyAccumulator.js';
import {
  countReadings,
  extendPeriod,
  findLatestIntervalMs,
  forEachReading,
  type HistoryReading,
  type Period,
} from './historyReadings.js';
import { getLimitsAt, listLimitPeriods } from './limitHistory.js';

/** The duration of a reading that is followed by a gap and has no earlier interval to repeat. */
const DEFAULT_DURATION_MS = MINUTE_MS;

async function checkReadingCount(
  manager: EntityManager,
  sensorId: string,
  query: HistoryQuery
): Promise<void> {
  const readingCount = await countReadings(manager, sensorId, query, MAX_READING_BUCKET_COUNT + 1);
  if (readingCount <= MAX_READING_BUCKET_COUNT) return;
  throw new ProblemError(
    'too_many_readings',
    `The period holds more than ${MAX_READING_BUCKET_COUNT} readings. Shorten it, or use resolution hour or day.`
  );
}

/**
 * Adds each reading of the extended `period`, with its duration: until the next reading or, before
 * a gap and for the last reading, that of the reading before it.
 */
async function addReadings(
  manager: EntityManager,
  sensorId: string,
  period: Period,
  limitHistory: SensorLimit[],
  accumulator: HistoryAccumulator
): Promise<void> {
  const maxIntervalMs =
    getLimitsAt(limitHistory, period.from.getTime()).offlineAfterMin * MINUTE_MS;
  let durationMs =
    (await findLatestIntervalMs(manager, sensorId, period.from, maxIntervalMs)) ??
    DEFAULT_DURATION_MS;

  function addReading(reading: HistoryReading, nextAtMs: number): void {
    const limits = getLimitsAt(limitHistory, reading.atMs);
    const nextLimits = getLimitsAt(limitHistory, nextAtMs);
    // Where offlineAfterMin changed between two readings, the lower value decides.
    const offlineAfterMin = Math.min(limits.offlineAfterMin, nextLimits.offlineAfterMin);
    const intervalMs = nextAtMs - reading.atMs;
    durationMs = exceedsOfflineInterval(intervalMs, offlineAfterMin)
      ? Math.min(durationMs, offlineAfterMin * MINUTE_MS)
      : intervalMs;
    accumulator.addReading(reading, durationMs, limits);
  }

  let reading: HistoryReading | undefined;
  await forEachReading(manager, sensorId, period, nextReading => {
    if (reading) addReading(reading, nextReading.atMs);
    reading = nextReading;
  });
  if (reading) addReading(reading, reading.atMs + durationMs);
}

export async function getHistory(
  manager: EntityManager,
  sensor: Sensor,
  query: HistoryQuery,
  now: Date
): Promise<History> {
  if (query.resolution === 'reading') await checkReadingCount(manager, sensor.id, query);
  const [limitHistory, period] = await Promise.all([
    manager.find(SensorLimit, { where: { sensorId: sensor.id }, order: { validFrom: 'ASC' } }),
    extendPeriod(manager, sensor.id, query),
  ]);

  const accumulator = new HistoryAccumulator(query, now.getTime());
  await addReadings(manager, sensor.id, period, limitHistory, accumulator);

  const { from, to } = query;
  return { from, to, ...accumulator.finish(), limits: listLimitPeriods(limitHistory, from, to) };
}
