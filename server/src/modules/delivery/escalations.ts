import { MINUTE_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { createFirstAttempt, type QueuedJob } from './jobs.js';

export const ESCALATION_DELAY_MINUTES = 30;

/** SQL that is true when the `app_user` row is an enabled manager of the `sensor` row's customer. */
export const MANAGER_CONDITION = `(
  app_user.role = 'manager'
  AND app_user.disabled_at IS NULL
  AND app_user.customer_id = sensor.customer_id
)`;

/** Inserts in id order, so that two servers cannot deadlock on the same alerts. */
const RECORD_DUE_ESCALATIONS_SQL = `
  WITH new_escalation AS (
    INSERT INTO escalation (alert_id)
    SELECT id FROM alert
    WHERE ended_at IS NULL AND severity <> 'warning' AND status = 'open' AND notified_at <= $1
    ORDER BY id
    ON CONFLICT DO NOTHING
    RETURNING alert_id
  )
  SELECT alert.id AS "alertId", app_user.id AS "userId"
  FROM new_escalation
  JOIN alert ON alert.id = new_escalation.alert_id
  JOIN sensor ON sensor.id = alert.sensor_id
  JOIN app_user ON ${MANAGER_CONDITION}`;

/** Queues one e-mail to each manager for each alarm that nobody has acknowledged in time. */
export async function enqueueDueEscalations(context: ServerContext): Promise<void> {
  const { clock, dataSource, deliveryQueue } = context;
  const now = clock.now();
  await dataSource.transaction(async manager => {
    const recipients: { alertId: string; userId: string }[] = await manager.query(
      RECORD_DUE_ESCALATIONS_SQL,
      [new Date(now.getTime() - ESCALATION_DELAY_MINUTES * MINUTE_MS)]
    );
    const jobs = recipients.map(({ alertId, userId }): QueuedJob => ({
      queueName: 'escalation-mail',
      job: { ...createFirstAttempt(userId, now), reason: 'escalation', alertId },
    }));
    await deliveryQueue.enqueueJobs(manager, jobs);
  });
  deliveryQueue.wake();
}
