import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context.js';
import { groupBy } from '../../groupBy.js';
import { evaluateUpload } from '../alertEngine/evaluateUpload.js';
import { lockAndLoadSensors, type StoredSensor } from '../alertEngine/loadSensors.js';
import type { WithSensorId } from '../alertEngine/rowFormats.js';
import { isNewerThanStatus } from '../alertEngine/rules/evaluate.js';
import { saveEvaluations, type Evaluation } from '../alertEngine/saveEvaluations.js';
import { classifyReadings, type Rejection } from './classifyReadings.js';
import type { IngestResult } from './ingest.schemas.js';
import {
  findReadings,
  insertReadings,
  insertRejections,
  type ReadingKey,
  type ReadingRow,
} from './readingStore.js';
import type { Upload } from './upload.js';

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
function listPossibleRepeats({ sensor, uploads }: SensorUploads): ReadingKey[] {
  return uploads
    .flatMap(upload => upload.readings)
    .flatMap(({ parsed: { values } }) =>
      values && !isNewerThanStatus(values, sensor.status)
        ? [{ sensorId: sensor.id, at: values.at }]
        : []
    );
}

async function writeUploads(
  manager: EntityManager,
  allUploads: Upload[],
  now: Date
): Promise<{ results: Map<Upload, IngestResult>; dueAlertIds: string[] }> {
  const groups = await lockUploadingSensors(manager, allUploads);
  const storedReadings = await findReadings(manager, groups.flatMap(listPossibleRepeats));
  const storedReadingsBySensorId = groupBy(storedReadings, reading => reading.sensorId);

  const results = new Map<Upload, IngestResult>();
  const readingRows: ReadingRow[] = [];
  const rejectionRows: WithSensorId<Rejection>[] = [];
  const evaluations: Evaluation[] = [];
  for (const { sensor, uploads } of groups) {
    const sensorId = sensor.id;
    const knownReadings = new Map(storedReadingsBySensorId.get(sensorId)?.map(r => [r.at, r]));
    const sensorReadings = uploads.flatMap(upload => {
      const { newReadings, rejections, ...reply } = classifyReadings(upload, knownReadings);
      results.set(upload, { acceptedCount: newReadings.length, ...reply, serverTime: now });
      for (const rejection of rejections) rejectionRows.push({ sensorId, ...rejection });
      return newReadings;
    });
    for (const reading of sensorReadings) readingRows.push({ sensorId, ...reading });
    evaluations.push(await evaluateUpload(manager, sensor, sensorReadings, now));
  }

  await insertReadings(manager, readingRows);
  await insertRejections(manager, rejectionRows, now);
  return { results, dueAlertIds: await saveEvaluations(manager, evaluations, now) };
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
