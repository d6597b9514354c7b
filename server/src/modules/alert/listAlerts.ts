import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';
import { buildScopeCondition } from '../user/scope.js';
import { Alert } from './alert.entity.js';
import type { alertContracts } from './alert.schemas.js';
import { findAlertsInScope } from './findAlertsInScope.js';

type AlertQuery = z.output<typeof alertContracts.listAlerts.query>;
type AlertFilter = Omit<AlertQuery, 'page' | 'pageSize'>;

function selectAlerts(
  manager: EntityManager,
  userId: string,
  { status, severity, sensorId, from, to }: AlertFilter
): SelectQueryBuilder<Alert> {
  const sensorIdsInScope = `SELECT id FROM sensor WHERE ${buildScopeCondition(':userId', 'sensor.room_id')}`;
  const builder = manager
    .createQueryBuilder(Alert, 'alert')
    .where(`alert.sensor_id IN (${sensorIdsInScope})`, { userId });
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

export async function listAlerts(
  manager: EntityManager,
  userId: string,
  { page, pageSize, ...filter }: AlertQuery,
  now: Date
): Promise<z.output<typeof alertContracts.listAlerts.response>> {
  const [pageRows, totalCount, openCount] = await Promise.all([
    selectAlerts(manager, userId, filter)
      .select('alert.id', 'id')
      .orderBy({ 'alert.started_at': 'DESC', 'alert.id': 'DESC' })
      .offset((page - 1) * pageSize)
      .limit(pageSize)
      .getRawMany<{ id: string }>(),
    countAlerts(selectAlerts(manager, userId, filter)),
    countAlerts(selectAlerts(manager, userId, { status: 'open' })),
  ]);
  const alertIds = pageRows.map(({ id }) => id);
  const items = await findAlertsInScope(manager, userId, alertIds, now);
  return { items, page, pageSize, totalCount, openCount };
}
