import { startBackgroundLoop, type BackgroundLoop } from '../../backgroundLoop.js';
import { MINUTE_MS, SECOND_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { lockAndLoadSensors } from '../alertEngine/loadSensors.js';
import { evaluateOfflineDeadline } from '../alertEngine/rules/evaluate.js';
import { saveEvaluations } from '../alertEngine/saveEvaluations.js';
import { advanceHeartbeat } from './advanceHeartbeat.js';
import { OFFLINE_CHECK_ID, OfflineCheck } from './offlineCheck.entity.js';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** $1 is the time, and $2 the minutes of an outage whose grace period is running. */
const OVERDUE_SENSORS_SQL = `
  SELECT sensor.id FROM sensor
  JOIN sensor_status AS status ON status.sensor_id = sensor.id
  WHERE sensor.retired_at IS NULL
    AND coalesce(status.last_reading_at, status.first_seen_at)
      + sensor.offline_after_min * interval '1 minute' < $1
    AND sensor.offline_after_min >= $2::float8
    AND NOT EXISTS (
      SELECT FROM alert
      WHERE alert.sensor_id = sensor.id AND metric = 'connectivity' AND ended_at IS NULL
    )`;

/** The rule runs under the lock, since a reading or another server may have come first. */
async function openOfflineAlerts(
  { dataSource, deliveryQueue }: ServerContext,
  sensorIds: string[],
  now: Date
): Promise<void> {
  await dataSource.transaction(async manager => {
    const evaluations = (await lockAndLoadSensors(manager, sensorIds)).map(stored => ({
      stored,
      result: evaluateOfflineDeadline(stored, stored.firstSeenAt, now.getTime()),
    }));
    await deliveryQueue.enqueueAlerts(manager, await saveEvaluations(manager, evaluations, now));
  });
  deliveryQueue.wake();
}

/** Opens an offline alert for each sensor past its deadline. Several servers may run it at once. */
export async function runOfflineCheck(context: ServerContext): Promise<void> {
  const { manager } = context.dataSource;
  const previousHeartbeat = await manager.findOneBy(OfflineCheck, { id: OFFLINE_CHECK_ID });
  const now = context.clock.now();
  const heartbeat = advanceHeartbeat(previousHeartbeat, now);

  const overdueSensors: { id: string }[] = await manager.query(OVERDUE_SENSORS_SQL, [
    now,
    heartbeat.outageMs / MINUTE_MS,
  ]);
  const sensorIds = overdueSensors.map(({ id }) => id);
  if (sensorIds.length > 0) await openOfflineAlerts(context, sensorIds, now);
  // Last, so that a check that keeps failing shows as stalled.
  await manager.upsert(OfflineCheck, heartbeat, ['id']);
}

export function startOfflineCheck(context: ServerContext): BackgroundLoop {
  return startBackgroundLoop({
    name: 'Offline check',
    intervalMs: CHECK_INTERVAL_MS,
    logger: context.logger,
    runStep: () => runOfflineCheck(context),
  });
}
