import type { QueryResult } from 'pg';
import type { EntityManager } from 'typeorm';
import { buildEpochExpression } from '../../database/rowFormat.js';
import { runStatements } from '../../database/runStatements.js';
import { createLockStatement } from '../sensor/lockSensorStatuses.js';
import { ALERT_FORMAT, SETTINGS_FORMAT, STATUS_FORMAT } from './rowFormats.js';
import type { SensorSnapshot } from './rules/types.js';

export interface StoredSensor extends SensorSnapshot {
  id: string;
  deviceKeyHash: string;
  firstSeenAt: number | null;
}

const SENSORS_SQL = `
  SELECT sensor.id, sensor.device_key_hash AS "deviceKeyHash",
    ${buildEpochExpression('status.first_seen_at')} AS "firstSeenAt",
    (SELECT to_json(item) FROM (SELECT ${SETTINGS_FORMAT.buildSelectList('sensor')}) AS item)
      AS settings,
    (SELECT to_json(item) FROM (SELECT ${STATUS_FORMAT.buildSelectList('status')}) AS item)
      AS status,
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT ${ALERT_FORMAT.buildSelectList('alert')} FROM alert
      WHERE alert.sensor_id = sensor.id AND alert.status <> 'resolved'
    ) AS item) AS alerts
  FROM sensor
  JOIN sensor_status AS status ON status.sensor_id = sensor.id
  WHERE sensor.id = ANY ($1) AND status.sensor_id = ANY ($1) AND sensor.retired_at IS NULL`;

/** Locks the sensors, and returns those in service with their status and unresolved alerts. */
export async function lockAndLoadSensors(
  manager: EntityManager,
  sensorIds: string[]
): Promise<StoredSensor[]> {
  const [, sensors] = await runStatements(manager, [
    createLockStatement(sensorIds),
    { text: SENSORS_SQL, values: [sensorIds] },
  ]);
  return (sensors as QueryResult<StoredSensor>).rows;
}
