import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { groupBy } from '../../groupBy.js';
import type { Alert } from '../alert/alert.entity.js';
import { buildScopeCondition } from '../user/scope.js';
import type { sensorStatusSchema } from './sensor.schemas.js';
import { buildStateExpression, getStateCause, SEVERITY_BY_STATE } from './sensorState.js';

export type SensorStatusItem = z.output<typeof sensorStatusSchema>;

type StatusRow = Omit<SensorStatusItem, 'stateCause'>;
type OngoingAlert = Pick<Alert, 'sensorId' | 'metric' | 'severity' | 'startedAt'>;

export type SensorFilter = { isRetired: boolean } | { sensorId: string };

const STATUSES_SQL = `
  SELECT sensor.id AS "sensorId", sensor.room_id AS "roomId", sensor.name, sensor.imei, sensor.model,
         sensor.temp_min AS "tempMin", sensor.temp_max AS "tempMax", sensor.hum_min AS "humMin",
         sensor.hum_max AS "humMax", sensor.caution_margin AS "cautionMargin",
         sensor.offline_after_min AS "offlineAfterMin",
         to_char(subscription.end_date, 'YYYY-MM-DD') AS "subscriptionEndDate",
         status.temperature, status.humidity, status.battery, status.signal,
         status.last_reading_at AS "lastReadingAt", ${buildStateExpression('$2')} AS state
  FROM sensor
  JOIN sensor_status AS status ON status.sensor_id = sensor.id
  JOIN subscription ON subscription.id = sensor.subscription_id
  WHERE ${buildScopeCondition('$1', 'sensor.room_id')}`;

const ONGOING_ALERTS_SQL = `
  SELECT sensor_id AS "sensorId", metric, severity, started_at AS "startedAt"
  FROM alert
  WHERE sensor_id = ANY ($1) AND ended_at IS NULL`;

/** Returns the status of the sensors in the user's scope that match `filter`, ordered by name. */
export async function findSensorStatuses(
  manager: EntityManager,
  userId: string,
  filter: SensorFilter,
  now: Date
): Promise<SensorStatusItem[]> {
  const [condition, parameter] =
    'sensorId' in filter
      ? ['sensor.id = $3', filter.sensorId]
      : ['(sensor.retired_at IS NOT NULL) = $3', filter.isRetired];
  const rows = await manager.query<StatusRow[]>(
    `${STATUSES_SQL} AND ${condition} ORDER BY sensor.name, sensor.id`,
    [userId, now, parameter]
  );

  const abnormalSensorIds = rows.filter(row => getStateCause(row, row)).map(row => row.sensorId);
  const ongoingAlerts = await manager.query<OngoingAlert[]>(ONGOING_ALERTS_SQL, [
    abnormalSensorIds,
  ]);
  const alertsBySensorId = groupBy(ongoingAlerts, alert => alert.sensorId);

  return rows.map(row =>
    Object.assign(row, {
      stateCause: describeStateCause(row, alertsBySensorId.get(row.sensorId) ?? []),
    })
  );
}

function describeStateCause(
  row: StatusRow,
  ongoingAlerts: OngoingAlert[]
): SensorStatusItem['stateCause'] {
  const cause = getStateCause(row, row);
  if (!cause) return null;
  const { state, metric, direction, threshold } = cause;
  const ongoingAlert = ongoingAlerts.find(
    alert => alert.metric === metric && alert.severity === SEVERITY_BY_STATE[state]
  );
  return { metric, direction, threshold, since: ongoingAlert?.startedAt ?? null };
}
