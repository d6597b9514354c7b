import type { EntityManager } from 'typeorm';
import { runStatements, type Statement } from '../../database/runStatements.js';

/** The id order prevents deadlocks. */
const LOCK_SQL =
  'SELECT FROM sensor_status WHERE sensor_id = ANY ($1) ORDER BY sensor_id FOR UPDATE';

export function createLockStatement(sensorIds: string[]): Statement {
  return { text: LOCK_SQL, values: [sensorIds] };
}

/**
 * Locks the status rows until the transaction ends. Read a sensor, its status and its alerts only
 * in a later statement, to see what the previous lock holder committed.
 */
export async function lockSensorStatuses(
  manager: EntityManager,
  sensorIds: string[]
): Promise<void> {
  await runStatements(manager, [createLockStatement(sensorIds)]);
}
