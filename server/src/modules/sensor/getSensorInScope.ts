import type { EntityManager } from 'typeorm';
import { ProblemError } from '../../http/problem.js';
import { buildScopeCondition } from '../user/scope.js';
import { Sensor } from './sensor.entity.js';

/** Throws not_found for an unknown sensor and for one outside the user's scope alike. */
export async function getSensorInScope(
  manager: EntityManager,
  userId: string,
  sensorId: string
): Promise<Sensor> {
  const sensor = await manager
    .createQueryBuilder(Sensor, 'sensor')
    .where({ id: sensorId })
    .andWhere(buildScopeCondition(':userId', 'sensor.room_id'), { userId })
    .getOne();
  if (!sensor) throw new ProblemError('not_found', `Sensor ${sensorId} was not found.`);
  return sensor;
}
