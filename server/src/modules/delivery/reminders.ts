import { HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { buildAlarmReachableCondition } from './recipients.js';

const UNACKNOWLEDGED_INTERVAL_MS = 15 * MINUTE_MS;
const ACKNOWLEDGED_INTERVAL_MS = 4 * HOUR_MS;

/**
 * A reminder that would reach no phone stays due. It sounds as soon as a mute ends or a phone
 * registers, and the alert's history never claims a ring that nobody could hear.
 */
const RECORD_DUE_REMINDERS_SQL = `
  INSERT INTO alert_event (alert_id, type, at)
  SELECT alert.id, 'sounded_again', $1
  FROM alert
  JOIN sensor ON sensor.id = alert.sensor_id
  CROSS JOIN LATERAL (
    SELECT CASE WHEN alert.status = 'open' THEN $2::timestamptz ELSE $3::timestamptz END AS time
  ) AS cutoff
  WHERE alert.ended_at IS NULL
    AND alert.severity <> 'warning'
    AND alert.notified_at <= cutoff.time
    AND NOT EXISTS (
      SELECT FROM alert_event
      WHERE alert_id = alert.id AND type = 'sounded_again' AND at > cutoff.time
    )
    AND ${buildAlarmReachableCondition('sensor.room_id', '$1::timestamptz')}
  RETURNING alert_id AS "alertId"`;

/** Sounds each ongoing alarm again whose interval has passed since it last sounded. */
export async function enqueueDueReminders(context: ServerContext): Promise<void> {
  const { clock, dataSource, deliveryQueue } = context;
  await dataSource.transaction(async manager => {
    // One server at a time, so that each sees the events that the previous one recorded.
    const [{ isLocked }] = await manager.query(
      `SELECT pg_try_advisory_xact_lock(hashtext('reminders')) AS "isLocked"`
    );
    if (!isLocked) return;
    const now = clock.now();
    const events: { alertId: string }[] = await manager.query(RECORD_DUE_REMINDERS_SQL, [
      now,
      new Date(now.getTime() - UNACKNOWLEDGED_INTERVAL_MS),
      new Date(now.getTime() - ACKNOWLEDGED_INTERVAL_MS),
    ]);
    const alertIds = events.map(event => event.alertId);
    await deliveryQueue.enqueueAlerts(manager, alertIds, 'reminder');
  });
  deliveryQueue.wake();
}
