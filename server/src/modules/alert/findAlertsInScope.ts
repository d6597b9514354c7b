import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { groupBy } from '../../groupBy.js';
import { buildMuteCondition } from '../mute/muteCondition.js';
import { buildStateExpression } from '../sensor/sensorState.js';
import { SCOPE_CONDITION } from '../user/scope.js';
import type { alertSchema } from './alert.schemas.js';

export type AlertDetail = z.output<typeof alertSchema>;

type AlertRow = Omit<AlertDetail, 'actions' | 'events'>;
type ActionRow = AlertDetail['actions'][number];
type EventRow = AlertDetail['events'][number] & { alertId: string };

// The scope is tested for each alert. buildScopeCondition would list all of an owner's sensors.
const ALERTS_SQL = `
  SELECT alert.id, alert.sensor_id AS "sensorId", alert.severity, alert.metric, alert.status,
         alert.direction, alert.value, alert.peak_value AS "peakValue", alert.threshold,
         alert.last_reading_at AS "lastReadingAt", alert.started_at AS "startedAt",
         alert.ended_at AS "endedAt", alert.end_reason AS "endReason", alert.raised_at AS "raisedAt",
         alert.acknowledged_by AS "acknowledgedBy", alert.acknowledged_at AS "acknowledgedAt",
         (SELECT display_name FROM app_user WHERE id = alert.acknowledged_by) AS "acknowledgedByName",
         alert.resolved_by AS "resolvedBy", alert.resolved_at AS "resolvedAt",
         (SELECT display_name FROM app_user WHERE id = alert.resolved_by) AS "resolvedByName",
         ${buildMuteCondition('$1', 'alert.severity', 'alert.raised_at')} AS muted,
         json_build_object(
           'name', sensor.name, 'roomName', room.name, 'siteName', site.name,
           'state', ${buildStateExpression('$3')}, 'temperature', status.temperature,
           'humidity', status.humidity, 'battery', status.battery
         ) AS sensor
  FROM alert
  JOIN sensor ON sensor.id = alert.sensor_id
  JOIN sensor_status AS status ON status.sensor_id = sensor.id
  JOIN room ON room.id = sensor.room_id
  JOIN site ON site.id = room.site_id
  WHERE alert.id = ANY ($2) AND (SELECT ${SCOPE_CONDITION} FROM app_user WHERE app_user.id = $1)
  ORDER BY alert.started_at DESC, alert.id DESC`;

const ACTIONS_SQL = `
  SELECT alert_action.id, alert_id AS "alertId", user_id AS "userId", display_name AS "userName",
         note, alert_action.created_at AS "createdAt", received_at AS "receivedAt"
  FROM alert_action
  JOIN app_user ON app_user.id = alert_action.user_id
  WHERE alert_id = ANY ($1)
  ORDER BY alert_action.created_at, received_at, alert_action.id`;

const EVENTS_SQL = `
  SELECT alert_id AS "alertId", type, at FROM alert_event WHERE alert_id = ANY ($1) ORDER BY at, id`;

/** Returns those of the alerts that the user may see, newest first, with their notes and events. */
export async function findAlertsInScope(
  manager: EntityManager,
  userId: string,
  alertIds: string[],
  now: Date
): Promise<AlertDetail[]> {
  const [alerts, actions, events] = await Promise.all([
    manager.query<AlertRow[]>(ALERTS_SQL, [userId, alertIds, now]),
    manager.query<ActionRow[]>(ACTIONS_SQL, [alertIds]),
    manager.query<EventRow[]>(EVENTS_SQL, [alertIds]),
  ]);
  const actionsByAlertId = groupBy(actions, action => action.alertId);
  const eventsByAlertId = groupBy(events, event => event.alertId);

  return alerts.map(alert => ({
    ...alert,
    actions: actionsByAlertId.get(alert.id) ?? [],
    events: (eventsByAlertId.get(alert.id) ?? []).map(({ type, at }) => ({ type, at })),
  }));
}
