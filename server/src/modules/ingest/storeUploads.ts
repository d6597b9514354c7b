import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context.js';
import { runStatements } from '../../database/runStatements.js';
import { groupBy } from '../../groupBy.js';
import { evaluateUpload } from '../alertEngine/evaluateUpload.js';
import { lockAndLoadSensors, type StoredSensor } from '../alertEngine/loadSensors.js';
import type { ReadingRow } from '../alertEngine/rowFormats.js';
import { isNewerThanStatus } from '../alertEngine/rules/evaluate.js';
import { createEvaluationStatements, type Evaluation } from '../alertEngine/saveEvaluations.js';
import { classifyReadings, type Rejection } from './classifyReadings.js';
import type { IngestResult } from './ingest.schemas.js';
import { createReadingInserts, createRejectionInserts, findReadings } from './readingStore.js';
import type { Upload, ValidReading } from './upload.js';

interface SensorUploads {
  sensor: StoredSensor;
  uploads: Upload[];
}

/** Drops the uploads whose key has been rotated, or whose sensor has been retired. */
async function lockUploadingSensors(
  manager: EntityManager,
  uploads: Upload[]
): Promise<SensorUploads[]> {
  const sensorIds = uploads.map(({ sensorId }) => sensorId);
  const uploadsByKeyHash = groupBy(uploads, upload => upload.deviceKeyHash);
  const sensors = await lockAndLoadSensors(manager, sensorIds);
  return sensors.map(sensor => ({
    sensor,
    uploads: uploadsByKeyHash.get(sensor.deviceKeyHash) ?? [],
  }));
}

/** A reading that is newer than the status cannot be stored already. */
function listPossibleDuplicates({ sensor, uploads }: SensorUploads): ValidReading[] {
  return uploads.flatMap(({ readings }) =>
    readings
      .filter(reading => typeof reading !== 'string')
      .filter(reading => !isNewerThanStatus(reading, sensor.status))
  );
}

async function writeUploads(
  manager: EntityManager,
  allUploads: Upload[],
  now: Date
): Promise<{ results: Map<Upload, IngestResult>; dueAlertIds: string[] }> {
  const groups = await lockUploadingSensors(manager, allUploads);
  const storedReadings = await findReadings(manager, groups.flatMap(listPossibleDuplicates));
  const storedReadingsBySensorId = groupBy(storedReadings, reading => reading.sensorId);

  const results = new Map<Upload, IngestResult>();
  const allNewReadings: ReadingRow[] = [];
  const allRejections: Rejection[] = [];
  const evaluations: Evaluation[] = [];
  for (const { sensor, uploads } of groups) {
    const sensorStoredReadings = storedReadingsBySensorId.get(sensor.id) ?? [];
    const knownReadings = new Map(sensorStoredReadings.map(reading => [reading.at, reading]));
    const sensorReadings: ReadingRow[] = [];
    for (const upload of uploads) {
      const { newReadings, rejections, ...reply } = classifyReadings(upload, knownReadings);
      results.set(upload, { acceptedCount: newReadings.length, ...reply, serverTime: now });
      sensorReadings.push(...newReadings);
      allRejections.push(...rejections);
    }
    allNewReadings.push(...sensorReadings);
    evaluations.push(await evaluateUpload(manager, sensor, sensorReadings, now));
  }

  const { statements, dueAlertIds } = createEvaluationStatements(evaluations, now);
  await runStatements(manager, [
    ...createReadingInserts(allNewReadings),
    ...createRejectionInserts(allRejections, now),
    ...statements,
  ]);
  return { results, dueAlertIds };
}

/**
 * Commits the readings, statuses, alerts and delivery jobs of any number of uploads in one
 * transaction. The result has no entry for an upload whose key is no longer valid.
 */
export async function storeUploads(
  { dataSource, deliveryQueue, clock }: ServerContext,
  uploads: Upload[]
): Promise<Map<Upload, IngestResult>> {
  const { results, dueAlertIds } = await dataSource.transaction(async manager => {
    const written = await writeUploads(manager, uploads, clock.now());
    await deliveryQueue.enqueueAlerts(manager, written.dueAlertIds);
    return written;
  });
  if (dueAlertIds.length > 0) deliveryQueue.wake();
  return results;
}
