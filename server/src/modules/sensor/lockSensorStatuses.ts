import type { EntityManager } from 'typeorm';

/**
 * Locks the status rows until the transaction ends. Read a sensor, its status and its alerts only
 * after this call, to see what the previous lock holder committed. The id order prevents deadlocks.
 */
export async function lockSensorStatuses(
  manager: EntityManager,
  sensorIds: string[]
): Promise<void> {
  await manager.query(
    'SELECT FROM sensor_status WHERE sensor_id = ANY($1) ORDER BY sensor_id FOR UPDATE',
    [sensorIds]
  );
}
