import type { EntityManager } from 'typeorm';
import type { Alert } from '../alert/alert.entity.js';

/** What a push or an e-mail says about an alert, and what decides whether it is still sent. */
export interface AlertFacts extends Pick<
  Alert,
  | 'id'
  | 'sensorId'
  | 'severity'
  | 'metric'
  | 'status'
  | 'direction'
  | 'threshold'
  | 'lastReadingAt'
  | 'startedAt'
  | 'endedAt'
  | 'acknowledgedAt'
> {
  /** The peak so far, so that a reminder shows a value that has kept rising. */
  value: number | null;
  sensorName: string;
  roomName: string;
  siteName: string;
  lastReminderAt: Date | null;
}

/** In characters. It keeps a push within the providers' 4,096 B whatever the names hold. */
const MAX_NAME_LENGTH = 64;

function buildShortName(column: string): string {
  return `CASE WHEN length(${column}) > ${MAX_NAME_LENGTH}
    THEN left(${column}, ${MAX_NAME_LENGTH - 1}) || '…' ELSE ${column} END`;
}

const ALERT_FACTS_SQL = `
  SELECT alert.id, alert.sensor_id AS "sensorId", alert.severity, alert.metric, alert.status,
    alert.direction, alert.threshold, coalesce(alert.peak_value, alert.value) AS value,
    alert.last_reading_at AS "lastReadingAt", alert.started_at AS "startedAt",
    alert.ended_at AS "endedAt", alert.acknowledged_at AS "acknowledgedAt",
    ${buildShortName('sensor.name')} AS "sensorName",
    ${buildShortName('room.name')} AS "roomName",
    ${buildShortName('site.name')} AS "siteName",
    (
      SELECT max(at) FROM alert_event WHERE alert_id = alert.id AND type = 'sounded_again'
    ) AS "lastReminderAt"
  FROM alert
  JOIN sensor ON sensor.id = alert.sensor_id
  JOIN room ON room.id = sensor.room_id
  JOIN site ON site.id = room.site_id
  WHERE alert.id = ANY ($1)`;

export async function loadAlertFacts(
  manager: EntityManager,
  jobs: { alertId: string | null }[]
): Promise<Map<string, AlertFacts>> {
  const alertIds = jobs.flatMap(job => job.alertId ?? []);
  const alerts: AlertFacts[] = await manager.query(ALERT_FACTS_SQL, [alertIds]);
  return new Map(alerts.map(alert => [alert.id, alert]));
}
