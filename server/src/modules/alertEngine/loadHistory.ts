import type { EntityManager } from 'typeorm';
import type { StoredSensor } from './loadSensors.js';
import { ALERT_FORMAT, LIMIT_PERIOD_FORMAT, READING_FORMAT } from './rowFormats.js';
import type { AlertValues, ReadingHistory, ReadingValues } from './rules/types.js';

/** Stored readings to load on each side of the late ones. At one a second, they span a recovery. */
const CONTEXT_READING_COUNT = 700;

const SENSOR_READINGS = `
  SELECT ${READING_FORMAT.buildSelectList('reading')} FROM reading WHERE sensor_id = $1`;

const READINGS_QUERY = `
  (${SENSOR_READINGS} AND reading.at < $2 ORDER BY reading.at DESC LIMIT $4)
  UNION ALL (${SENSOR_READINGS} AND reading.at BETWEEN $2 AND $3)
  UNION ALL (${SENSOR_READINGS} AND reading.at > $3 ORDER BY reading.at LIMIT $4)
  ORDER BY at`;

const LIMIT_PERIODS_QUERY = `
  SELECT ${LIMIT_PERIOD_FORMAT.buildSelectList('sensor_limit')} FROM sensor_limit
  WHERE sensor_id = $1 ORDER BY valid_from`;

const RESOLVED_ALERTS_QUERY = `
  SELECT ${ALERT_FORMAT.buildSelectList('alert')} FROM alert
  WHERE sensor_id = $1 AND severity = 'critical' AND status = 'resolved'
    AND ended_at >= $2 AND ($3::timestamptz IS NULL OR started_at <= $3)`;

/** Loads what is stored next to the sensor's late readings, which span `firstAt` to `lastAt`. */
export async function loadHistory(
  manager: EntityManager,
  sensor: StoredSensor,
  firstAt: number,
  lastAt: number
): Promise<{ history: ReadingHistory; resolvedAlerts: AlertValues[] }> {
  const readings: ReadingValues[] = await manager.query(READINGS_QUERY, [
    sensor.id,
    new Date(firstAt),
    new Date(lastAt),
    CONTEXT_READING_COUNT,
  ]);
  const from = Math.min(firstAt, readings[0]?.at ?? firstAt);
  const until = Math.max(lastAt, readings.at(-1)?.at ?? lastAt);
  const includesNewestReading = until >= (sensor.status.lastReadingAt ?? until);

  const limitPeriods = await manager.query(LIMIT_PERIODS_QUERY, [sensor.id]);
  const resolvedAlerts = await manager.query(RESOLVED_ALERTS_QUERY, [
    sensor.id,
    new Date(from),
    includesNewestReading ? null : new Date(until),
  ]);
  return { history: { readings, includesNewestReading, limitPeriods }, resolvedAlerts };
}
