import type { EntityManager } from 'typeorm';
import { buildEpochExpression } from '../../database/rowFormat.js';
import { waitForOwnIteration } from '../../waitForOwnIteration.js';

export interface HistoryReading {
  atMs: number;
  temperature: number;
  humidity: number | null;
}

type ReadingVisitor = (reading: HistoryReading) => void;

interface ReadingColumns {
  times: number[];
  temperatures: number[];
  humidities: (number | null)[];
}

export interface Period {
  from: Date;
  to: Date;
}

/** Readings a query. It bounds the memory of a request. */
const BATCH_SIZE = 3000;

/** Readings an event loop iteration, which take about 1 ms. */
const STEP_SIZE = 500;

/** Counts no further than `maxCount`, so that the cost is bounded. */
export async function countReadings(
  manager: EntityManager,
  sensorId: string,
  { from, to }: Period,
  maxCount: number
): Promise<number> {
  const [{ count }] = await manager.query<[{ count: number }]>(
    `SELECT count(*)::int FROM (
       SELECT FROM reading WHERE sensor_id = $1 AND at BETWEEN $2 AND $3 LIMIT $4
     ) AS counted`,
    [sensorId, from, to, maxCount]
  );
  return count;
}

/** Extends the period to the nearest reading on each side, which decide the durations at its ends. */
export async function extendPeriod(
  manager: EntityManager,
  sensorId: string,
  { from, to }: Period
): Promise<Period> {
  const [period] = await manager.query<[Period]>(
    `SELECT coalesce((SELECT max(at) FROM reading WHERE sensor_id = $1 AND at <= $2), $2) AS "from",
            coalesce((SELECT min(at) FROM reading WHERE sensor_id = $1 AND at >= $3), $3) AS "to"`,
    [sensorId, from, to]
  );
  return period;
}

/** Returns the latest interval between two readings up to `time` that is not a gap. */
export async function findLatestIntervalMs(
  manager: EntityManager,
  sensorId: string,
  time: Date,
  maxIntervalMs: number
): Promise<number | undefined> {
  const [row] = await manager.query<{ intervalMs: number }[]>(
    `SELECT "intervalMs" FROM (
       SELECT at, ${buildEpochExpression('at - lead(at) OVER (ORDER BY at DESC)')} AS "intervalMs"
       FROM reading
       WHERE sensor_id = $1 AND at <= $2
     ) AS intervals
     WHERE "intervalMs" <= $3
     ORDER BY at DESC
     LIMIT 1`,
    [sensorId, time, maxIntervalMs]
  );
  return row?.intervalMs;
}

/** One JSON array a column is parsed several times faster than one row a reading. */
async function readBatch(
  manager: EntityManager,
  sensorId: string,
  { from, to }: Period
): Promise<ReadingColumns> {
  const [batch] = await manager.query<[ReadingColumns]>(
    `SELECT coalesce(json_agg(${buildEpochExpression('at')}::bigint), '[]') AS times,
            json_agg(temperature) AS temperatures, json_agg(humidity) AS humidities
     FROM (
       SELECT at, temperature, humidity FROM reading
       WHERE sensor_id = $1 AND at BETWEEN $2 AND $3
       ORDER BY at
       LIMIT ${BATCH_SIZE}
     ) AS batch`,
    [sensorId, from, to]
  );
  return batch;
}

async function visitBatch(
  { times, temperatures, humidities }: ReadingColumns,
  visitReading: ReadingVisitor
): Promise<void> {
  for (let index = 0; index < times.length; index++) {
    if (index % STEP_SIZE === 0) await waitForOwnIteration();
    visitReading({
      atMs: times[index] as number,
      temperature: temperatures[index] as number,
      humidity: humidities[index] ?? null,
    });
  }
}

/** Visits the readings of the period, both ends included, oldest first. */
export async function forEachReading(
  manager: EntityManager,
  sensorId: string,
  period: Period,
  visitReading: ReadingVisitor
): Promise<void> {
  let batch = await readBatch(manager, sensorId, period);
  while (batch.times.length === BATCH_SIZE) {
    const from = new Date((batch.times.at(-1) as number) + 1);
    // The database reads the next batch during the visits.
    [batch] = await Promise.all([
      readBatch(manager, sensorId, { ...period, from }),
      visitBatch(batch, visitReading),
    ]);
  }
  await visitBatch(batch, visitReading);
}
