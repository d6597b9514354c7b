import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../clock.js';
import { buildScopeCondition } from '../user/scope.js';
import type { historyContracts, sparklineSchema } from './history.schemas.js';

type Sparkline = z.output<typeof sparklineSchema>;

const INTERVAL_MIN = 30;
const INTERVAL_SECONDS = (INTERVAL_MIN * MINUTE_MS) / SECOND_MS;

interface SparklineRow {
  sensorId: string;
  points: [startSeconds: number, min: number, max: number][];
}

/** Intervals are aligned to the epoch, so that a refresh does not change the earlier points. */
export async function listSparklines(
  manager: EntityManager,
  userId: string,
  sensorIds: string[],
  now: Date
): Promise<z.output<typeof historyContracts.listSparklines.response>> {
  const from = new Date(now.getTime() - DAY_MS);
  const rows = await manager.query<SparklineRow[]>(
    `SELECT sensor.id AS "sensorId", (
       SELECT coalesce(json_agg(json_build_array(start, min, max) ORDER BY start), '[]')
       FROM (
         SELECT floor(date_part('epoch', at) / $5) * $5 AS start, min(temperature), max(temperature)
         FROM reading
         WHERE sensor_id = sensor.id AND at BETWEEN $3 AND $4
         GROUP BY start
       ) AS points
     ) AS points
     FROM sensor
     WHERE sensor.id = ANY ($2) AND ${buildScopeCondition('$1', 'sensor.room_id')}`,
    [userId, sensorIds, from, now, INTERVAL_SECONDS]
  );
  const items = rows.map(({ sensorId, points }): Sparkline => ({
    sensorId,
    points: points.map(([startSeconds, min, max]) => ({
      start: new Date(startSeconds * SECOND_MS),
      min,
      max,
    })),
  }));
  return { from, to: now, intervalMin: INTERVAL_MIN, items };
}
