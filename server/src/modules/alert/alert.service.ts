import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';
import { ProblemError } from '../../http/problem.js';
import { buildScopeCondition } from '../user/scope.js';
import { Alert } from './alert.entity.js';
import type { alertContracts } from './alert.schemas.js';
import { findAlertsInScope, type AlertDetail } from './findAlertsInScope.js';

type AlertQuery = z.output<typeof alertContracts.listAlerts.query>;
type AlertFilter = Omit<AlertQuery, 'page' | 'pageSize'>;

/** A PostgreSQL array literal. Null stands for every sensor, which needs no filter. */
type SensorIds = string | null;

/**
 * The planner cannot estimate a scope's size from a subquery. Given the ids, it reads a small
 * scope by sensor and a large one by time.
 */
async function findSensorIdsInScope(manager: EntityManager, userId: string): Promise<SensorIds> {
  const [{ sensorIds }] = await manager.query<[{ sensorIds: SensorIds }]>(
    `SELECT CASE WHEN count(*) < (SELECT count(*) FROM sensor)
       THEN coalesce(array_agg(id), '{}')::text END AS "sensorIds"
     FROM sensor WHERE ${buildScopeCondition('$1', 'sensor.room_id')}`,
    [userId]
  );
  return sensorIds;
}

function selectAlerts(
  manager: EntityManager,
  sensorIds: SensorIds,
  { status, severity, sensorId, from, to }: AlertFilter
): SelectQueryBuilder<Alert> {
  const builder = manager.createQueryBuilder(Alert, 'alert');
  if (sensorIds) builder.andWhere('alert.sensor_id = ANY (:sensorIds)', { sensorIds });
  if (status) builder.andWhere({ status });
  if (severity) builder.andWhere({ severity });
  if (sensorId) builder.andWhere({ sensorId });
  if (from) builder.andWhere('(alert.ended_at IS NULL OR alert.ended_at >= :from)', { from });
  if (to) builder.andWhere('alert.started_at <= :to', { to });
  return builder;
}

/** getCount() would count distinct ids, which needs a sort. */
async function countAlerts(builder: SelectQueryBuilder<Alert>): Promise<number> {
  const row = await builder.select('count(*)', 'count').getRawOne<{ count: string }>();
  return Number(row?.count);
}

async function findPageIds(
  builder: SelectQueryBuilder<Alert>,
  { page, pageSize }: Pick<AlertQuery, 'page' | 'pageSize'>
): Promise<string[]> {
  const rows = await builder
    .select('alert.id', 'id')
    .orderBy({ 'alert.started_at': 'DESC', 'alert.id': 'DESC' })
    .offset((page - 1) * pageSize)
    .limit(pageSize)
    .getRawMany<{ id: string }>();
  return rows.map(({ id }) => id);
}

export async function listAlerts(
  manager: EntityManager,
  userId: string,
  { page, pageSize, ...filter }: AlertQuery,
  now: Date
): Promise<z.output<typeof alertContracts.listAlerts.response>> {
  const sensorIds = await findSensorIdsInScope(manager, userId);
  const [items, totalCount, openCount] = await Promise.all([
    findPageIds(selectAlerts(manager, sensorIds, filter), { page, pageSize }).then(alertIds =>
      findAlertsInScope(manager, userId, alertIds, now)
    ),
    countAlerts(selectAlerts(manager, sensorIds, filter)),
    countAlerts(selectAlerts(manager, sensorIds, { status: 'open' })),
  ]);
  return { items, page, pageSize, totalCount, openCount };
}

/** Throws not_found for an unknown alert and for one outside the user's scope alike. */
export async function getAlertInScope(
  manager: EntityManager,
  userId: string,
  alertId: string,
  now: Date
): Promise<AlertDetail> {
  const [alert] = await findAlertsInScope(manager, userId, [alertId], now);
  if (!alert) throw new ProblemError('not_found', `Alert ${alertId} was not found.`);
  return alert;
}
