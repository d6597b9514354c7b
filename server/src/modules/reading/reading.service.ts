import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import type { readingContracts, readingSchema } from './reading.schemas.js';

type Contract = typeof readingContracts.listReadings;

const PERIOD_CONDITION = 'sensor_id = $1 AND at BETWEEN $2 AND $3';

export async function listReadings(
  manager: EntityManager,
  sensorId: string,
  { from, to, page, pageSize }: z.output<Contract['query']>
): Promise<z.output<Contract['response']>> {
  const parameters = [sensorId, from ?? '-infinity', to ?? 'infinity'];
  const [items, [{ totalCount }]] = await Promise.all([
    // The subquery skips the earlier pages in the index alone. Only battery needs the table.
    manager.query<z.output<typeof readingSchema>[]>(
      `SELECT sensor_id AS "sensorId", at, temperature, humidity, battery
       FROM reading
       WHERE sensor_id = $1 AND at BETWEEN $2 AND (
         SELECT at FROM reading WHERE ${PERIOD_CONDITION} ORDER BY at DESC OFFSET $4 LIMIT 1
       )
       ORDER BY at DESC
       LIMIT $5`,
      [...parameters, (page - 1) * pageSize, pageSize]
    ),
    manager.query<[{ totalCount: number }]>(
      `SELECT count(*)::int AS "totalCount" FROM reading WHERE ${PERIOD_CONDITION}`,
      parameters
    ),
  ]);
  return { items, page, pageSize, totalCount };
}
