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
  readReadingBatches,
  type HistoryReading,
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
 * Visits each reading that bears on the period, with the time that it stands for: until the next
 * reading or, before a gap and for the last reading, as long as the reading before it.
 */
async function forEachReading(
  manager: EntityManager,
  sensor: Sensor,
  query: HistoryQuery,
  visit: (reading: HistoryReading, durationMs: number) => void
): Promise<void> {
  const maxIntervalMs = sensor.offlineAfterMin * MINUTE_MS;
  const period = await extendPeriod(manager, sensor.id, query);
  let durationMs =
    (await findLatestIntervalMs(manager, sensor.id, period.from, maxIntervalMs)) ??
    DEFAULT_DURATION_MS;

  let reading: HistoryReading | undefined;
  for await (const batch of readReadingBatches(manager, sensor.id, period)) {
    for (const nextReading of batch) {
      if (reading) {
        const intervalMs = nextReading.atMs - reading.atMs;
        if (!exceedsOfflineInterval(intervalMs, sensor.offlineAfterMin)) durationMs = intervalMs;
        visit(reading, durationMs);
      }
      reading = nextReading;
    }
  }
  if (reading) visit(reading, durationMs);
}

export async function getHistory(
  manager: EntityManager,
  sensor: Sensor,
  query: HistoryQuery,
  now: Date
): Promise<History> {
  if (query.resolution === 'reading') await checkReadingCount(manager, sensor.id, query);
  const limitHistory = await manager.find(SensorLimit, {
    where: { sensorId: sensor.id },
    order: { validFrom: 'ASC' },
  });

  const accumulator = new HistoryAccumulator(query, now.getTime());
  await forEachReading(manager, sensor, query, (reading, durationMs) =>
    accumulator.addReading(reading, durationMs, getLimitsAt(limitHistory, reading.atMs))
  );

  const { from, to } = query;
  return { from, to, ...accumulator.finish(), limits: listLimitPeriods(limitHistory, from, to) };
}
