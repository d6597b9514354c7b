import type { EntityManager } from 'typeorm';
import type { StoredSensor } from './loadSensors.js';
import { ALERT_FORMAT, LIMIT_PERIOD_FORMAT, READING_FORMAT } from './rowFormats.js';
import type { AlertValues, ReadingHistory, ReadingValues } from './rules/types.js';

/** Stored readings to load on each side of the late ones. At one a second, they span a recovery. */
const CONTEXT_READING_COUNT = 700;

/** Shared by the intervals between late readings, which may be years apart. */
const INNER_CONTEXT_READING_COUNT = 25_000;

const SENSOR_READINGS_SQL = `
  SELECT ${READING_FORMAT.buildSelectList('reading')} FROM reading WHERE sensor_id = $1`;

const INTERVAL_READINGS_SQL = `${SENSOR_READINGS_SQL} AND reading.at > start_at AND reading.at < end_at`;

const READINGS_SQL = `
  (${SENSOR_READINGS_SQL} AND reading.at < $2 ORDER BY reading.at DESC LIMIT $4)
  UNION ALL (${SENSOR_READINGS_SQL} AND reading.at > $3 ORDER BY reading.at LIMIT $4)
  UNION ALL SELECT context.* FROM (
    SELECT at AS start_at, lead(at) OVER (ORDER BY at) AS end_at
    FROM unnest($5::timestamptz[]) AS at
  ) AS late_interval, LATERAL (
    (${INTERVAL_READINGS_SQL} ORDER BY reading.at LIMIT $6)
    UNION (${INTERVAL_READINGS_SQL} ORDER BY reading.at DESC LIMIT $6)
  ) AS context
  ORDER BY at`;

const LIMIT_PERIODS_SQL = `
  SELECT ${LIMIT_PERIOD_FORMAT.buildSelectList('sensor_limit')} FROM sensor_limit
  WHERE sensor_id = $1 ORDER BY valid_from`;

const RESOLVED_ALERTS_SQL = `
  SELECT ${ALERT_FORMAT.buildSelectList('alert')} FROM alert
  WHERE sensor_id = $1 AND severity = 'critical' AND status = 'resolved'
    AND ended_at >= $2 AND ($3::timestamptz IS NULL OR started_at <= $3)`;

/** Loads what is stored next to the sensor's late readings. */
export async function loadHistory(
  manager: EntityManager,
  sensor: StoredSensor,
  lateTimes: number[]
): Promise<{ history: ReadingHistory; resolvedAlerts: AlertValues[] }> {
  const firstAt = Math.min(...lateTimes);
  const lastAt = Math.max(...lateTimes);
  const readings: ReadingValues[] = await manager.query(READINGS_SQL, [
    sensor.id,
    new Date(firstAt),
    new Date(lastAt),
    CONTEXT_READING_COUNT,
    lateTimes.map(at => new Date(at)),
    Math.min(CONTEXT_READING_COUNT, Math.ceil(INNER_CONTEXT_READING_COUNT / lateTimes.length)),
  ]);
  const from = Math.min(firstAt, readings[0]?.at ?? firstAt);
  const until = Math.max(lastAt, readings.at(-1)?.at ?? lastAt);
  const includesNewestReading = until >= (sensor.status.lastReadingAt ?? until);

  const limitPeriods = await manager.query(LIMIT_PERIODS_SQL, [sensor.id]);
  const resolvedAlerts = await manager.query(RESOLVED_ALERTS_SQL, [
    sensor.id,
    new Date(from),
    includesNewestReading ? null : new Date(until),
  ]);
  return { history: { readings, includesNewestReading, limitPeriods }, resolvedAlerts };
}
